import { useMemo, useState } from 'react';
import {
  formatPatternString,
  parsePatternString,
} from '../../domain/patternString';
import { appendPulse, removeLastPulse } from '../../domain/tapRecording';

const NO_SEGMENTS = [];
// Used when the previous pulse did not come from a tap, so no pause was measured.
const DEFAULT_PAUSE_MS = 200;

/** Holds the pattern being edited as its pattern string, which can be invalid. */
export function usePatternDraft(initialSegments = NO_SEGMENTS) {
  const initialText = formatPatternString(initialSegments);
  const [draft, setDraft] = useState({
    text: initialText,
    undoTexts: [],
    releaseTime: null,
  });
  const { text, undoTexts, releaseTime } = draft;
  const parsed = useMemo(() => parsePatternString(text), [text]);
  const segments = parsed.segments ?? NO_SEGMENTS;

  function replaceText(newText, newReleaseTime = null) {
    setDraft({
      text: newText,
      undoTexts: [...undoTexts, text],
      releaseTime: newReleaseTime,
    });
  }

  function getSegmentsWithTap({ startTime, endTime }) {
    return appendPulse(segments, {
      pauseMs:
        releaseTime === null ? DEFAULT_PAUSE_MS : startTime - releaseTime,
      pulseMs: endTime - startTime,
    });
  }

  function addPulse(pulseMs) {
    replaceText(
      formatPatternString(
        appendPulse(segments, { pauseMs: DEFAULT_PAUSE_MS, pulseMs }),
      ),
    );
  }

  function undoChange() {
    setDraft({
      text: undoTexts.at(-1) ?? formatPatternString(removeLastPulse(segments)),
      undoTexts: undoTexts.slice(0, -1),
      releaseTime: null,
    });
  }

  return {
    text,
    segments,
    error: parsed.error,
    isChanged: text !== initialText,
    canUndo: undoTexts.length > 0 || segments.length > 0,
    typeText: typedText =>
      setDraft({ text: typedText, undoTexts: [], releaseTime: null }),
    replaceText,
    getSegmentsWithTap,
    recordTap: tap =>
      replaceText(formatPatternString(getSegmentsWithTap(tap)), tap.endTime),
    addPulse,
    undoChange,
  };
}
