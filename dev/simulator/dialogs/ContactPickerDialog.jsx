import { SAMPLE_CONTACTS } from '../../sampleData/sampleContacts';
import { Dialog, DialogActions, DialogOption } from './Dialog';

export function ContactPickerDialog({ onClose }) {
  return (
    <Dialog iconName="account" title="Choose a contact">
      <div>
        {SAMPLE_CONTACTS.map(contact => (
          <DialogOption
            key={contact.contactKey}
            iconName="account"
            title={contact.displayName}
            detail={contact.phoneNumber}
            onSelect={() => onClose(contact)}
          />
        ))}
      </div>
      <DialogActions onClose={onClose} />
    </Dialog>
  );
}
