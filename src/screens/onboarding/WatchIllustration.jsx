import { useWindowDimensions, View } from 'react-native';
import { Halo } from '../../components/Halo';
import { Waveform } from '../../components/Waveform';
import { getPreset } from '../../domain/patterns';
import { createStylesHook } from '../../hooks/useStyles';
import { PILL_RADIUS } from '../../theme';

const MAX_SIZE = 296;

export function WatchIllustration() {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const size = Math.min(MAX_SIZE, Math.max(height - 490, 120));
  const faceSize = size * 0.44;
  return (
    <View aria-hidden style={styles.illustration}>
      <Halo size={size}>
        <Halo size={size * 0.8}>
          <Halo size={size * 0.6}>
            <View
              style={[
                styles.strap,
                {
                  width: size * 0.22,
                  height: size * 0.72,
                  borderRadius: size * 0.06,
                },
              ]}
            />
            <View
              style={[
                styles.face,
                { width: faceSize, height: faceSize, borderWidth: size * 0.02 },
              ]}
            >
              <Waveform
                segments={getPreset('heartbeat').segments}
                width={size * 0.28}
                height={size * 0.1}
                minScaleMs={0}
              />
            </View>
          </Halo>
        </Halo>
      </Halo>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  illustration: { alignItems: 'center' },
  strap: { position: 'absolute', backgroundColor: colors.fieldBorder },
  face: {
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: colors.inactive,
    borderRadius: PILL_RADIUS,
    backgroundColor: colors.background,
  },
}));
