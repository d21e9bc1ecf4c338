import Clipboard from '@react-native-clipboard/clipboard';

export const clipboard = {
  /** Resolves to an empty string when the clipboard holds no text. */
  getText: () => Clipboard.getString(),

  setText: text => Clipboard.setString(text),
};
