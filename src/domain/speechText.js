const LINK =
  /\b(?:https?:\/\/(?:[^\s/@]*@)?(?:www\.)?|www\.)([^\s/?#:,)]+)\S*/gi;
const EMOJI =
  /\p{Extended_Pictographic}|\p{Emoji_Modifier}|\p{Regional_Indicator}|[\u{e0020}-\u{e007f}]|\u200d|\ufe0f|\u20e3/gu;

/** Replaces each link with its host and removes emoji. */
export function simplifyForSpeech(text) {
  return text
    .replace(LINK, '$1')
    .replace(EMOJI, ' ')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns the app's label, the title and the text as sentences, without repetition. */
export function createSpeechText(appLabel, { title, text }) {
  const parts = [appLabel, title ?? '', text ?? ''].map(simplifyForSpeech);
  return [...new Set(parts)].filter(part => part !== '').join('. ');
}
