import { useTranslation } from 'react-i18next';
import { Card, CardContent } from '../../components/Card';
import { DetailText, Text } from '../../components/Text';
import { ACTIONS } from '../../domain/automationCommand';
import { CopyableText } from './CopyableText';

/** For each command, its extras other than the token, and the key of each one's description. */
const EXTRAS_BY_COMMAND = {
  mute: { minutes: 'minutes' },
  unmute: {},
  toggleMute: {},
  play: { pattern: 'playablePattern', target: 'target' },
  enableApp: { package: 'package' },
  disableApp: { package: 'package' },
  setAppPattern: { package: 'package', pattern: 'savedPattern' },
};

export function CommandsCard() {
  const { t } = useTranslation();
  return (
    <Card title={t('automation.commands.title')}>
      {Object.entries(ACTIONS).map(([command, action]) => (
        <CardContent key={command}>
          <Text variant="row">{t(`automation.commands.${command}`)}</Text>
          <CopyableText text={action} />
          {Object.entries(EXTRAS_BY_COMMAND[command]).map(
            ([name, descriptionKey]) => (
              <DetailText key={name}>
                <Text variant="detail">{name}: </Text>
                {t(`automation.extras.${descriptionKey}`)}
              </DetailText>
            ),
          )}
        </CardContent>
      ))}
    </Card>
  );
}
