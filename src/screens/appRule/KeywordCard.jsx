import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, CardContent } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { DetailText } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { findKeywordError } from '../../domain/keywords';
import { MAX_KEYWORD_COUNT, MAX_KEYWORD_LENGTH } from '../../domain/schemas';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';

const LIMITS = { maxLength: MAX_KEYWORD_LENGTH, maxCount: MAX_KEYWORD_COUNT };

export function KeywordCard({ rule: { keywords }, onChange }) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState('');
  const [error, setError] = useState(null);
  const newKeyword = draft.trim();
  useDiscardConfirmation(newKeyword !== '', t('keywords.unsaved'));

  function editDraft(text) {
    setDraft(text);
    setError(null);
  }

  function addKeyword() {
    const keywordError = findKeywordError(keywords, newKeyword);
    setError(keywordError);
    if (keywordError === null) {
      onChange({ keywords: [...keywords, newKeyword] });
      setDraft('');
    }
  }

  function removeKeyword(keyword) {
    onChange({ keywords: keywords.filter(other => other !== keyword) });
  }

  return (
    <Card title={t('keywords.title')}>
      <CardContent>
        <DetailText>
          {keywords.length > 0 ? t('keywords.active') : t('keywords.inactive')}
        </DetailText>
        {keywords.length > 0 && (
          <View style={styles.chips}>
            {keywords.map(keyword => (
              <Chip
                key={keyword}
                label={keyword}
                aria-label={t('keywords.remove', { keyword })}
                trailingIcon="close"
                onPress={() => removeKeyword(keyword)}
              />
            ))}
          </View>
        )}
        <TextField
          label={t('keywords.field')}
          isLabelHidden
          placeholder={t('keywords.field')}
          autoCapitalize="none"
          value={draft}
          error={error && t(`keywords.errors.${error}`, LIMITS)}
          onChangeText={editDraft}
          onSubmitEditing={addKeyword}
        >
          <IconButton
            icon="plus"
            color="accent"
            label={t('keywords.add')}
            onPress={addKeyword}
          />
        </TextField>
      </CardContent>
    </Card>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
