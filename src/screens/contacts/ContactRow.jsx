import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { RowWaveform } from '../../components/Waveform';
import { usePattern } from '../../hooks/usePatterns';
import { useSound } from '../../hooks/useSounds';
import { createStylesHook } from '../../hooks/useStyles';
import { ContactAvatar } from './ContactAvatar';
import { useContactDeletion } from './useContactDeletion';

function DeleteIndicator() {
  const styles = useStyles();
  return (
    <View style={styles.deleteIndicator}>
      <Icon name="delete-outline" color="onPrimary" />
    </View>
  );
}

const renderDeleteIndicator = () => <DeleteIndicator />;

export function ContactRow({ rule }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const deleteWithUndo = useContactDeletion();
  const pattern = usePattern(rule.patternId);
  const sound = useSound(rule.soundId);
  // A swipe that ends on the row must not count as a press.
  const isSwiping = useRef(false);

  function openRule() {
    if (!isSwiping.current) {
      navigation.navigate('ContactRule', { contactKey: rule.contactKey });
    }
  }

  return (
    <Swipeable
      renderRightActions={renderDeleteIndicator}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableClose={() => (isSwiping.current = false)}
      onSwipeableOpen={() => deleteWithUndo(rule)}
      childrenContainerStyle={styles.row}
    >
      <Row
        leading={<ContactAvatar displayName={rule.displayName} />}
        title={rule.displayName}
        titleLineCount={1}
        subtitleLineCount={1}
        subtitle={[pattern?.name ?? t('contacts.appPattern'), sound?.name]
          .filter(Boolean)
          .join(' · ')}
        trailing={
          pattern ? <RowWaveform segments={pattern.segments} /> : undefined
        }
        onPress={openRule}
      />
    </Swipeable>
  );
}

const useStyles = createStylesHook(colors => ({
  row: { backgroundColor: colors.card },
  deleteIndicator: {
    width: 120,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.destructive,
  },
}));
