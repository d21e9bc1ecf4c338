import { useTranslation } from 'react-i18next';
import { Card, CardContent } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { NewPatternTile } from '../../components/NewPatternTile';
import { PatternPicker } from '../../components/PatternPicker';
import { ScrollScreen } from '../../components/Screen';
import { SoundPickerRow } from '../../components/SoundPickerRow';
import { StackHeader } from '../../components/StackHeader';
import { StatusPill } from '../../components/StatusPill';
import { SubjectHeader } from '../../components/SubjectHeader';
import { TestButton } from '../../components/TestButton';
import { DetailText } from '../../components/Text';
import { findContactRuleByKey } from '../../domain/contactRules';
import { useServices, useStore } from '../../hooks/useRuntime';
import { ContactAvatar } from './ContactAvatar';
import { useContactDeletion } from './useContactDeletion';

function CallsCard({ rule, onChange }) {
  const { t } = useTranslation();
  return (
    <Card
      title={t('calls.title')}
      accessory={<StatusPill tone="warning" label={t('calls.experimental')} />}
    >
      <SoundPickerRow
        icon="phone-ring"
        title={t('calls.sound')}
        soundId={rule.callSoundId}
        onChange={callSoundId => onChange({ callSoundId })}
      />
      <CardContent>
        <DetailText>{t('calls.note')}</DetailText>
      </CardContent>
    </Card>
  );
}

export function ContactRuleScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { playback } = useServices();
  const rule = useStore(state =>
    findContactRuleByKey(state.contactRules, route.params.contactKey),
  );
  const saveContactRule = useStore(state => state.saveContactRule);
  const deleteWithUndo = useContactDeletion();
  // The rule is gone while the screen closes after a deletion.
  if (rule === null) {
    return null;
  }
  const updateRule = changes => saveContactRule({ ...rule, ...changes });

  function deleteRule() {
    navigation.goBack();
    deleteWithUndo(rule);
  }

  return (
    <ScrollScreen
      header={
        <StackHeader>
          <IconButton
            icon="delete-outline"
            label={t('contacts.remove')}
            onPress={deleteRule}
          />
        </StackHeader>
      }
      footer={<TestButton playTest={() => playback.testContactRule(rule)} />}
    >
      <SubjectHeader
        image={<ContactAvatar displayName={rule.displayName} size={52} />}
        title={rule.displayName}
        subtitle={rule.phoneNumber}
      />
      <Card title={t('common.vibration')}>
        <CardContent>
          <PatternPicker
            patternId={rule.patternId}
            noPatternLabel={t('contacts.appPattern')}
            onChange={patternId => updateRule({ patternId })}
          >
            <NewPatternTile />
          </PatternPicker>
        </CardContent>
        <SoundPickerRow
          title={t('common.sound')}
          soundId={rule.soundId}
          onChange={soundId => updateRule({ soundId })}
        />
      </Card>
      <CallsCard rule={rule} onChange={updateRule} />
    </ScrollScreen>
  );
}
