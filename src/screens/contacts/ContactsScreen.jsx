import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { DetailText } from '../../components/Text';
import { sortByText } from '../../domain/text';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices, useStore } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';
import { ContactRow } from './ContactRow';

export function ContactsScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const { contacts } = useServices();
  const { showMessage } = useFeedback();
  const contactRules = useStore(state => state.contactRules);
  const [addContact, isAdding] = useTask(async () => {
    const result = await contacts.addContactRule();
    if (result === null) {
      return;
    }
    if (!result.isNew) {
      showMessage(t('contacts.alreadyAdded'));
    }
    navigation.navigate('ContactRule', { contactKey: result.contactKey });
  });

  return (
    <Screen
      header={<StackHeader title={t('contacts.title')} />}
      footer={
        <Button
          icon="account-plus"
          label={t('contacts.add')}
          isBusy={isAdding}
          onPress={addContact}
        />
      }
    >
      <CardList
        sections={[
          {
            key: 'contacts',
            title: t('contacts.people'),
            data: sortByText(contactRules, 'displayName', i18n.language),
          },
        ]}
        renderRow={rule => <ContactRow rule={rule} />}
        header={
          contactRules.length > 0 && (
            <DetailText>{t('contacts.listHint')}</DetailText>
          )
        }
        emptyState={
          <EmptyState
            icon="account-heart"
            title={t('contacts.empty.title')}
            message={t('contacts.empty.message')}
          />
        }
      />
    </Screen>
  );
}
