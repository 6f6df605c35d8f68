import { readAccountNames, standsAlone } from './accountNames.js';
import { MAIL_PROVIDER } from './domains.js';
import {
  ASKS_TO_SEARCH,
  CLAIMED_AFTERWARDS,
  GOES_BY_IT,
  ID_WORD,
  INTRODUCED_AS_ID,
  INTRODUCED_BY_BARE_ID,
  INTRODUCED_BY_SERVICE,
  INVITATION,
  INVITES,
  NAMES_SERVICE,
  POINTED_AT,
  SEARCH_FOR_IT,
  SEARCH_WORD,
  SELF_BEFORE,
  SERVICE_AFTER,
  SERVICE_JUST_BEFORE,
} from './handlePhrases.js';
import { anyOf, matchesOf, pattern, scanner } from './patterns.js';
import { SERVICE } from './services.js';

const IS_PROVIDER = pattern`^${MAIL_PROVIDER}`;

const isNear = (regex, { before, after }) => regex.test(before) || regex.test(after);

/** With no other sign, "@Shibuya", "@Room101" and "@school" say where. */
function isAtName(word) {
  const { name, coined, before, after } = word;
  if (name.includes('_') || isNear(NAMES_SERVICE, word) || isNear(INVITES, word)) return true;
  if (!/^[a-z\d]/.test(name)) return false;
  const ownWord = /(?:^|[\sは、。:→])$/.test(before) && /^\s?(?:です|まで|$)/.test(after);
  return coined || (ownWord && (name.length >= 10 || name.includes('.')));
}

/** A name such as "hanako_0412" needs only a hint nearby. */
const isCoinedHandle = (word) =>
  isNear(NAMES_SERVICE, word) ||
  INVITES.test(word.before) ||
  SEARCH_FOR_IT.test(word.after) ||
  INTRODUCED_BY_BARE_ID.test(word.before);

/** In Japanese, a long lower-case word that ends a clause about an app is seldom anything else. */
const isSetInJapanese = ({ name, before, after }) =>
  /^[a-z][a-z.-]{5,30}$/.test(name) &&
  /[ぁ-ー一-鿿][^a-z]{0,4}$/i.test(before) &&
  /^[\s」』]{0,2}(?:$|です|で[すお検探や登出見ど]|と[入検い打]|になり|[。!♪←(~])/.test(after) &&
  NAMES_SERVICE.test(before);

/** A name such as "hanakomama" could be any word, so the sentence has to present it as an account. */
function isPlainHandle(word) {
  const { name, before, after } = word;
  const lowerCase = /^[a-z]/.test(name);
  if (CLAIMED_AFTERWARDS.test(after)) return lowerCase || /^\s?[が←]/.test(after);
  const saysWhere =
    SERVICE_AFTER.test(after) || (/^ there\b/.test(after) && NAMES_SERVICE.test(before));
  if (lowerCase && saysWhere && SELF_BEFORE.test(before)) return true;
  if (isSetInJapanese(word)) return true;
  if (!standsAlone(after)) return false;
  // "The school's account is official" describes an account, and names none.
  const describes = /\bis\s$/.test(before) && !/\b(?:my|id)\b/i.test(before);
  if (INTRODUCED_AS_ID.test(before)) return !describes;
  // Capitals alone are a brand or an acronym: "インスタはSAPIXばかり".
  if (!/[a-z]|\d{2}/.test(name)) return false;
  if (NAMES_SERVICE.test(before) && ASKS_TO_SEARCH.test(after)) return true;
  if (!lowerCase && !/[a-z][A-Z.-]|\d{2}/.test(name)) return false;
  return (
    INTRODUCED_BY_SERVICE.test(before) ||
    (lowerCase && INTRODUCED_BY_BARE_ID.test(before)) ||
    (lowerCase && name.length >= 6 && POINTED_AT.test(before) && /^[.!]?$/.test(after)) ||
    (name.length >= 8 && after === '' && SERVICE_JUST_BEFORE.test(before)) ||
    (NAMES_SERVICE.test(before) && GOES_BY_IT.test(after))
  );
}

function isHandle(word) {
  if (!word.hasLetters) return /^\d{6,12}$/.test(word.name) && INTRODUCED_AS_ID.test(word.before);
  if (IS_PROVIDER.test(word.name)) return false;
  if (word.hasAtSign && isAtName(word)) return true;
  return word.coined ? isCoinedHandle(word) : isPlainHandle(word);
}

/** A display name in Japanese: LINEの名前は「はなこママ」, Facebookは「山田花子」という名前で. */
const JAPANESE_NAME = scanner`
  ${SERVICE} (?:(?!グループ)[^。「]){0,8}
  (?:${ID_WORD}[はが:]\s?(「[^」]{1,20}」 | [ぁ-ー]{2,12}\d{3,8})
    | (「(?:(?!受験|学校|中学)[^」]){1,20}」)
      (?=という名前で | で(?:やって|登録して) | で検索して(?:くださ|もらえ|ね)))`;

/** "LINE IDは h a n a k o" */
const SPACED_NAME = scanner`${SERVICE} [^。.!?]{0,8}? (?<!\w) ((?:[a-z]\s){4}(?:\w\s){0,26}\w) (?!\w)`;

const MEETING_APP = anyOf`zoom ズーム teams webex (?:ミーティング|meeting)\s?id`;
/** "ZoomのIDは 123 4567 8901" opens a call outside the app as surely as a link does. */
const MEETING_ID = scanner`
  ${MEETING_APP} [^\d。]{0,16}
  (\d{3}[\s-]\d{3,4}[\s-]\d{3,4} | \d{9,11}) (?!\d)`;

/** The last captured group of each match, which is where these patterns end. */
const findCaptured = (regex, text) =>
  matchesOf(regex, text).map(({ match, end }) => ({
    start: end - (match[2] ?? match[1]).length,
    end,
  }));

/** Every rule above needs one of these, and most messages have none. */
const HINT = pattern`@ | ${SERVICE} | ${ID_WORD} | ${INVITATION} | ${SEARCH_WORD} | ${MEETING_APP}`;

export function findHandles(text) {
  if (!/[a-z\d「]/i.test(text) || !HINT.test(text)) return [];
  return [
    ...readAccountNames(text).filter(isHandle),
    ...findCaptured(JAPANESE_NAME, text),
    ...findCaptured(SPACED_NAME, text),
    ...findCaptured(MEETING_ID, text),
  ];
}
