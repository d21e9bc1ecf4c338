import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card, CardContent } from '../../components/Card';
import { TextField } from '../../components/TextField';
import { Waveform } from '../../components/Waveform';
import { encodeMorse, MAX_MORSE_LETTER_COUNT } from '../../domain/morse';
import { formatPatternString } from '../../domain/patternString';
import { useFeedback } from '../../hooks/useFeedback';

const LIMITS = { maxCount: MAX_MORSE_LETTER_COUNT };

export function MorseCard({ draft }) {
  const { t } = useTranslation();
  const { showMessage } = useFeedback();
  const [letters, setLetters] = useState('');
  const { segments, error } = encodeMorse(letters);

  function applyMorsePattern() {
    if (segments !== null) {
      draft.replaceText(formatPatternString(segments));
      showMessage(t('patternEditor.morse.applied'));
    }
  }

  return (
    <Card>
      <CardContent>
        <TextField
          label={t('patternEditor.morse.label')}
          hint={t('patternEditor.morse.hint', LIMITS)}
          placeholder="SOS"
          autoCapitalize="characters"
          value={letters}
          error={
            letters !== '' && error && t(`patternEditor.morse.${error}`, LIMITS)
          }
          onChangeText={setLetters}
          onSubmitEditing={applyMorsePattern}
        >
          {segments && (
            <Button
              variant="link"
              label={t('patternEditor.morse.apply')}
              onPress={applyMorsePattern}
            />
          )}
        </TextField>
        {segments && <Waveform segments={segments} />}
      </CardContent>
    </Card>
  );
}
