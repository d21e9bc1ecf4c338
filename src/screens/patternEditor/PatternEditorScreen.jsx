import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card, CardContent } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { IconButton } from '../../components/IconButton';
import { ScrollScreen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { TextField } from '../../components/TextField';
import { useIsAdvancedMode } from '../../hooks/useRuntime';
import { MorseCard } from './MorseCard';
import { PatternStringField } from './PatternStringField';
import { TapRecorder } from './TapRecorder';
import { usePatternEditor } from './usePatternEditor';

export function PatternEditorScreen({ route }) {
  const patternId = route.params?.patternId;
  const { t } = useTranslation();
  const isAdvancedMode = useIsAdvancedMode();
  const editor = usePatternEditor(patternId);
  return (
    <ScrollScreen
      header={
        <StackHeader
          title={patternId ? t('patternEditor.editTitle') : t('patterns.new')}
        >
          {patternId && (
            <IconButton
              icon="delete-outline"
              label={t('patternEditor.delete')}
              onPress={editor.confirmDeletion}
            />
          )}
        </StackHeader>
      }
      footer={
        <Columns>
          <Button
            variant="outlined"
            icon="play"
            label={t('patternEditor.preview')}
            onPress={editor.previewPattern}
          />
          <Button label={t('common.save')} onPress={editor.savePattern} />
        </Columns>
      }
    >
      <TapRecorder draft={editor.draft} />
      <Card>
        <CardContent>
          <TextField
            label={t('patternEditor.name')}
            selectTextOnFocus
            value={editor.name}
            error={editor.nameError}
            onChangeText={editor.setName}
          />
          {isAdvancedMode && (
            <PatternStringField
              draft={editor.draft}
              error={editor.patternStringError}
            />
          )}
        </CardContent>
      </Card>
      <MorseCard draft={editor.draft} />
    </ScrollScreen>
  );
}
