import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

/** Characters as people see them: an emoji is one, however many code points it joins. */
export const countCharacters = countGraphemes;

/**
 * Unicode holds that no writing needs more than 30 marks in a row (UAX #15, stream-safe text).
 * Half-width ﾞ and ﾟ become marks under NFKC, and marks stack across invisible characters.
 */
const LONG_RUN_OF_MARKS = /[\p{M}\p{Cf}\uff9e\uff9f]{31}/u;
/** In code units. The longest emoji has 15. */
const LONGEST_CHARACTER = 32;
/** A character holds at most one plain letter, so an overlong one has such a run on one side of it. */
const RUN_OF_UNUSUAL = /[^ -~ぁ-ゖァ-ー一-鿿]{16}/;

/** Whether one "character" is piled up from more marks, joined emoji, jamo or tags than any needs. */
export function hasOverlongCharacter(text) {
  if (!RUN_OF_UNUSUAL.test(text)) return false;
  if (LONG_RUN_OF_MARKS.test(text)) return true;
  for (const character of splitGraphemes(text)) {
    if (character.length > LONGEST_CHARACTER) return true;
  }
  return false;
}

/**
 * `text.normalize(form)` for text of any length and origin. Normalising sorts each run of marks, in
 * quadratic time, so a text with a long run comes back as it is, for its field to refuse.
 */
export const normaliseSafely = (text, form) =>
  LONG_RUN_OF_MARKS.test(text) ? text : text.normalize(form);

// Controls (but for tab and line feed) and the marks that reverse the direction of what follows.
const UNPRINTABLE = /[^\P{Cc}\t\n]|[\u202a-\u202e\u2066-\u2069]/gu;

/** What leaves no ink. Unicode files the last few, such as the braille blank, as symbols or letters. */
export const BLANKS =
  /[\s\p{Cf}\p{Default_Ignorable_Code_Point}\u2800\u303f\ufffc\u{13441}\u{13442}\u{1d159}]/gu;

/** Text as it is stored. Text with nothing to see becomes empty. */
export function tidyText(text) {
  const tidy = normaliseSafely(text.replace(UNPRINTABLE, ''), 'NFC').trim();
  return tidy.replace(BLANKS, '') ? tidy : '';
}

export const tidyLine = (text) => tidyText(text).replace(/\s+/g, ' ');

/** A Japanese keyboard gives ー for a hyphen and 。 for a full stop, which NFKC leaves alone. */
export const foldEmail = (text) =>
  normaliseSafely(text, 'NFKC')
    .replace(/[ー−‐]/g, '-')
    .replaceAll('。', '.')
    .trim()
    .toLowerCase();
