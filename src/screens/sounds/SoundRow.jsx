import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { countSoundUses } from '../../domain/references';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices, useStore } from '../../hooks/useRuntime';
import { useTimeFormat } from '../../hooks/useTimeFormat';

function DeleteButton({ sound: { id, name } }) {
  const { t } = useTranslation();
  const { sounds } = useServices();
  const { requestConfirmation, runTask } = useFeedback();
  const referenceCount = useStore(state => countSoundUses(state, id));

  function confirmDeletion() {
    requestConfirmation({
      title: t('common.deleteTitle', { name }),
      message:
        referenceCount > 0
          ? t('sounds.deleteInUse', { count: referenceCount })
          : t('common.cannotUndo'),
      confirmLabel: t('common.delete'),
      onConfirm: () => runTask(() => sounds.deleteSound(id)),
    });
  }

  return (
    <IconButton
      icon="delete-outline"
      color="secondaryText"
      label={t('common.deleteNamed', { name })}
      onPress={confirmDeletion}
    />
  );
}

export function SoundRow({ sound }) {
  const { t } = useTranslation();
  const { sounds } = useServices();
  const { runTask } = useFeedback();
  const { formatDuration } = useTimeFormat();
  const isPlaying = useStore(state => state.previewSoundId === sound.id);
  const { name } = sound;
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <Row
          icon={isPlaying ? 'stop' : 'play'}
          title={name}
          titleLineCount={2}
          aria-label={
            isPlaying ? t('sounds.stop', { name }) : t('sounds.play', { name })
          }
          value={formatDuration(sound.durationMs)}
          trailing={null}
          onPress={
            isPlaying
              ? sounds.stopPreview
              : () => runTask(() => sounds.previewSound(sound))
          }
        />
      </View>
      {!sound.builtIn && <DeleteButton sound={sound} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1 },
});
