import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  findPatternNameError,
  MAX_PATTERN_NAME_LENGTH,
} from '../../domain/patterns';
import { countPatternUses } from '../../domain/references';
import {
  MAX_PATTERN_MS,
  MAX_SEGMENT_COUNT,
  MAX_SEGMENT_MS,
} from '../../domain/segments';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useFeedback } from '../../hooks/useFeedback';
import { usePattern, usePatterns } from '../../hooks/usePatterns';
import { useServices, useStore } from '../../hooks/useRuntime';
import { usePatternDraft } from './usePatternDraft';

const LIMITS = {
  maxCount: MAX_SEGMENT_COUNT,
  maxSegmentMs: MAX_SEGMENT_MS,
  maxTotalMs: MAX_PATTERN_MS,
  maxLength: MAX_PATTERN_NAME_LENGTH,
};

function suggestName(existingNames, t) {
  const getName = number => t('patternEditor.defaultName', { number });
  let number = 1;
  while (findPatternNameError(getName(number), existingNames) === 'nameTaken') {
    number += 1;
  }
  return getName(number);
}

/** Edits the custom pattern with `patternId`, or a new one when it is undefined. */
export function usePatternEditor(patternId) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { playback } = useServices();
  const { showMessage, requestConfirmation, runTask } = useFeedback();
  const saveCustomPattern = useStore(state => state.saveCustomPattern);
  const deleteCustomPattern = useStore(state => state.deleteCustomPattern);
  const referenceCount = useStore(state => countPatternUses(state, patternId));
  const pattern = usePattern(patternId);
  const otherNames = usePatterns()
    .filter(other => other.id !== patternId)
    .map(other => other.name);

  const draft = usePatternDraft(pattern?.segments);
  const [initialName] = useState(
    () => pattern?.name ?? suggestName(otherNames, t),
  );
  const [name, setName] = useState(initialName);
  const [isFinished, setIsFinished] = useState(false);
  // The second press of a double tap on Save then replaces what the first one added.
  const savedId = useRef(patternId);

  const describeError = error =>
    error && t(`patternEditor.errors.${error}`, LIMITS);
  const patternError = describeError(draft.error);
  const nameError = isFinished
    ? null
    : describeError(findPatternNameError(name, otherNames));

  useDiscardConfirmation(
    !isFinished && (draft.isChanged || name !== initialName),
    t('patternEditor.unsaved'),
  );

  // Closing waits for a render, which lifts the discard confirmation.
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  function previewPattern() {
    if (patternError) {
      showMessage(patternError);
      return;
    }
    runTask(() => playback.previewPattern(draft.segments));
  }

  function savePattern() {
    if (patternError || nameError) {
      showMessage(patternError || nameError);
      return;
    }
    savedId.current = saveCustomPattern({
      id: savedId.current,
      name,
      segments: draft.segments,
    });
    showMessage(t('patternEditor.saved'));
    setIsFinished(true);
  }

  function confirmDeletion() {
    requestConfirmation({
      title: t('common.deleteTitle', { name: pattern.name }),
      message:
        referenceCount > 0
          ? t('patternEditor.deleteInUse', { count: referenceCount })
          : t('common.cannotUndo'),
      confirmLabel: t('common.delete'),
      onConfirm() {
        deleteCustomPattern(patternId);
        setIsFinished(true);
      },
    });
  }

  return {
    draft,
    name,
    setName,
    nameError,
    patternStringError: draft.error === 'empty' ? null : patternError,
    previewPattern,
    savePattern,
    confirmDeletion,
  };
}
