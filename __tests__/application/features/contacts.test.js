import { startTestRuntime } from '../../../test/startTestRuntime';
import { annContact, annRule, chatRule } from '../../../test/testData';

async function addPickedContact(contact, options) {
  const { adapters, services, store } = await startTestRuntime({
    premium: true,
    ...options,
  });
  adapters.systemUi.responses.contactPicker = contact;
  const result = await services.contacts.addContactRule();
  return { result, contactRules: store.getState().contactRules };
}

it('adds the picked contact with the least-used preset', async () => {
  const appRules = [{ ...chatRule, patternId: 'tap' }];

  expect(await addPickedContact(annContact, { appRules })).toMatchObject({
    result: { contactKey: annContact.contactKey, isNew: true },
    contactRules: [{ ...annContact, patternId: 'double' }],
  });
});

it.each([
  ['lookup key', { ...annContact, phoneNumber: null }],
  [
    'number',
    { ...annContact, contactKey: 'other', phoneNumber: '(202) 555-0147' },
  ],
])('adds no second rule for the same %s', async (_description, contact) => {
  expect(
    await addPickedContact(contact, { contactRules: [annRule] }),
  ).toMatchObject({
    result: { contactKey: annRule.contactKey, isNew: false },
    contactRules: [annRule],
  });
});

it('adds nothing when the picker is cancelled', async () => {
  expect(await addPickedContact(null)).toEqual({
    result: null,
    contactRules: [],
  });
});
