export const SAMPLE_CONTACTS = [
  ['Amara Okafor', '+1 202-555-0111'],
  ['Ben Lindqvist', '+1 202-555-0124'],
  ['Dad', '+1 202-555-0137'],
  ['José Muñoz', '+1 202-555-0142'],
  ['Maximiliane Featherstonehaugh-Oyelaran', '+1 202-555-0158'],
  ['Priya Raman', '+1 202-555-0163'],
].map(([displayName, phoneNumber], index) => ({
  contactKey: `sample-contact-${index + 1}`,
  displayName,
  phoneNumber,
}));
