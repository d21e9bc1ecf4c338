import { useTranslation } from 'react-i18next';
import { Card, CardContent } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { NewPatternTile } from '../../components/NewPatternTile';
import { ScrollScreen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { DetailText } from '../../components/Text';
import { usePatterns } from '../../hooks/usePatterns';
import { LibraryTile } from './LibraryTile';

const renderTile = pattern => (
  <LibraryTile key={pattern.id} pattern={pattern} />
);

export function PatternsScreen() {
  const { t } = useTranslation();
  const patterns = usePatterns();
  const customPatterns = patterns.filter(pattern => !pattern.builtIn);
  return (
    <ScrollScreen header={<StackHeader title={t('patterns.title')} />}>
      <Card title={t('patterns.custom')}>
        <CardContent>
          <Columns>
            {customPatterns.map(renderTile)}
            <NewPatternTile />
          </Columns>
          <DetailText>
            {customPatterns.length > 0
              ? t('patterns.tapToEdit')
              : t('patterns.noCustom')}
          </DetailText>
        </CardContent>
      </Card>
      <Card title={t('common.builtIn')}>
        <CardContent>
          <Columns>
            {patterns.filter(pattern => pattern.builtIn).map(renderTile)}
          </Columns>
          <DetailText>{t('patterns.tapToFeel')}</DetailText>
        </CardContent>
      </Card>
    </ScrollScreen>
  );
}
