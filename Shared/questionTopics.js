import { CRAM_SCHOOLS } from './cramSchools.js';
import { foldText } from './foldText.js';
import { TOPICS } from './topics.js';

// Cues are regular expressions over folded text, so katakana here also matches hiragana.
// Japanese cues are separated by spaces; English cues by commas, and match whole words only.
const CUES = {
  cram_school: {
    ja: `(?<!義|土佐|朝日)塾 (?<![んぎ]|げん)じゅく(?!す|れん) ${CRAM_SCHOOLS.join(' ')} サピ 早稲アカ 馬渕
      家庭教師 個別指導 予備校 [夏冬春]期講習 志望校別 組分け 模試 過去問 受験勉強`,
    en: `cram\\w*, juku, prep school, test prep, exam prep\\w*, prepared? for the (entrance )?(exam|test),
      (private|home) tutor\\w*, a tutor, mock (exam|test)s?, past (paper|exam)s, nichinoken,
      yotsuya otsuka, waseda academy`,
  },
  backup_schools: {
    ja: `併願 へいがん (滑|すべ)り[止ど]め (押さ|抑|おさ)え(校|の学校|は|に) 安全校 第[2-5二三四五]志望
      前受け お試し(受験|校) 午後(入試|受験) [1一]月(校|入試|受験) 何校 受験(校|日程|スケジュール|プラン|パターン)
      (入試|受験|試験)(期間|当日|本番)?の?(日程|スケジュール) どこ(を|の学校を)受[け験] (他|ほか)(に|の学校|校)は?.{0,8}(受け|受験|出願)`,
    en: `back[ -]?ups?, safet(y schools?|ies), fall[ -]?back, (second|third)[ -]choices?, plan b,
      other schools .{0,30}(appl(y|ied)|sit|sat|take|took|try), (appl(y|ied|ying)|sit|sat) .{0,20}(other schools|elsewhere),
      (how many|which|what) schools, where else, plan\\w* .{0,10}exam days?,
      exam([ -]day)? schedule`,
  },
  interview: {
    ja: '面接 めんせつ 口頭試問 志望(動機|理由) (入試|受験|試験).{0,6}面談 インタビュー',
    en: 'interview\\w*, oral (exam|test)s?',
  },
  student_culture: {
    ja: `校風 こうふう (?<!先生方の|先生の|部活の|面接の|塾の)(雰囲気|ふんいき) 校則 いじめ 虐め (友達|友だち|友人|ともだち)(.{0,6}(でき|出来|作)|関係|付き合|づ[きく]) 人間関係
      (どんな|どういう|どのような)(タイプの|感じの)?(子|お子|生徒|家庭|ご家庭) (子|生徒|お子さん|家庭)が多 (生徒|お子|在校生)(さん)?(たち)?は(どんな|どういう|どのような) (おとな|大人)しい 内気
      生徒(の様子|層|同士|たち)
      [馴な][染じ][めむみん] 文化祭 学園祭 体育祭 運動会 行事 学校生活 カースト 保護者(同士|の付き合い) ママ友`,
    en: `culture, (?<!interview )atmosphere, vibes?, bull(y|ies|ied|ying), (make|made|making) friends, friendships?, classmates?, cliques?,
      (kinds?|types?|sorts?) of (students?|kids?|child(ren)?|girls?|boys?|famil(y|ies)),
      (students|kids|girls|boys|families|parents) like(?! to| the), fit in, get along, school (rules|life|spirit|events?), festivals?`,
  },
  teachers: {
    ja: `(?<!塾の|塾|じゅくの)(先生|せんせい|講師) (?<!家庭)教師 教員 担任 校長 教え方`,
    en: '(?<!cram school |juku )teachers?, teaching, faculty, staff, principal, homeroom, instructors?',
  },
  study_pace: {
    ja: `進度 進み(方|具合|は|が) (?<!ス|マイ)ペース 先取り 宿題 しゅくだい 課題(の量|[はがも]?(多|どの|どれ|大変)) 小テスト 定期(テスト|試験|考査)
      カリキュラム 予習 (?<!受験)勉強(量|時間|の量|[はが]大変) 学習(量|時間) 家庭学習
      (授業|じゅぎょう|勉強).{0,8}([速早]|はや[いく]|スピード|難し|進[んむ]|レベル|[つ付]いて[い行])`,
    en: `paced?, homework, workload, academically, curriculum, quiz(zes)?, rigou?r(ous)?, how (fast|quickly) .{0,20}(class|lesson|go|move|cover)\\w*,
      (class(es)?|lessons?|academics|schoolwork) .{0,15}(fast|quick(ly)?|hard|difficult|demanding|intense),
      (hard|difficult|demanding) (are|is) the (class(es)?|lessons?), hours .{0,20}stud(y|ying)`,
  },
  support: {
    ja: `サポート フォロー 補習 補講 ほしゅう 追試 面倒[見み] めんどうみ 支援(?!金) [つ付]いて[い行](け|く|か) 落ちこぼれ 深海魚
      ギリギリ.{0,6}(合格|入|受か) [繰く]り?[上あ]げ?合格 補欠(合格|で入) 成績.{0,4}(下位|不振|悪|下が|低|落ち) 赤点 つまず 躓
      不登校 カウンセ 進路指導 手厚`,
    en: `(?<!financial )support\\w*, remedial, (get|gets|receive) help, weaker, (extra|academic) (help|lessons?|class(es)?), (keep|catch)(s|es|ing)? up,
      (fall(s|ing|en)?|fell|left) behind, struggl\\w+, (barely|only just|narrowly) (pass|got|get|made|make)\\w*,
      scraped? (in|through), wait[ -]?list\\w*, counsell?\\w+`,
  },
  clubs: {
    ja: `(?<![全一内外学等])部活 ぶかつ クラブ 同好会 サークル 課外活動 (?<![導輸])[入兼退]部 朝練 部員 部費 顧問
      (運動|文化|野球|サッカー|テニス|バスケ|バレー|ボール|吹奏楽|ダンス|陸上|水泳|卓球|[剣柔弓茶書]道|美術|[科化]学|生物|演劇|合唱|将棋|軽音|ラグビー)部`,
    en: `clubs?, extra[ -]?curriculars?, after[ -]school activit(y|ies), sports(?! festival| day), bukatsu, orchestra, band,
      (baseball|soccer|football|tennis|basketball|swim(ming)?) team`,
  },
  costs: {
    ja: `費用 ひよう(?!に) [学出経会部食]費 がくひ (教材|施設|交通|旅行|研修|合宿|設備|教育)費 授業料 入学金 月謝 寄[付附] 積み?立 お金 おかね 金額 金銭 料金 値段
      (制服|教材|塾|定期|旅行|端末)代 いくら(?!い|でも|なんでも|[頑勉]) 年間.{0,8}かか 何万 万円 奨学金 支援金 特待 無償化 (?<![起お])コスト`,
    en: `cost(s|ly)?, fees?, tuition, expens(es?|ive), pric(es?|ey), donat\\w+, afford\\w*, scholarships?, financial\\w*,
      money, how much .{0,15}spend (a|per|each) (year|month), yen, budget, (pay|paid|paying)(?! attention| off), how much (is|are|was|were) (it|the (uniform|trip)s?)`,
  },
};

// A question is a sentence or two; the rest of a longer text is not read.
const READ_LENGTH = 2000;

function patternOf({ ja, en }) {
  const japanese = foldText(ja).split(/\s+/).join('|');
  return new RegExp(`${japanese}|\\b(?:${en.split(/,\s+/).join('|')})\\b`);
}

let patterns;

/** The topics that a typed question is about, in the order of TOPICS. */
export function topicsInQuestion(text) {
  patterns ??= new Map(TOPICS.map((topic) => [topic, patternOf(CUES[topic])]));
  const question = foldText(text.slice(0, READ_LENGTH)).replace(/\s+/g, ' ');
  return TOPICS.filter((topic) => patterns.get(topic).test(question));
}
