import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getPattern } from '../domain/patterns';
import { usePattern } from '../hooks/usePatterns';
import { useEffectiveState } from '../hooks/useRuntime';
import { BottomSheet } from './BottomSheet';
import { CardContent } from './Card';
import { Icon } from './Icon';
import { PatternPicker } from './PatternPicker';
import { Row } from './Row';
import { RowWaveform } from './Waveform';

export function PatternPickerRow({ title, patternId, onChange }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const playedId = useEffectiveState(
    state => getPattern(state.customPatterns, patternId).id,
  );
  const pattern = usePattern(playedId);
  return (
    <>
      <Row
        title={title}
        subtitle={pattern.name}
        trailing={
          <>
            <RowWaveform segments={pattern.segments} />
            <Icon name="chevron-right" size={20} />
          </>
        }
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <BottomSheet
          title={title}
          subtitle={t('patterns.tapToFeel')}
          onClose={() => setIsSheetOpen(false)}
        >
          <CardContent>
            <PatternPicker patternId={playedId} onChange={onChange} />
          </CardContent>
        </BottomSheet>
      )}
    </>
  );
}
