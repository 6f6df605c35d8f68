import {
  COMMON_ENDING,
  FILE_EXTENSION,
  LABEL,
  MAIL_PROVIDER,
  PLAIN_ENDING,
  SPELLED_DOT,
  STRAY_DOT,
} from './domains.js';
import { anyOf, matchesOf, pattern, scanner, textAfter, textBefore } from './patterns.js';

/** The rest of an address, without the punctuation that closes the sentence around it. */
const REST = String.raw`(?:[!-~]{0,500}[\w/=#-])?`;

/** Endings that seldom begin a sentence or finish a file name. */
const SITE_ENDING = anyOf`
  com net org jp info biz edu gov io co dev app xyz blog site online tokyo osaka shop club tv cc ly
  gl gle gg ee fm uk cn kr tw hk sg au ca de fr eu nz ru asia mobi tech website
`;
/** Endings that are words too, which count only with a path: "youtu.be/x", but not "ok.be safe". */
const WORD_ENDING = anyOf`
  [a-z]{2} link page school work life live space store email world today news cloud academy
  education social chat video bio pro one top fun run ink art family group studio wiki new
`;

const WITH_SCHEME = scanner`
  (?:(?<![a-z])[a-z]{0,10}:\s?/\s?/ | (?<![a-z])h?[t*x]{2}ps?\s?[:;]?\s?/{1,2}) \s?
  (?:[a-z\d]${REST} | [^\s!-~、。]{1,20}\.[a-z]{2}${REST})
  | (?<![a-z\d])www\.[a-z\d-]{2,63}\.[a-z]${REST}
  | (?<![\d.])(?:\d{1,3}\.){3}\d{1,3}(?::\d{4,5}|/[a-z])${REST}`;

const BARE = scanner`
  (?<![a-z\d]) ((?:${LABEL}\.){1,6}) (?:(${SITE_ENDING})|(${WORD_ENDING})) (?![a-z\d'])
  (\s?/\s?[\w@~+#?-]${REST})?`;

const JAPANESE_NAME = '[ァ-ー一-鿿]{2,20}';
const DISGUISED_ENDING = scanner`
  (?:${SPELLED_DOT}${COMMON_ENDING} | ${STRAY_DOT}${PLAIN_ENDING} | \s\.\s?(?:net|info)\b
    | \s(?:co|ne|or|ac|ed)\sjp\b | \s(?:com|org|net|jp)(?=\s?/[a-z]|\sslash)){1,3}
  (?:/${REST})?`;
const NAME_BEFORE = pattern`(?:(?:${LABEL}(?:\.|${SPELLED_DOT})){0,3}${LABEL} | ${JAPANESE_NAME})$`;

/** Technologies and degrees that are spelled like a domain. */
const NOT_A_SITE = pattern`^(?:asp\.net|vb\.net|[bm]\.(?:com|tech)|[\d.]{1,20}\.(?!com|net|jp)[a-z]{2,9})$`;
/** "docomo.ne.jp だと届かない" names a provider, and reaches nobody. */
const PROVIDER_ONLY = pattern`^${MAIL_PROVIDER}(?:\.[a-z]{2,3}){1,2}$`;
const FILE_NAME_GOES_ON = pattern`^\.${FILE_EXTENSION}\b`;
const IS_FILE_EXTENSION = pattern`^${FILE_EXTENSION}$`;
const ARTICLE = pattern`^(?:the|a|an|in|of|old|early|and|or)$`;
const DOT_COM_ERA = pattern`^[\s・-]?${anyOf`バブル 企業 時代 bubble boom era crash compan`}`;

/** In "hard.To be honest" a capital shows where a space was left out. */
const beginsSentence = (ending) => /^[A-Z][a-z]/.test(ending) && !/^(?:Com|Jp|Org)$/.test(ending);

function isBareLink({ match: [whole, name, siteEnding, wordEnding, path], end }, text) {
  if (NOT_A_SITE.test(whole) || PROVIDER_ONLY.test(whole)) return false;
  if (FILE_NAME_GOES_ON.test(textAfter(text, end))) return false;
  if (siteEnding) return Boolean(path) || !beginsSentence(siteEnding);
  if (beginsSentence(wordEnding) || IS_FILE_EXTENSION.test(wordEnding)) return false;
  if (path) return !/^(?:[ap]\.m|no|vs)\.$/i.test(name);
  // With no path, only a name that no sentence would end in: "juken-mama.me", "mama2027.work".
  return /[a-z]{4}(?:-[a-z]{4}|\d)/.test(name) && !/^ [a-z]/i.test(textAfter(text, end));
}

/** "example dot com", "example[.]org", "エグザンプルドットコム", "受験ママ.com" */
function findDisguised(text) {
  return matchesOf(DISGUISED_ENDING, text).flatMap(({ match: [ending], start, end }) => {
    const name = NAME_BEFORE.exec(textBefore(text, start))?.[0];
    if (!name || ARTICLE.test(name) || DOT_COM_ERA.test(textAfter(text, end))) return [];
    const isLatin = /[a-z\d]$/i.test(name);
    // A plain dot after a Latin name is `isBareLink`'s to judge.
    if (isLatin && /^\.[a-z]{2}/i.test(ending) && /^[\w./-]{1,600}$/.test(ending)) return [];
    // "Tokyo, JP", "転勤。JP…" and "部活・コムギ" only have punctuation before a word.
    if (
      /^[.,。、・] ?[A-Zァ-ー]/.test(ending) ||
      (!isLatin && /^(?:[^.ドど([]?[,。、・]|点|[てテ])/.test(ending))
    )
      return [];
    return [{ start: start - name.length, end }];
  });
}

export function findLinks(text) {
  if (!/[a-z]|ドット|どっと|\d\.\d/i.test(text)) return [];
  return [
    ...matchesOf(WITH_SCHEME, text),
    ...matchesOf(BARE, text).filter((found) => isBareLink(found, text)),
    ...findDisguised(text),
  ];
}
