// Model-written and model-labelled messages, all sent on Wednesday 6 January 2027 at 10:00 in Japan.
// An offer is followed by its windows as "day first-last", where the day is one of January's.

export const SENT_AT = Date.parse('2027-01-06T10:00+09:00');

export const OFFERS = {
  'days and dates': [
    ['あさっての20時はどうでしょう', '8 20:00'],
    ['あしたのよる9じはどうですか', '7 21:00'],
    ['1月20日（水）の19時半〜でお願いします', '20 19:30'],
    ['再来週の火曜21時を第一候補とさせてください', '19 21:00'],
    ['14日、木曜の20時はいかがですか', '14 20:00'],
    ['14日、金曜の20時はいかがですか', '8 20:00', '14 20:00'],
    ['How about the 14th, Thursday, at 8pm?', '14 20:00'],
    ['成人の日の10時はいかがですか', '11 10:00'],
    ['1月第3土曜の10時はどうですか', '16 10:00'],
    ['今週か来週の金曜、20時はどうでしょう', '8 20:00', '15 20:00'],
    ['週明けの午前中にお時間いただけますか', '11 09:00-11:30'],
    ['今週末は帰省しているので、来週末の10時はいかがですか', '16 10:00', '17 10:00'],
    ['Tuesday the 12th at 2 p.m. would be perfect.', '12 14:00'],
    ['この後13時からなら空いています', '6 13:00-23:30'],
    ['あす朝9時がいいです', '7 09:00'],
    ['げつようの20時はどうですか', '11 20:00'],
    ['What about the day after tomorrow at noon?', '8 12:00'],
  ],
  'clock times': [
    ['12日の火曜日、夜九時からはいかがでしょう', '12 21:00'],
    ['木曜日の2時はどう？', '7 14:00'],
    ['木曜の25時でも平気です', '8 01:00'],
    ['明日の深夜1時とかでも平気です', '8 01:00'],
    ['土曜（9日）の朝9時台ならお話しできます', '9 09:00-09:30'],
    ["Let's meet at ten thirty tomorrow.", '7 10:30'],
    ['I can talk at 10 tonight', '6 22:00'],
  ],
  'ranges, which leave room for the call': [
    ['12日の10時以降、正午までなら大丈夫です', '12 10:00-11:30'],
    ['来週火曜は21時以降でしたら空いています', '12 21:00-23:30'],
    ['1/19 20:30〜21:00でお願いします', '19 20:30'],
    ['明日の午後2時から4時の間でお願いします', '7 14:00-15:30'],
    ['日曜でしたら夕方5時くらいまで大丈夫です', '10 09:00-16:30'],
    ['明日の夜は22時まで空いています', '7 19:00-21:30'],
    ["I'm free tomorrow between 2 and 4", '7 14:00-15:30'],
    ['9-11pm tonight works', '6 21:00-22:30'],
  ],
  lists: [
    ['木○(20時) 金× 土○(10時)', '7 20:00', '9 10:00'],
    ['Jan 12, 9-10pm works', '12 21:00-21:30'],
    ['空き時間を送ります\n1/12 21時\n1/14 20時', '12 21:00', '14 20:00'],
    ['金曜は9時と16時、土曜は20時が空いています', '8 09:00', '8 16:00', '9 20:00'],
    ['Thursday 8pm or Friday 9pm for me', '7 20:00', '8 21:00'],
    ['12、13、14日の21時なら空いています', '12 21:00', '13 21:00', '14 21:00'],
    ['①1/12(火)21:00\n②1/14(木)21:30\nご都合いかがでしょうか', '12 21:00', '14 21:30'],
    ['1/9(土)\n10:00-11:00\n14:00-15:00\n上記でいかがでしょう', '9 10:00-10:30', '9 14:00-14:30'],
    ['12日 21時 ⭕️\n13日 21時 ❌\n14日 22時 ⭕️', '12 21:00', '14 22:00'],
    ['月× 火○ 金○（いずれも21時）', '8 21:00', '12 21:00'],
    ['○ 1/12 21時\n× 1/13 21時', '12 21:00'],
    ['How about Tuesday or Thursday next week, around 9pm?', '12 21:00', '14 21:00'],
    ['Fri 8pm / Sat 10am - any of these OK?', '8 20:00', '9 10:00'],
  ],
  'a refusal or a correction beside an offer': [
    ['明日は15時まで会議ですが、その後なら空いています', '7 15:00-23:30'],
    ['来週の火曜は難しいのですが、水曜の21時ならどうでしょう', '13 21:00'],
    ['来週は火・木・土日以外なら21時で大丈夫です', '11 21:00', '13 21:00', '15 21:00'],
    ['木曜21時でお願いします。あ、間違えました、金曜21時です', '8 21:00'],
    ['12日〜14日の20時でどうでしょう（13日以外）', '12 20:00', '14 20:00'],
    ['来週の21時は月曜から金曜まで無理ですが、それ以外は大丈夫です', '16 21:00', '17 21:00'],
    ['明日21時と書きましたが、あさって21時の間違いです', '8 21:00'],
    ['金曜の21時なら話せなくもないです', '8 21:00'],
    ['金曜の20時…ではなく21時にしてください', '8 21:00'],
    ['木曜の21時はやめて、金曜の20時にしませんか', '8 20:00'],
    ['(誤)1/12 21時\n(正)1/13 21時', '13 21:00'],
    ['明日21時から22時に変更できますか？', '7 22:00'],
    ['木曜の21時ではなく金曜でお願いします', '8 21:00'],
    ['今週は木曜の21時しか空いていなくて…', '7 21:00'],
    ['金曜の21時は難しいでしょうか？', '8 21:00'],
    ["Friday's no good, sorry. Saturday at 10?", '9 10:00'],
    ['Could we move it from Tuesday to Friday 9pm?', '8 21:00'],
  ],
  'an offer among other dates': [
    ['2月1日が本番なので、その前に1/24(日)の21時はいかがでしょうか', '24 21:00'],
    ['仕事が18時に終わるので、明日の19時からお願いします', '7 19:00'],
    ['My son has a mock exam on Sunday, so Saturday at 2pm would be easier', '9 14:00'],
  ],
  'words that no cue lists, beside an exact time': [
    ['金曜の21時に予定しておきますね', '8 21:00'],
    ['金曜日の午後3時に集まれますか？', '8 15:00'],
    ['あさってなら昼間ずっと家です', '8 10:00-16:30'],
    ['月曜21時がダメなら火曜21時で', '11 21:00', '12 21:00'],
    ['火曜は夫の帰りが早いので、20時から時間を作れます', '12 20:00'],
    ['Saturday at 10am is the only time I have this week', '9 10:00'],
    ['明日の20時はお手すきですか', '7 20:00'],
    ['金曜の午後、お茶でもしませんか', '8 13:00-17:30'],
    ['Do you want to grab a slot on Friday evening?', '8 18:00-22:00'],
    ['Can I drop by tomorrow at 3?', '7 15:00'],
    ["If it's Friday at 3pm, I can make it.", '8 15:00'],
  ],
  'the office register': [
    ['来週の月曜日の午後3時に御社に伺ってもよろしいでしょうか。', '11 15:00'],
    ['では、金曜日の10時に会議室でお会いしましょう。', '8 10:00'],
    ['Would you be able to join us for a meeting on Friday at 10?', '8 10:00'],
  ],
};

