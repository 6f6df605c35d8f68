import { foldText } from './foldText.js';

// Each row is a display name, then its other spellings. The commonest come first.
const COMMON = [
  ['SAPIX', 'サピックス', 'サピ', 'sapi', 'sapikkusu'],
  ['日能研', 'にちのうけん', 'nichinoken', 'nichinouken'],
  ['四谷大塚', '四ツ谷大塚', '四ッ谷大塚', 'よつやおおつか', 'yotsuya otsuka', 'yotsuya ootsuka'],
  [
    '早稲田アカデミー',
    '早稲アカ',
    '早稲田アカ',
    'わせアカ',
    'わせだアカデミー',
    'waseaca',
    'waseaka',
    'waseda academy',
  ],
  ['グノーブル', 'グノ', 'gnoble'],
  ['栄光ゼミナール', '栄光ゼミ', '栄ゼミ', 'えいこうゼミ', 'eikoh seminar', 'eiko seminar'],
  ['市進学院', '市進', 'いちしん', 'ichishin'],
  ['浜学園', '濱学園', 'はまがくえん', 'hama gakuen'],
  ['希学園', 'のぞみ学園', 'のぞみがくえん', 'nozomi gakuen'],
  ['馬渕教室', '馬渕', '馬淵', 'まぶち', 'mabuchi'],
  ['能開センター', '能開', 'のうかい', 'nokai', 'noukai'],
  ['英進館', 'えいしんかん', 'eishinkan'],
];
const OTHERS = [
  ['名進研', 'めいしんけん', 'meishinken'],
  ['啓明館', 'けいめいかん', 'keimeikan'],
  ['臨海セミナー', '臨海', 'りんかいセミナー', 'rinkai seminar'],
  ['エルカミノ', 'el camino'],
  ['ジーニアス', 'genius'],
  ['スクールFC', 'school fc'],
  ['Z会', 'ゼット会', 'ぜっとかい', 'z kai'],
  ['ena', 'エナ'],
  ['TOMAS', 'トーマス'],
];

// Too short to recognise inside longer text, but clear when they are all that was typed.
const WHOLE_ONLY = {
  四谷: '四谷大塚',
  yt: '四谷大塚',
  栄光: '栄光ゼミナール',
  浜: '浜学園',
  希: '希学園',
};

const NONE = /^(|(通?塾|特に)?(なし|無し?)|none|no|na)$/;
const BRANCH = /\s\S+(校舎?|教室)\s*$|\([^()]*\)\s*$/;

/** Display names for suggestion chips. */
export const CRAM_SCHOOLS = COMMON.map(([name]) => name);

const wordsOf = (text) => foldText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
const compact = (text) => wordsOf(text).join('').replaceAll('ー', '');

// A Latin spelling must be a word of its own, or "ena" would be found in "Athena".
function patternFor(spelling) {
  const letters = compact(spelling);
  const body = [...letters].join(' ?');
  if (/^[a-z]+$/.test(letters)) return `(?<![a-z])${body}(?![a-z])`;
  return /^[ぁ-ゖ]{1,4}$/.test(letters) ? `(?<![ぁ-ゖ])${body}` : body;
}

let known;

/**
 * A key that is equal for every spelling of one cram school, with or without a branch name.
 * Where several are named, the first counts. Null for a blank or "none".
 */
export function cramSchoolKey(text) {
  const whole = compact(text ?? '');
  if (NONE.test(whole)) return null;
  if (Object.hasOwn(WHOLE_ONLY, whole)) return compact(WHOLE_ONLY[whole]);

  known ??= [...COMMON, ...OTHERS].map((spellings) => ({
    key: compact(spellings[0]),
    pattern: new RegExp(spellings.map(patternFor).join('|')),
  }));
  const spaced = wordsOf(text).join(' ').replaceAll('ー', '');
  const named = known
    .map(({ key, pattern }) => ({ key, at: spaced.search(pattern) }))
    .filter(({ at }) => at >= 0)
    .sort((a, b) => a.at - b.at);
  return named[0]?.key ?? (compact(foldText(text).replace(BRANCH, '')) || whole);
}
