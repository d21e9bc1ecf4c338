import * as v from 'valibot';
import { parsePatternString } from './patternString';
import { createIntegerSchema, DEFAULT_TARGET, TARGETS } from './schemas';
import { foldCase } from './text';

export const ACTIONS = {
  mute: 'app.thrum.MUTE',
  unmute: 'app.thrum.UNMUTE',
  toggleMute: 'app.thrum.TOGGLE_MUTE',
  play: 'app.thrum.PLAY',
  enableApp: 'app.thrum.ENABLE_APP',
  disableApp: 'app.thrum.DISABLE_APP',
  setAppPattern: 'app.thrum.SET_APP_PATTERN',
};

const MUTE_MINUTES_RANGE = { min: 1, max: 10080 };

const minutesSchema = v.pipe(
  v.string(),
  v.trim(),
  v.decimal(),
  v.transform(Number),
  createIntegerSchema(MUTE_MINUTES_RANGE),
);

/** Thrown before a command changes anything. `code` names the cause for the Automation screen. */
export class CommandRefusal extends Error {
  constructor(code) {
    super(`Automation command refused: ${code}`);
    this.code = code;
  }
}

/** The token starts with a letter, because Tasker converts an extra that looks like a number. */
export function createToken(uuid) {
  return `t${uuid.replaceAll('-', '')}`;
}

export function authorizeCommand({ entitlement, automation }, token = '') {
  if (!entitlement.premium) {
    throw new CommandRefusal('noPremium');
  }
  if (!automation.enabled) {
    throw new CommandRefusal('automationOff');
  }
  if (token.trim().toLowerCase() !== automation.token) {
    throw new CommandRefusal('wrongToken');
  }
}

/** Returns the mute duration, or null when the extra is absent. */
export function parseMinutes(text) {
  if (text === undefined) {
    return null;
  }
  const { success, output } = v.safeParse(minutesSchema, text);
  if (!success) {
    throw new CommandRefusal('invalidMinutes');
  }
  return output;
}

/** Accepts a target's stored value, or `auto`, which is the default target's name on screen. */
export function parseTarget(text = DEFAULT_TARGET) {
  const foldedText = foldCase(text);
  if (foldedText === foldCase('auto')) {
    return DEFAULT_TARGET;
  }
  const target = TARGETS.find(value => foldCase(value) === foldedText);
  if (target === undefined) {
    throw new CommandRefusal('invalidTarget');
  }
  return target;
}

function findByIdOrName(namedPatterns, text) {
  const foldedText = foldCase(text);
  return (
    namedPatterns.find(({ id }) => foldCase(id) === foldedText) ??
    // Custom patterns come last and win, so a change of language cannot redirect a name.
    namedPatterns.findLast(({ name }) => foldCase(name) === foldedText)
  );
}

/** Returns the id of the pattern that `text` names by id or name. */
export function parsePatternId(namedPatterns, text = '') {
  const pattern = findByIdOrName(namedPatterns, text);
  if (pattern === undefined) {
    throw new CommandRefusal('unknownPattern');
  }
  return pattern.id;
}

/** Returns `{ patternId }` for an id or name, or `{ segments }` for a pattern string. */
export function parsePlayablePattern(namedPatterns, text = '') {
  const pattern = findByIdOrName(namedPatterns, text);
  if (pattern !== undefined) {
    return { patternId: pattern.id };
  }
  const { segments } = parsePatternString(text);
  if (segments === null) {
    const startsWithDigit = /^\s*\d/.test(text);
    throw new CommandRefusal(
      startsWithDigit ? 'invalidPatternString' : 'unknownPattern',
    );
  }
  return { segments };
}