export const SILENT = {
  'exams and events': [
    '説明会は土曜の10時からで、予約は不要です',
    '見学は土曜日も可能です',
    '説明会の日程です\n1/16(土) 10:00\n1/23(土) 14:00',
    'The entrance exam is on Feb 1 at 8:30.',
  ],
  'thanks, and other people’s time': [
    '今日はお越しいただきありがとうございました',
    '金曜の夜は本当に助かりました',
    '土曜日は自習室が20時まで空いています',
    '平日の18時以降は校内に残れません',
    'We open at 9 on Saturday.',
    'Can parents visit the school on Saturday mornings?',
    'Could you print these before the 2 pm meeting?',
  ],
  'the past': ['昨日の21時は出られずすみません', 'I was free on Monday but nobody called.'],
  'routines and advice': [
    '平日は21時まで塾です',
    '朝は7時に家を出れば大丈夫です',
    '夜は22時には寝かせるようにしましょう',
    'She does homework from 7 to 9 every night.',
  ],
  refusals: [
    '火曜も水曜も厳しいです',
    '金曜21時の通話は中止にさせてください',
    '1/12 ×\n1/13 ×',
    '金曜は大丈夫だと思っていたのですが、無理になりました',
    "Sorry, Thursday at 9 isn't going to work.",
  ],
  deadlines: ['金曜日までにお願いできますか。', 'Can you finish this by tomorrow morning?'],
  'greetings and numbers': [
    '本日はお時間をいただきありがとうございました。',
    '今日の体調はいかがですか？',
    '偏差値は55〜58くらいです',
    'See you tomorrow!',
  ],
  'days that do not exist': ['2月30日の21時はいかがですか', '13/1の21時はいかがですか'],
};

/** Repeated to a message's length, each leans on one stage of the reader. */
export const ADVERSARIAL_UNITS = [
  '1',
  '1、',
  '1時、',
  '月火水',
  '平日夜○',
  '毎日1時○毎日2時×',
  '祝日なら大丈夫、',
  '1日、2日、3時、4時なら大丈夫',
  '明日は大丈夫、',
  '明日は、',
  '明日\n',
  '(日本時間',
  'あ',
  '、',
  '。',
  ' ',
  'ー',
  'the ',
  'really ',
  'how about ',
  'i can do monday or ',
  'every day at 9 works, ',
];

/** The unit between a mention and an offer, and ahead of both, so that no stage is skipped. */
export function adversarialTexts(unit, length) {
  const filled = (size) => unit.repeat(Math.ceil(size / unit.length)).slice(0, size);
  const framed = (opening, closing) =>
    opening + filled(length - opening.length - closing.length) + closing;
  return [framed('明日', 'なら大丈夫'), framed('', '\n明日21時'), framed('9pm tomorrow\n', '')];
}
