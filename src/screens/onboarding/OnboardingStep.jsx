import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScrollScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { createStylesHook } from '../../hooks/useStyles';

const STEP_NUMBERS = [1, 2, 3];

function ProgressBar({ stepNumber }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('onboarding.progress', {
        step: stepNumber,
        total: STEP_NUMBERS.length,
      })}
      style={styles.progress}
    >
      {STEP_NUMBERS.map(number => (
        <View
          key={number}
          style={[styles.segment, number <= stepNumber && styles.reached]}
        />
      ))}
    </View>
  );
}

export function OnboardingStep({
  stepNumber,
  illustration,
  title,
  message,
  footer,
  children,
}) {
  const styles = useStyles();
  return (
    <ScrollScreen
      header={<ProgressBar stepNumber={stepNumber} />}
      footer={footer}
    >
      <View style={styles.introduction}>
        {illustration}
        <Text variant="display" role="heading" isCentered style={styles.title}>
          {title}
        </Text>
        <Text color="secondaryText" isCentered>
          {message}
        </Text>
      </View>
      {children}
    </ScrollScreen>
  );
}

const useStyles = createStylesHook(colors => ({
  progress: { flexDirection: 'row', gap: 6, paddingTop: 8 },
  segment: {
    flex: 1,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.neutralFill,
  },
  reached: { backgroundColor: colors.accent },
  introduction: {
    flexGrow: 1,
    justifyContent: 'center',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 8,
    paddingVertical: 10,
  },
  title: { maxWidth: 290, marginTop: 16 },
}));
