import { useNavigation } from '@react-navigation/native';
import { PatternTile } from '../../components/PatternTile';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useRuntime';

/** Previews a preset, or opens a custom pattern in the editor. */
export function LibraryTile({ pattern }) {
  const navigation = useNavigation();
  const { playback } = useServices();
  const { runTask } = useFeedback();
  return pattern.builtIn ? (
    <PatternTile
      pattern={pattern}
      onPress={() => runTask(() => playback.previewPattern(pattern.segments))}
    />
  ) : (
    <PatternTile
      pattern={pattern}
      icon="pencil"
      onPress={() =>
        navigation.navigate('PatternEditor', { patternId: pattern.id })
      }
    />
  );
}
