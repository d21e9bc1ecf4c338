export function createFakeClipboard() {
  const clipboard = {
    text: '',

    getText: async () => clipboard.text,

    setText(text) {
      clipboard.text = text;
    },
  };
  return clipboard;
}
