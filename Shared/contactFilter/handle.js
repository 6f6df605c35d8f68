import { readAccountNames, standsAlone } from './accountNames.js';
import { MAIL_PROVIDER } from './domains.js';
import { anyOf, matchesOf, pattern, scanner } from './patterns.js';
import { SERVICE } from './services.js';

const ID_WORD = anyOf`
  (?<![a-z])id(?![a-z]) アイディー? あいでぃー? アカウント名? アカ 垢 ユーザー?(?:名|ネーム) 名前 コード
  user\s?name handle account name code
`;
const LEAD_IN = String.raw`[\s、「『"'(【→:]{0,3}`;

const NAMES_SERVICE = pattern`${SERVICE}`;
const INVITATION = anyOf`
  フォロー 友(?:だち|達)(?:追加|申請|登録) 追加して 検索して 探して (?<![a-z])dm(?![a-z]) アカウント 垢
  \bfollow\s(?:$|\w{1,30}_) \b(?:add|follow|find|message|ping|contact)\sme\b \bmy\s(?:handle|user\s?name)
`;
const INVITES = pattern`${INVITATION}`;
const SEARCH_WORD = anyOf`検索 探し 追加 フォロー 友 見つか`;
const SEARCH_FOR_IT = pattern`^[\s」』"]{0,2}[でを](?:id)?${SEARCH_WORD}`;
const ASKS_TO_SEARCH = pattern`^[\s」』"]{0,2}[でをと](?:id)?(?:検索|探|追加|フォロー)(?:して|を?お願い|すれば)`;
const GOES_BY_IT = pattern`^[\s」』"]{0,2}(?:です|という名前|で(?:やって|登録|出て))`;

/** "LINEのIDは…", "Instagram handle: …", "my Kakao name is …" */
const INTRODUCED_AS_ID = pattern`
  ${SERVICE} (?:[^。.!?]{0,12}|[^.!?]{0,12}。) ${ID_WORD} \s?(?:は|が|[:=→]|is\b|'s|ですが|[\s、「"]) ${LEAD_IN}$`;
/** "インスタは…", "LINE: …", "my insta is …", "find me on Skype as …" */
const INTRODUCED_BY_SERVICE = pattern`
  (?:${SERVICE}\s?(?:は|なら|[:=→⇒👉]{1,2}) | my\s${SERVICE}(?:\sis|'s) | me\son\s${SERVICE}(?:\s(?:as|at|under)|,)
    | ${SERVICE}\sme(?:\sat|:)
    | on\s${SERVICE},?\s(?:as|i'm|i\sam|it's)
  ) ${LEAD_IN}$`;
/** "IDは…" on its own, where "ログインIDは…" or "student ID: …" is some other system's. */
const INTRODUCED_BY_BARE_ID = pattern`
  (?:^|[^a-z\sァ-ー一-鿿の]\s?|[^a-z]\s|私の|\bmy\s) (?:id|アイディー?|ユーザー?名|アカウント名?) \s?(?:は|[:=→]|is\b|\s) ${LEAD_IN}$`;

/** "…がLINEのIDです", "… ←LINE", "… is my Skype name" */
const CLAIMED_AFTERWARDS = pattern`
  ^[\s」』"]{0,2} (?:←\s?${SERVICE} | が(?:私の)?${SERVICE}(?:の?\s?${ID_WORD}|です) | is\smy\s${SERVICE})`;
/** "I'm … on Instagram", "search for … on LINE" */
const SELF_BEFORE = pattern`\b(?:i'm|i\sam|it's|search(?:\sfor)?|look\s(?:up|for)|add)\s"?$`;
const SERVICE_AFTER = pattern`^"?\son\s${SERVICE}`;
/** "LINE hanakomama", with nothing more said. */
const SERVICE_JUST_BEFORE = pattern`(?:^|[^a-z\s]\s?)${SERVICE}\s$`;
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

/** A name such as "hanakomama" could be any word, so the sentence has to present it as an account. */
function isPlainHandle({ name, before, after }) {
  const lowerCase = /^[a-z]/.test(name);
  if (CLAIMED_AFTERWARDS.test(after)) return lowerCase || /^\s?[が←]/.test(after);
  const saysWhere =
    SERVICE_AFTER.test(after) || (/^ there\b/.test(after) && NAMES_SERVICE.test(before));
  if (lowerCase && saysWhere && SELF_BEFORE.test(before)) return true;
  if (!standsAlone(after)) return false;
  if (INTRODUCED_AS_ID.test(before))
    return !/\bis\s$/.test(before) || /\bmy\b|\bid\b/i.test(before);
  // Capitals alone are a brand or an acronym: "インスタはSAPIXばかり".
  if (!/[a-z]|\d{2}/.test(name)) return false;
  if (NAMES_SERVICE.test(before) && ASKS_TO_SEARCH.test(after)) return true;
  if (!lowerCase && !/[a-z][A-Z.-]|\d{2}/.test(name)) return false;
  return (
    INTRODUCED_BY_SERVICE.test(before) ||
    (lowerCase && INTRODUCED_BY_BARE_ID.test(before)) ||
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
    ...findCaptured(MEETING_ID, text),
  ];
}
