import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { LockedRow } from '../../components/LockedRow';
import { Row } from '../../components/Row';
import { BUILT_IN_SOUNDS } from '../../domain/sounds';
import { useChimeSummary } from '../../hooks/useChimeSummary';
import {
  useEffectiveState,
  useIsAdvancedMode,
  useIsPremium,
} from '../../hooks/useRuntime';

function FeatureRow({ screenName, needsAdvancedMode, subtitle, ...rowProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const isAdvancedMode = useIsAdvancedMode();
  if (!isPremium) {
    return <LockedRow subtitle={subtitle} {...rowProps} />;
  }
  return (
    <Row
      subtitle={
        needsAdvancedMode && !isAdvancedMode
          ? t('advancedMode.required')
          : subtitle
      }
      onPress={() => navigation.navigate(screenName)}
      {...rowProps}
    />
  );
}

export function FeaturesCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const uploadCount = useEffectiveState(state => state.uploadedSounds.length);
  const contactCount = useEffectiveState(state => state.contactRules.length);
  const isSpeechEnabled = useEffectiveState(state => state.speech.enabled);
  const chimeSummary = useChimeSummary();
  const builtInCount = BUILT_IN_SOUNDS.length;
  return (
    <Card>
      <Row
        icon="music-note"
        title={t('sounds.title')}
        subtitle={
          uploadCount > 0
            ? t('sounds.summaryWithUploads', {
                builtInCount,
                count: uploadCount,
              })
            : t('sounds.summary', { builtInCount })
        }
        onPress={() => navigation.navigate('Sounds')}
      />
      <FeatureRow
        screenName="Contacts"
        needsAdvancedMode
        icon="account-heart"
        title={t('contacts.title')}
        subtitle={
          contactCount > 0
            ? t('contacts.summary', { count: contactCount })
            : t('contacts.subtitle')
        }
      />
      <FeatureRow
        screenName="Chime"
        icon="clock-outline"
        title={t('chime.title')}
        subtitle={chimeSummary}
      />
      <FeatureRow
        screenName="Speech"
        needsAdvancedMode
        icon="account-voice"
        title={t('speech.title')}
        subtitle={isSpeechEnabled ? t('common.on') : t('speech.subtitle')}
      />
      <FeatureRow
        screenName="Widget"
        icon="widgets"
        title={t('widget.title')}
        subtitle={t('widget.subtitle')}
      />
      <FeatureRow
        screenName="Automation"
        icon="robot"
        title={t('automation.title')}
        subtitle={t('automation.subtitle')}
      />
    </Card>
  );
}
