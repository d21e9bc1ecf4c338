import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Columns } from '../../components/Columns';
import { canAppendPulse } from '../../domain/tapRecording';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useRuntime';
import { TapPad } from './TapPad';
import { WaveformCard } from './WaveformCard';

const REDRAW_INTERVAL_MS = 40;

/** The tap pad with the waveform that it draws live. */
export function TapRecorder({ draft }) {
  const { t } = useTranslation();
  const { playback } = useServices();
  const { runTask } = useFeedback();
  // A quick tap ends before the next render, so its start cannot be state.
  const pressTime = useRef(null);
  const [currentTap, setCurrentTap] = useState(null);
  const isPressed = currentTap !== null;
  const isFull = !canAppendPulse(draft.segments);

  useEffect(() => {
    if (!isPressed) {
      return undefined;
    }
    const intervalId = setInterval(
      () => setCurrentTap(tap => tap && { ...tap, endTime: performance.now() }),
      REDRAW_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, [isPressed]);

  // The gesture does not end when the screen closes during a hold.
  useEffect(() => {
    return () => {
      if (pressTime.current !== null) {
        playback.stopPlayback();
      }
    };
  }, [playback]);

  function startTap() {
    pressTime.current = performance.now();
    setCurrentTap({ startTime: pressTime.current, endTime: pressTime.current });
    runTask(playback.startContinuousVibration);
  }

  function endTap() {
    if (pressTime.current !== null) {
      draft.recordTap({
        startTime: pressTime.current,
        endTime: performance.now(),
      });
      pressTime.current = null;
      setCurrentTap(null);
      playback.stopPlayback();
    }
  }

  return (
    <View style={styles.recorder}>
      <WaveformCard
        segments={
          isPressed ? draft.getSegmentsWithTap(currentTap) : draft.segments
        }
      />
      <TapPad
        isPressed={isPressed}
        isFull={isFull}
        onPressStart={startTap}
        onPressEnd={endTap}
        onAddPulse={draft.addPulse}
      />
      <Columns>
        <Button
          variant="outlined"
          icon="undo"
          label={t('common.undo')}
          disabled={!draft.canUndo}
          onPress={draft.undoChange}
        />
        <Button
          variant="outlined"
          icon="refresh"
          label={t('patternEditor.startOver')}
          disabled={draft.text === ''}
          onPress={() => draft.replaceText('')}
        />
      </Columns>
    </View>
  );
}

const styles = StyleSheet.create({
  recorder: { gap: 12 },
});
