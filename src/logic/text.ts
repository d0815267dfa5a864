import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

// The longest emoji takes 15 code units. Only marks piled on one letter go far beyond that.
const LONGEST_CHARACTER = 32;
const LONGEST_ENTRY = 10_000;

const INVISIBLE = /[\u00AD\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFE0E\uFE0F\uFEFF]/g;
const EDGE_SPACE = /^[\s\u200B\u2060]+|(?<![\s\u200B\u2060])[\s\u200B\u2060]+$/g;
const ACCENTS = /[\u0300-\u036F\u064B-\u065F]/g;
const EMOJI = /^(?:\p{Extended_Pictographic}|\p{Regional_Indicator}{2}|[\d#*]\uFE0F?\u20E3)/u;
const FULL_WIDTH = /[\uFF01-\uFF5E]/g;
// Arabic, Persian, Devanagari, Bengali and Thai digits. In each set the last hex digit gives the value.
const OTHER_DIGITS = /[\u0660-\u0669\u06F0-\u06F9\u0966-\u096F\u09E6-\u09EF\u0E50-\u0E59]/g;

/** Counts what a person sees as one character. */
export const lengthOf = (text: string) => countGraphemes(text);

/** The text without the space around it. Text with nothing visible in it is empty. */
export const tidy = (text: string) => (text.replace(INVISIBLE, '').trim() ? text.replace(EDGE_SPACE, '') : '');

export const oneLine = (text: string) => text.replace(/[\s\u0085]+/g, ' ').trim();

/** The form in which texts are compared: without case, accents, width or extra space. */
export const fold = (text: string) =>
  oneLine(text.normalize('NFKD').toLowerCase().replace(ACCENTS, '').replace(INVISIBLE, ''))
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/ς/g, 'σ')
    .replace(/ß/g, 'ss');

/** A typed number or time, with the digits of other keyboards turned into 0 to 9. */
export const plainDigits = (text: string) =>
  text
    .replace(FULL_WIDTH, (character) => character.normalize('NFKC'))
    .replace(INVISIBLE, '')
    .replace(OTHER_DIGITS, (digit) => {
      const code = digit.charCodeAt(0);
      return String((code & 0xf) - (code >= 0x966 && code <= 0x9ef ? 6 : 0));
    })
    .trim();

// A pasted emoji can bring direction marks with it. Its joiners and variation selectors are part of it, and stay.
const DIRECTION_MARKS = /[\u061C\u200B\u200C\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;

export const tidyEmoji = (text: string) => tidy(text.replace(DIRECTION_MARKS, ''));

export const isOneEmoji = (text: string) => EMOJI.test(text) && lengthOf(text) === 1;

/** Why a field must not even hold this text: drawing it would stall the screen. */
export function entryRefusal(text: string): string | undefined {
  if (text.length > LONGEST_ENTRY) return 'That text is far too long, so it was not added.';
  for (const character of splitGraphemes(text)) {
    if (character.length > LONGEST_CHARACTER) return 'That text has too many marks on one letter, so it was not added.';
  }
  return undefined;
}

export function lengthError(text: string, limit: number): string | undefined {
  if (text.length <= limit) return undefined;
  const length = lengthOf(tidy(text));
  return length > limit ? `Use ${limit} characters or fewer. This has ${length}.` : undefined;
}
