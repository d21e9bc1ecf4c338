import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card, CardContent } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { NewPatternTile } from '../../components/NewPatternTile';
import { usePatterns } from '../../hooks/usePatterns';
import { LibraryTile } from './LibraryTile';

const VISIBLE_PATTERN_COUNT = 3;

export function PatternsCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const patterns = usePatterns();
  const newestFirst = [
    ...patterns.filter(pattern => !pattern.builtIn).reverse(),
    ...patterns.filter(pattern => pattern.builtIn),
  ];
  return (
    <Card
      title={t('patterns.title')}
      accessory={
        <Button
          variant="link"
          label={t('patterns.seeAll', { total: patterns.length })}
          onPress={() => navigation.navigate('Patterns')}
          style={styles.link}
        />
      }
    >
      <CardContent>
        <Columns>
          {newestFirst.slice(0, VISIBLE_PATTERN_COUNT).map(pattern => (
            <LibraryTile key={pattern.id} pattern={pattern} />
          ))}
          <NewPatternTile />
        </Columns>
      </CardContent>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Keeps the touch target from making the card's header taller.
  link: { marginVertical: -14, marginRight: -8 },
});
