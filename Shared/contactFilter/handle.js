import { CLAUSE_ENDS, readAccountNames } from './accountNames.js';
import { MAIL_PROVIDER } from './domains.js';
import { anyOf, eitherKana, matchesOf, pattern, scanner } from './patterns.js';

const LATIN_SERVICE = anyOf`
  (?<!(?:the|pass|passing|bottom|cut-?off|on|in)-|(?:the|pass|passing|bottom|cut-?off)\s)line l\si\sn\se l1ne
  insta(?:gram)? ig twitter facebook fb messenger tiktok threads bluesky snap(?:chat)? kakao(?:\s?talk)?
  wechat weixin whatsapp telegram signal skype discord viber mixi facetime linkedin sns
  (?<!\d\s?)x(?=\s?(?:[はのでも:(]|id|handle|account|is|@)) (?<=on\s)x note(?=\s?[はので]) meet(?=\s?[はの]|\scode)
`;
/** ライン is an app only as a word of its own: not in 合格ライン, オンライン or ラインナップ. */
const JAPANESE_SERVICE = `(?:
  (?<![ァ-ー格準低望定%\\d])ライン(?![ナアダ]) | ラインアカウント | らいん | 微信 | 緑のアプリ | エックス | アメブロ
  | ${eitherKana(anyOf`いんすた(?!んと)(?:ぐらむ)? ついったー ふぇいすぶっく かかお(?:とーく)? すかいぷ でぃすこーど`)}
  | ${anyOf`メッセンジャー ティックトック スレッズ ウィーチャット ワッツアップ テレグラム シグナル ディスコ ミクシィ`}
)`;
const SERVICE = `(?:(?<![a-z])${LATIN_SERVICE}(?:id)?(?![a-z]) | ${JAPANESE_SERVICE})`;
const ID_WORD = anyOf`
  (?<![a-z])id(?![a-z]) アイディー? あいでぃー? アカウント名? アカ 垢 ユーザー?(?:名|ネーム) 名前 コード
  user\s?name handle account name code
`;
const LEAD_IN = String.raw`[\s、「『"'(【→:]{0,3}`;

const NAMES_SERVICE = pattern`${SERVICE}`;
const INVITES = pattern`${anyOf`
  フォロー 友(?:だち|達)(?:追加|申請|登録) 追加して 検索して 探して (?<![a-z])dm(?![a-z]) アカウント 垢
  \b(?:add|follow|find|message|ping|contact)\sme\b \bmy\s(?:handle|user\s?name)
`}`;
const SEARCH_FOR_IT = pattern`^[\s」』"]{0,2}[でを](?:id)?(?:検索|探し|追加|フォロー|友)`;
const GOES_BY_IT = pattern`^[\s」』"]{0,2}(?:です|という名前|で(?:やって|登録|出て))`;

/** "LINEのIDは…", "Instagram handle: …", "my Kakao name is …" */
const INTRODUCED_AS_ID = pattern`
  ${SERVICE} (?:[^。.!?]{0,12}|[^.!?]{0,12}。) ${ID_WORD} \s?(?:は|が|[:=→]|is\b|ですが|\s) ${LEAD_IN}$`;
/** "インスタは…", "LINE: …", "my insta is …", "find me on Skype as …" */
const INTRODUCED_BY_SERVICE = pattern`
  (?:${SERVICE}\s?(?:は|なら|[:=→⇒👉]{1,2}) | my\s${SERVICE}(?:\sis|'s) | me\son\s${SERVICE}(?:\s(?:as|at|under)|,)
    | on\s${SERVICE},?\s(?:as|i'm|i\sam|it's)
  ) ${LEAD_IN}$`;
/** "IDは…" on its own, where "ログインIDは…" or "student ID: …" is some other system's. */
const INTRODUCED_BY_BARE_ID = pattern`
  (?:^|[^a-z\sァ-ー一-鿿の]\s?|[^a-z]\s|私の|\bmy\s) (?:id|アイディー?|ユーザー?名|アカウント名?) \s?(?:は|[:=→]|is\b|\s) ${LEAD_IN}$`;

function isAtName({ name, coined, before, after }) {
  if (NAMES_SERVICE.test(before) || INVITES.test(before) || INVITES.test(after)) return true;
  // With no other sign, "@Shibuya", "@Room101" and "@school" say where.
  return name.includes('_') || (/^[a-z\d]/.test(name) && (coined || /^[a-z.]{10,40}$/.test(name)));
}

const IS_PROVIDER = pattern`^${MAIL_PROVIDER}`;

function isHandle(word) {
  const { name, coined, before, after } = word;
  if (!word.hasLetters) return /^[1-9]\d{5,11}$/.test(name) && INTRODUCED_AS_ID.test(before);
  if (IS_PROVIDER.test(name)) return false;
  if (word.hasAtSign && isAtName(word)) return true;
  if (coined) {
    return (
      [before, after].some((near) => NAMES_SERVICE.test(near)) ||
      INVITES.test(before) ||
      SEARCH_FOR_IT.test(after) ||
      INTRODUCED_BY_BARE_ID.test(before)
    );
  }
  if (!CLAUSE_ENDS.test(after)) return false;
  if (INTRODUCED_AS_ID.test(before)) return true;
  // Capitals alone are a brand or an acronym: "インスタはSAPIXの話ばかり".
  if (!/^[a-z]|[a-z][A-Z.-]|\d{2}/.test(name)) return false;
  return (
    INTRODUCED_BY_SERVICE.test(before) ||
    (/^[a-z]/.test(name) && INTRODUCED_BY_BARE_ID.test(before)) ||
    (NAMES_SERVICE.test(before) && (SEARCH_FOR_IT.test(after) || GOES_BY_IT.test(after)))
  );
}

/** A display name in Japanese: LINEの名前は「はなこママ」, Facebookは「山田花子」という名前で. */
const QUOTED_NAME = scanner`
  ${SERVICE} [^。「]{0,8}
  (?:${ID_WORD}[はが:]\s?(「[^」]{1,20}」) | (「[^」]{1,20}」)(?=という名前で|で(?:やって|登録して)|で検索して(?:くださ|もらえ|ね)))`;

/** "ZoomのIDは 123 4567 8901" opens a call outside the app as surely as a link does. */
const MEETING_ID = scanner`
  (?:zoom|ズーム|teams|webex|(?:ミーティング|meeting)\s?id) [^\d。]{0,16}
  (\d{3}[\s-]\d{3,4}[\s-]\d{3,4} | \d{9,11}) (?!\d)`;

/** The last captured group of each match, which is where these patterns end. */
const findCaptured = (regex, text) =>
  matchesOf(regex, text).map(({ match, end }) => ({
    start: end - (match[2] ?? match[1]).length,
    end,
  }));

export function findHandles(text) {
  return [
    ...readAccountNames(text).filter(isHandle),
    ...(text.includes('「') ? findCaptured(QUOTED_NAME, text) : []),
    ...findCaptured(MEETING_ID, text),
  ];
}
