import { countGraphemes } from 'unicode-segmenter/grapheme';

/** Characters as people see them: an emoji is one, however many code points it joins. */
export const countCharacters = countGraphemes;

// Controls (but for tab and line feed) and the marks that reverse the direction of what follows.
const UNPRINTABLE = /[^\P{Cc}\t\n]|[\u202a-\u202e\u2066-\u2069]/gu;
const VISIBLE = /[^\s\p{Default_Ignorable_Code_Point}]/u;

/** Text as it is stored. Text with nothing to see becomes empty. */
export function tidyText(text) {
  const tidy = text.replace(UNPRINTABLE, '').normalize('NFC').trim();
  return VISIBLE.test(tidy) ? tidy : '';
}

export const tidyLine = (text) => tidyText(text).replace(/\s+/g, ' ');

/** A Japanese keyboard gives ー for a hyphen and 。 for a full stop, which NFKC leaves alone. */
export const foldEmail = (text) =>
  text
    .normalize('NFKC')
    .replace(/[ー−‐]/g, '-')
    .replaceAll('。', '.')
    .trim()
    .toLowerCase();
