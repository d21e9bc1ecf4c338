import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { AccessBanner } from './AccessBanner';
import { AppList } from './AppList';
import { AppsHeader } from './AppsHeader';
import { MuteBanner } from './MuteBanner';

export function AppsScreen() {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const clearQuery = () => setQuery('');
  return (
    <Screen
      header={
        <>
          <AppsHeader />
          <AccessBanner />
          <MuteBanner />
          <TextField
            label={t('apps.search')}
            isLabelHidden
            placeholder={t('apps.search')}
            icon="magnify"
            autoCapitalize="none"
            enterKeyHint="search"
            value={query}
            onChangeText={setQuery}
          >
            {query !== '' && (
              <IconButton
                icon="close"
                label={t('common.clear')}
                onPress={clearQuery}
              />
            )}
          </TextField>
        </>
      }
    >
      <AppList query={query} onClearQuery={clearQuery} />
    </Screen>
  );
}
