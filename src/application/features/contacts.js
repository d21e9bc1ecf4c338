import { listEnabledAppRules } from '../../domain/appRules';
import { findExistingContactRule } from '../../domain/contactRules';
import { pickLeastUsedPresetId } from '../../domain/patterns';

export function createContacts({ adapters, store }) {
  /** Resolves to `{ contactKey, isNew }`, or null when the user cancels. */
  async function addContactRule() {
    const contact = await adapters.contactPicker.pickContact();
    if (contact === null) {
      return null;
    }
    const { appRules, contactRules, saveContactRule } = store.getState();
    const existingRule = findExistingContactRule(contactRules, contact);
    if (existingRule !== null) {
      return { contactKey: existingRule.contactKey, isNew: false };
    }
    saveContactRule({
      ...contact,
      id: adapters.idGenerator.createUuid(),
      patternId: pickLeastUsedPresetId([
        ...listEnabledAppRules(appRules),
        ...contactRules,
      ]),
    });
    return { contactKey: contact.contactKey, isNew: true };
  }

  return { addContactRule };
}
