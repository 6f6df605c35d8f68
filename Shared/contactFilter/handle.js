import { readAccountNames, standsAlone } from './accountNames.js';
import { MAIL_PROVIDER } from './domains.js';
import {
  ADDRESSES_PERSON,
  ASKS_TO_SEARCH,
  CLAIMED_AFTERWARDS,
  ENDS_JAPANESE_CLAUSE,
  GOES_BY_IT,
  HAS_OTHER_SUBJECT,
  ID_WORD,
  INTRODUCED_AS_ID,
  INTRODUCED_BY_BARE_ID,
  INTRODUCED_BY_SERVICE,
  INVITATION,
  INVITES,
  NAMES_A_TOOL,
  NAMES_SERVICE,
  POINTED_AT,
  SEARCH_FOR_IT,
  SEARCH_WORD,
  SELF_BEFORE,
  SERVICE_AFTER,
} from './handlePhrases.js';
import { anyOf, matchesOf, pattern, scanner } from './patterns.js';
import { SERVICE } from './services.js';

const IS_PROVIDER = pattern`^${MAIL_PROVIDER}`;

const isNear = (regex, { before, after }) => regex.test(before) || regex.test(after);

const isJapanese = (word) => isNear(/[ぁ-ー]/, word);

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

const isLowerCase = ({ name }) => /^[a-z]/.test(name);

/** "hanakomama", "HanaMama" or "HANA77", but not a brand or an acronym: "インスタはSAPIXばかり". */
const isTypedAsName = ({ name }) => /^[a-z]|[a-z][A-Z.-]|\d{2}/.test(name);

/** "hanakomama ←LINE", "HANAKOが私のLINEです" */
const isClaimed = (word) =>
  CLAIMED_AFTERWARDS.test(word.after) && (isLowerCase(word) || /^\s?[が←]/.test(word.after));

/** "I'm hanakomama on Instagram", "I use Skype, search for hanakomama there" */
function isSelfOnService(word) {
  const { before, after } = word;
  const saysWhere =
    SERVICE_AFTER.test(after) || (/^ there\b/.test(after) && NAMES_SERVICE.test(before));
  return saysWhere && isLowerCase(word) && SELF_BEFORE.test(before);
}

/** In Japanese, a long lower-case word that ends a clause about an app is seldom anything else. */
const isSetInJapanese = ({ name, before, after }) =>
  /^[a-z][a-z.-]{5,30}$/.test(name) &&
  /[ぁ-ー一-鿿][^a-z]{0,4}$/i.test(before) &&
  ENDS_JAPANESE_CLAUSE.test(after) &&
  NAMES_SERVICE.test(before) &&
  !HAS_OTHER_SUBJECT.test(before);

/** "LINEのIDはHanako". "The school's account is official" describes an account, and names none. */
function isGivenAsId(word) {
  const { before, after } = word;
  if (!standsAlone(after)) return false;
  if (INTRODUCED_AS_ID.test(before))
    return !/\bis\s$/.test(before) || /\b(?:my|id)\b/i.test(before);
  return isLowerCase(word) && INTRODUCED_BY_BARE_ID.test(before) && !NAMES_A_TOOL.test(after);
}

/** "インスタはhanakomama", "LINEでHanakoを検索して" */
function isGivenWithService(word) {
  const { name, before, after } = word;
  if (!standsAlone(after) || !NAMES_SERVICE.test(before)) return false;
  if (/[a-z]|\d{2}/.test(name) && ASKS_TO_SEARCH.test(after)) return true;
  if (!isTypedAsName(word)) return false;
  return (
    INTRODUCED_BY_SERVICE.test(before) ||
    (GOES_BY_IT.test(after) && !HAS_OTHER_SUBJECT.test(before))
  );
}

/** "LINE hanakomama", "I'm on WeChat too: hanakomama", with nothing more said. */
const endsMessageAfterService = (word) =>
  word.name.length >= 6 &&
  isTypedAsName(word) &&
  /^[.!]?$/.test(word.after) &&
  POINTED_AT.test(word.before);

/** A name such as "hanakomama" could be any word, so the sentence has to present it as an account. */
const PRESENTS_AS_ACCOUNT = [
  isClaimed,
  isSelfOnService,
  isSetInJapanese,
  isGivenAsId,
  isGivenWithService,
  endsMessageAfterService,
];

function isHandle(word) {
  if (!word.hasLetters) return /^\d{6,12}$/.test(word.name) && INTRODUCED_AS_ID.test(word.before);
  if (IS_PROVIDER.test(word.name)) return false;
  if (word.hasAtSign && isAtName(word)) return true;
  if (ADDRESSES_PERSON.test(word.after)) return false;
  if (word.dotted && isJapanese(word) && isCoinedHandle(word)) return true;
  return word.coined ? isCoinedHandle(word) : PRESENTS_AS_ACCOUNT.some((rule) => rule(word));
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
