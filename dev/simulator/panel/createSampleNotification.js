import { getAppLabel } from '../../sampleData/sampleApps';

function createPersonUri(contact) {
  return contact ? `tel:${contact.phoneNumber.replace(/[ -]/g, '')}` : null;
}

function createMessageFields({ packageName, contact, text, time }) {
  if (!contact) {
    return { title: getAppLabel(packageName), text };
  }
  return {
    title: contact.displayName,
    text,
    category: 'msg',
    personUri: createPersonUri(contact),
    messages: [{ timestamp: time, senderName: contact.displayName }],
  };
}

function createDownloadFields() {
  return {
    title: 'Downloading',
    text: 'Holiday photos.zip',
    category: 'progress',
    isOngoing: true,
    hasProgress: true,
  };
}

function createCallFields({ contact }) {
  return {
    title: contact?.displayName ?? 'Unknown caller',
    text: 'Incoming call',
    category: 'call',
    personUri: createPersonUri(contact),
    isOngoing: true,
    isRingingCall: true,
  };
}

const FIELD_FACTORIES_BY_KIND = {
  message: createMessageFields,
  download: createDownloadFields,
  call: createCallFields,
};

/** `kind` is `message`, `download` or `call`. A message with a `contact` is a chat. */
export function createSampleNotification(
  kind,
  { packageName, contact, text, time },
) {
  return {
    packageName,
    eventTime: time,
    ...FIELD_FACTORIES_BY_KIND[kind]({ packageName, contact, text, time }),
  };
}
