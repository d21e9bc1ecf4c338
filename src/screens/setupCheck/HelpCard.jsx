import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { Card, CardContent } from '../../components/Card';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';

const TOPICS = [
  'doubleVibration',
  'cutShort',
  'weakVibration',
  'earlyVibration',
  'calls',
  'restrictedSettings',
];

export function HelpCard() {
  const { t } = useTranslation();
  const [openTopic, setOpenTopic] = useState(null);
  return (
    <>
      <Card title={t('help.title')}>
        {TOPICS.map(topic => (
          <Row
            key={topic}
            title={t(`help.${topic}.question`)}
            onPress={() => setOpenTopic(topic)}
          />
        ))}
      </Card>
      {openTopic && (
        <BottomSheet
          title={t(`help.${openTopic}.question`)}
          onClose={() => setOpenTopic(null)}
        >
          <CardContent>
            <Text color="neutral">{t(`help.${openTopic}.answer`)}</Text>
          </CardContent>
        </BottomSheet>
      )}
    </>
  );
}
