import { useFeedback } from '../hooks/useFeedback';
import { usePatterns } from '../hooks/usePatterns';
import { useServices } from '../hooks/useRuntime';
import { Columns } from './Columns';
import { PatternTile } from './PatternTile';

/**
 * A grid of patterns that previews the chosen one on `target`. `noPatternLabel`
 * adds the choice of a null pattern, and `children` are further tiles.
 */
export function PatternPicker({
  patternId,
  target,
  noPatternLabel,
  onChange,
  children,
}) {
  const { playback } = useServices();
  const { runTask } = useFeedback();
  const patterns = usePatterns();
  const choices = noPatternLabel
    ? [...patterns, { id: null, name: noPatternLabel }]
    : patterns;

  function choosePattern(pattern) {
    onChange(pattern.id);
    if (pattern.id !== null) {
      runTask(() => playback.previewPattern(pattern.segments, target));
    }
  }

  return (
    <Columns>
      {choices.map(pattern => (
        <PatternTile
          key={String(pattern.id)}
          role="radio"
          aria-checked={pattern.id === patternId}
          pattern={pattern}
          isSelected={pattern.id === patternId}
          onPress={() => choosePattern(pattern)}
        />
      ))}
      {children}
    </Columns>
  );
}
