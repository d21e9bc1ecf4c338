// A link ends at a space or at CJK punctuation. Punctuation at its end belongs to the sentence.
const LINK =
  /\b(?:https?:\/\/|www\.)[^\s<>"、。，！？）」]*[^\s<>"、。，！？）」.,;:!?)\]'’”»]/gi;
const LINK_PREFIX = /^(?:https?:\/\/(?:[^/?#@]*@)?)?(?:www\.)?/i;
const END_OF_HOST = /[/?#:,]/;
// A joiner goes only with an emoji, because Indic and Persian words contain it too.
const EMOJI =
  /(?:\p{Extended_Pictographic}|\p{Emoji_Modifier}|\p{Regional_Indicator}|[\u{e0020}-\u{e007f}]|\ufe0f|\u20e3)\u200d?/gu;
const BIDI_MARKS = /\p{Bidi_Control}/gu;
const FINAL_PUNCTUATION = /[.,;:!?…。！？]$/;

function getHost(link) {
  return link.replace(LINK_PREFIX, '').split(END_OF_HOST, 1)[0];
}

function endSentence(text) {
  return FINAL_PUNCTUATION.test(text) ? text : `${text}.`;
}

/** Replaces each link with its host and removes emoji. */
export function simplifyForSpeech(text) {
  return text
    .replace(BIDI_MARKS, '')
    .replace(EMOJI, ' ')
    .replace(LINK, getHost)
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns the app's label, the title and the text as sentences, without repetition. */
export function createSpeechText(appLabel, { title, text }) {
  const fields = [appLabel, title ?? '', text ?? ''].map(simplifyForSpeech);
  const parts = [...new Set(fields)].filter(part => part !== '');
  return parts
    .map((part, index) => (index < parts.length - 1 ? endSentence(part) : part))
    .join(' ');
}
