import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card, CardContent } from '../../components/Card';
import { ScrollScreen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { DetailText } from '../../components/Text';
import { useFeedback } from '../../hooks/useFeedback';
import { useIsPremium, useServices } from '../../hooks/useRuntime';
import { useSounds } from '../../hooks/useSounds';
import { useTask } from '../../hooks/useTask';
import { SoundRow } from './SoundRow';

const renderSoundRow = sound => <SoundRow key={sound.id} sound={sound} />;

export function SoundsScreen({ navigation }) {
  const { t } = useTranslation();
  const { sounds: soundService } = useServices();
  const { showMessage } = useFeedback();
  const sounds = useSounds();
  const isPremium = useIsPremium();
  const [uploadError, setUploadError] = useState(null);
  const [uploadSound, isUploading] = useTask(async () => {
    const result = await soundService.uploadSound();
    setUploadError(result?.error);
    if (result?.sound) {
      showMessage(t('sounds.added'));
    }
  });

  useEffect(() => soundService.stopPreview, [soundService]);

  return (
    <ScrollScreen
      header={<StackHeader title={t('sounds.title')} />}
      footer={
        <>
          {uploadError && (
            <Banner
              tone="error"
              title={t('sounds.rejected.title')}
              message={t(`sounds.rejected.${uploadError}`)}
            />
          )}
          <Button
            icon={isPremium ? 'upload' : 'lock'}
            label={t('sounds.upload')}
            accessibilityHint={isPremium ? undefined : t('premium.required')}
            isBusy={isUploading}
            onPress={
              isPremium ? uploadSound : () => navigation.navigate('Premium')
            }
          />
        </>
      }
    >
      <DetailText>{t('sounds.previewNote')}</DetailText>
      <Card title={t('sounds.uploads')}>
        {sounds.filter(sound => !sound.builtIn).map(renderSoundRow)}
        <CardContent>
          <DetailText>{t('sounds.uploadHint')}</DetailText>
        </CardContent>
      </Card>
      <Card title={t('common.builtIn')}>
        {sounds.filter(sound => sound.builtIn).map(renderSoundRow)}
      </Card>
    </ScrollScreen>
  );
}
