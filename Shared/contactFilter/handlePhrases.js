import { anyOf, pattern } from './patterns.js';
import { SERVICE } from './services.js';

/* The words that present a name as an account. Each is read just before or just after the name. */

export const ID_WORD = anyOf`
  (?<![a-z])id(?![a-z]) アイディー? あいでぃー? アカウント名? アカ 垢 ユーザー?(?:名|ネーム) 名前 コード
  user\s?name handle account name code
`;
const LEAD_IN = String.raw`[\s、「『"'(【→:]{0,3}`;

export const NAMES_SERVICE = pattern`${SERVICE}`;
export const INVITATION = anyOf`
  フォロー 友(?:だち|達)(?:追加|申請|登録) 追加して 検索して 探して (?<![a-z])dm(?![a-z]) アカウント 垢
  \bfollow\s(?:$|\w{1,30}_) \b(?:add|follow|find|message|ping|contact)\sme\b \bmy\s(?:handle|user\s?name)
`;
export const INVITES = pattern`${INVITATION}`;
export const SEARCH_WORD = anyOf`検索 探し 追加 フォロー 友 見つか`;
export const SEARCH_FOR_IT = pattern`^[\s」』"]{0,2}[でを](?:id)?${SEARCH_WORD}`;
export const ASKS_TO_SEARCH = pattern`^[\s」』"]{0,2}[でをと](?:id)?(?:(?:検索|探|追加|フォロー)(?:して|を?お願い|すれば)|見つかる)`;
export const GOES_BY_IT = pattern`^[\s」』"]{0,2}(?:です|という名前|で(?:やって|登録|出て))`;

/** "LINEのIDは…", "Instagram handle: …", "my Kakao name is …" */
export const INTRODUCED_AS_ID = pattern`
  ${SERVICE} (?:[^。.!?]{0,12}|[^.!?]{0,12}。) ${ID_WORD} \s?(?:は|が|[:=→]|is\b|'s|ですが|[\s、「"]) ${LEAD_IN}$`;
/** "インスタは…", "LINE: …", "my insta is …", "find me on Skype as …" */
export const INTRODUCED_BY_SERVICE = pattern`
  (?:${SERVICE}\s?(?:は|なら|[:=→⇒👉]{1,2}) | my\s${SERVICE}(?:\sis|'s) | me\son\s${SERVICE}(?:\s(?:as|at|under)|,)
    | ${SERVICE}\sme(?:\sat|:)
    | on\s${SERVICE},?\s(?:as|i'm|i\sam|it's)
  ) ${LEAD_IN}$`;
/** "IDは…" on its own, where "ログインIDは…" or "student ID: …" is some other system's. */
export const INTRODUCED_BY_BARE_ID = pattern`
  (?:^|[^a-z\sァ-ー一-鿿の]\s?|[^a-z]\s|私の|\bmy\s) (?:id|アイディー?|ユーザー?名|アカウント名?) \s?(?:は|[:=→]|is\b|\s) ${LEAD_IN}$`;

/** "IDは…で作ります", "IDは…から届きます": the word says where an ID comes from. */
export const NAMES_A_TOOL = pattern`^\s?(?:から|と共通|と同じ|で(?:作|発行|取得|確認|ログイン|共通))`;

/** "…がLINEのIDです", "… ←LINE", "… is my Skype name" */
export const CLAIMED_AFTERWARDS = pattern`
  ^[\s」』"]{0,2} (?:←\s?${SERVICE} | が(?:私の)?${SERVICE}(?:の?\s?${ID_WORD}|です) | is\smy\s${SERVICE})`;
/** "I'm … on Instagram", "search for … on LINE" */
export const SELF_BEFORE = pattern`\b(?:i'm|i\sam|it's|search(?:\sfor)?|look\s(?:up|for)|add)\s"?$`;
export const SERVICE_AFTER = pattern`^"?\son\s${SERVICE}`;
/** "LINE …", "I'm on WeChat too: …", "Kakao ID - …", "hit me up on Insta, …" */
export const POINTED_AT = pattern`
  (?:(?:^|[^a-z\s]\s?)${SERVICE}\s | ${SERVICE}[^.!?]{0,8}(?:[:→]|\s-) | me\sup\son\s${SERVICE},) \s?$`;

export const ENDS_JAPANESE_CLAUSE = pattern`
  ^[\s」』]{0,2} (?:$ | です | で[すお検探や登出見ど] | と[入検い打] | になり | [。!♪←(~])`;
/** In "欠席連絡は…です" the word answers for that subject, whichever app was named earlier. */
export const HAS_OTHER_SUBJECT = pattern`
  [一-鿿ァ-ー] (?<!${SERVICE}|${ID_WORD}|[私僕俺夫妻方名先]|自分|主人|検索|登録|ワード) は ${LEAD_IN}$`;
/** "mama_2027さん" is somebody's nickname here. */
export const ADDRESSES_PERSON = pattern`^\s?(?:さん|さま|様)`;
