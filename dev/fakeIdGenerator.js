const UUID_TEMPLATE = 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx';

function createHexDigit() {
  return Math.floor(Math.random() * 16).toString(16);
}

export function createFakeIdGenerator() {
  return {
    // crypto.randomUUID is missing when the preview is opened over plain HTTP.
    createUuid: () => UUID_TEMPLATE.replace(/x/g, createHexDigit),
  };
}
