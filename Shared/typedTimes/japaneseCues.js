// What the Japanese around a mention says about it. The predicate follows, so `after` decides.
import { anyOf, everywhere, pattern } from './patterns.js';

const TALK =
  /話|はな[しせ]|相談|打ち?合わ?せ|ミーティング|面談|会議|アポ|コール|mtg|zoom|オンライン/;

/** Nouns and adverbs that leave a sentence about the two people's time, and about nothing else. */
const ARRANGING = everywhere(
  anyOf(
    /電話|通話|会話|[一-鿿ァ-ヶー]*(?:室|オフィス|ロビー|事務所|カフェ)[でに]/,
    TALK,
    /\d+ ?(?:分|時間)(?:間|半)?|時間帯?|何時|日時|日程|都合|予定|予約|スケジュール|枠|候補|希望|第\d|開始|スタート/,
    /私|僕|自分|当方|弊社|御社|貴社|皆|様|方|両方|両日|[のぞ]日|曜日|次回?|今回|今度|件|場合|以降/,
    /終日|中|全然|全く|基本的?|比較的|大体|大抵|多分|一応|一番|一度|少し|少々|程度?|特に|確実|丁度|割と|今の?|例えば|是非|直接|再度|改めて|早速|急|調整|変更|設定|遅[いくめ]|早[いくめ]|短|静か|落ち着|夫婦|笑/,
  ),
);
const isAboutUs = (words) => !/[一-鿿ァ-ヶ]|[a-z]{3}/.test(words.replace(ARRANGING, ''));

const ASKS = /(?:です|でしょう|ます)?か(?![らも])|かな|かしら/;
const HARD = /難し|むずかし|厳し|きびし|きつ|キツ/;
const REFUSAL = anyOf(
  pattern`${HARD}(?!い${ASKS}|いですよね|くな)`,
  pattern`(?:無理|むり|ムリ|ダメ|だめ|駄目|不可|(?<![a-z])ng\b)(?!${ASKS}|なく|のない|せず|しな|なさら|を|で(?:は)?な)`,
  /都合[がは]?(?:悪|わる|(?:つ|付)(?:か[なず]|きません(?!か))|合わ|合いません|(?:よ|良)くな)/,
  pattern`(?:[空あ開]いて(?:い|おり)?|空き[がは]|時間[がは]|でき|出来|話せ|出られ|[取と]れ|[行い]け|伺え|会え|間に合[わい])(?:そうに|そうも)?(?:あり)?(?:ません|な[いく]|ず)(?!${ASKS})`,
  /埋まっ|うまっ|[塞]が|ふさが|詰まっ|立て込|先約|(?:予定|用事|所用|別件)[がも]?(?:あ[りるっ](?!ません|ますか)|入っ(?!て(?:い|おり)?(?:な|ませ)))/,
  /不在|留守|忙し|いそがし|バタバタ|ばたばた|いっぱい|かねます|キャンセル|避け|見送|遠慮|困り|微妙|あいにく|生憎|ちょっと(?:\.|$)/,
);
const BUSY =
  /(?:仕事|会議|出張|外出|旅行|帰省|勤務|出勤|出社|病院|通院|送迎|迎え|付き添い|来客|研修|家事)(?!が?(?:お?休|な[いく]|終わ))/;

/** These say that someone is free to talk, whatever else the clause holds. */
const AVAILABLE = anyOf(
  /(?<!席[がはも]|部屋[がはも]|室[がはも]|道[がはも]|電車[がはも]|腹[がも])(?:[空]いて|あいて|空いと|空き(?:が|です|あり|ます|そう|$)|空け(?:て|られ|ます))(?!.{0,2}た(?!ら))/,
  /都合[がはの]?(?:いい|よ[いくろさ]|良|つ[きくけ]|付[きくけ]|合[いう]|いかが|どう)|好都合/,
  /時間[がをはも]?(?:少し)?(?:あ[りる](?!がと|ました)|ござい|[取と作](?:れ[まるそな]|ります)|つくれ|いただ(?:け|きた)|頂(?:け|きた|戴)|もらえ|くださ|よろし|大丈夫)/,
  /(?:話し?|通話|相談|対応|会い|打ち?合わ?せ|面談|伺い)(?:も|が|は)?(?:でき|出来|可能|しやす|やす)(?!て|た(?!ら)|ました)/,
  /(?:話せ|はなせ|電話に出られ|伺え|会え)(?:ま[すせ]|る|そう|たら|れば|な)/,
  /(?:予定|用事)[がはも]?(?:特に|何も)?(?:な[いくし]|ありません|入って(?:い|おり)?(?:な|ませ))/,
  /(?:かけて|電話)(?:いただ|頂|もらえ|くださ)|手が空|合わせ(?:られ|ます)/,
);

/** These could be said of anything, so they count only in a clause that is about us. */
const AGREEABLE = anyOf(
  /(?:いかが|如何)(?!お過ごし|でした)|どう(?:です|でしょ|かな|かしら|だろ|$)/,
  /(?:大丈夫|だいじょうぶ|平気|ok|オッケー|おっけ|可能|結構で|可$)(?!でした(?!ら)|だった(?!ら)|性)/,
  /問題(?:は|も)?(?:な|あり|ござ)|(?:構|かま)(?:いません|わな)|差し?支え|支障/,
  /(?<!よろしく|宜しく|よろしくー)(?:お願い|おねがい)|希望|助か|ありがたい|有り?難い|幸い|ベスト|理想|フリー|暇で|ヒマ/,
  /(?:で|が|でも|ほうが|方が)(?:いい|良い|よい|よろし|宜し|よけれ|良けれ)|よろしい|よろしかった/,
  /(?:でき|出来|いけ|行け|出られ|[取と]れ)(?:ます|ません|る|そう)|確定|決まり|決定|お選び|選んで/,
  /に(?:しま(?:しょ|せんか|す)|しよ|して|させて|いたしま)|(?:変更|ずら[しさ]|調整|設定|予約|延期)(?!になり|され|しました|した)|としま/,
  pattern`${TALK}.{0,4}?(?:ましょう|ませんか|しよう|たい|させて|いただ[けき]た|[伺聞]かせ|伺え|聞け)`,
  /(?:会い|やり|始め|集まり)(?:ましょう|ませんか|したい|しましょう)|伺っても|伺いたい|お邪魔しても|お越しいただけ|来ていただけ|来られ/,
  pattern`(?:${HARD}い|無理|ダメ|だめ)${ASKS}`,
);
/** These settle a time, but beside a day alone they are only a greeting or a plan. */
const SETTLES =
  /よろしく|宜しく|お待ちして|伺い(?:ます|いたし|し)|お邪魔し|参ります|(?:電話|話し?|かけ)(?:いた)?します|かけます|承知|了解|かしこまり|ということで|会いし|楽しみに/;
const AT_HOME =
  /(?:家|自宅|うち|社内|オフィス|会社)に(?:い|お)(?:ます|ります|る)|在宅|起きて(?:い|おり)?(?:ます|る)|余裕/;
const PLEASED = /嬉し|うれし|いいです|良いです|いつでも|なんとか|何とか/;

const EVENT =
  /試験|入試|受験|模試|テスト|説明会|見学|[文化体育学園]祭|運動会|発表|出願|願書|[締〆]め?切|期限|納[期品]|提出|手続|[入卒][学業]|面接|授業|部活|[登下]校|練習|講習|保護者会|バス|給食|弁当|宿題|営業|発送|配[送達]|到着|出発|開催|受付|申し?込|イベント|塾/;
const PAST_OR_THANKS = /ありがと|有難|お疲れ|おつかれ|お世話|ました$|でした$/;
const OTHER_TIME =
  /別の|他の|ほかの|後日|改めて|あらためて|また|終わ|落ち着いて?[かた]ら|次の|変更|延期|ずら|日程/;
const CORRECTED =
  /^(?:で[はも]|じゃ)な[くい](?!です?か)|^(?:と|って)(?:お伝え|言|書|申)|^の(?:予定|約束|お約束|はず)(?:でした|だった)|^の代わり|^を(?:$|、)|^は間違/;
const MEANT = /^の(?:間違い|誤り|つもりでした)/;
const IF = /^\)?(?:の[ほう方]+)?(?:でも|なら|でしたら|であれば|だったら|ですと|だと|であったら)/;
const CLAUSE = /(?<=ので|ため|ですが|ますが|せんが|けど|けれど|(?:です|ます|だ|る|い)から|[、,])/;
const TOPIC = /([^、,\s]{1,12}?)(?:は|って|については)[、,]? ?(?:毎[年回]|いつも|だいたい|例年)?$/;
const LISTED =
  /^[\s、,)\]」】:・/]*(?:の?(?:終日|いつでも)|\(?\d+分間?\)?|です|ですね|になります|となります|か|と|や|または|もしくは|あるいは|それか|あと|など|とか|\(第\d希望\)|第\d(?:希望|候補)|[\s、,):・/])*$/;

function judgeClause(clause, { isIf, hasClock, isVague }) {
  if (REFUSAL.test(clause)) return 'refusal';
  const leadsUpTo = (cue) => {
    const match = cue.exec(clause);
    return match && clause.slice(0, match.index);
  };
  const holds = (cue, accepts) => leadsUpTo(cue) !== null && accepts(leadsUpTo(cue));
  const isOurs = (lead) => isAboutUs(lead) || (isIf && !isVague && !EVENT.test(lead));
  if (holds(AVAILABLE, (lead) => isAboutUs(lead) || (!isVague && (isIf || !EVENT.test(lead)))))
    return 'offer';
  if (holds(AGREEABLE, isOurs)) return 'offer';
  if (hasClock && holds(SETTLES, isAboutUs)) return 'offer';
  if (isIf && (holds(AT_HOME, isOurs) || holds(PLEASED, isAboutUs))) return 'offer';
  return undefined;
}

export function judgeJapanese({ before, after, endsSentence, isQuestion }, { hasClock, isVague }) {
  if (CORRECTED.test(after)) return 'replaced';
  const topic = TOPIC.exec(before)?.[1];
  const isIf = IF.test(after);
  if (topic && !isAboutUs(topic) && (EVENT.test(topic) || !isIf)) return 'aside';
  if (MEANT.test(after)) return 'offer';
  if (LISTED.test(after)) return EVENT.test(before.split(CLAUSE).at(-1)) ? 'aside' : 'listed';
  // 「では21時で」, 「土日の午後なら！」 and 「明日は？」 leave the rest unsaid.
  if (
    endsSentence &&
    !/なぜ|なんで|どうして/.test(before) &&
    /^(?:で|に(?=.)|では|なら|ならば|でしたら|であれば|ならいつでも)[\s.~ー]*$/.test(after)
  ) {
    return isVague && !isIf ? undefined : 'offer';
  }
  if (isQuestion && !isVague && /^(?:とか)?(?:は|でも)$/.test(after)) return 'offer';

  const clauses = after.split(CLAUSE).filter((clause) => !/^[\s、,]*$/.test(clause));
  const isAside = EVENT.test(clauses[0]) || PAST_OR_THANKS.test(clauses[0].replace(/、$/, ''));
  const isBusy = BUSY.test(clauses[0]);
  const isReason =
    /(?:ので|ため|から|^[はにで]?[、,]|[件すで]が)$/.test(clauses[0]) || isAboutUs(clauses[0]);
  let verdict;
  for (const [at, clause] of clauses.entries()) {
    if (at > 0 && (OTHER_TIME.test(clause) || /ありがと/.test(clause)) && !hasClock) break;
    const found = judgeClause(clause, { isIf, hasClock, isVague });
    // The last clause, if a mention follows it, may be leading up to that one.
    const isLeadIn =
      at > 0 &&
      at === clauses.length - 1 &&
      !endsSentence &&
      !/(?:が|けど|ので|し|[、,])\s*$/.test(clause);
    const isHeld =
      at > 0 &&
      !isIf &&
      (isVague || !isReason || (isAside && !/休み|な[いく]ので/.test(clauses[0])) || isBusy);
    if (isLeadIn || (found === 'offer' && isHeld)) continue;
    verdict ??= found;
    // After なら, a reason may sound like a refusal: 「火曜なら子どもが出られないので話せます」.
    if (found === 'offer' && isIf) return found;
    if (verdict && !isIf) return verdict;
  }
  if (verdict) return verdict;
  if (isIf && !endsSentence && isAboutUs(after)) return 'listed';
  if (isBusy) return 'refusal';
  return isAside ? 'aside' : undefined;
}

/** What a sentence without a time says of the list beside it. */
export function judgeJapaneseHeading(sentence) {
  if (REFUSAL.test(sentence) && !/けれ?ば|たら|場合|なら|ようで|ところ|お忙し/.test(sentence))
    return 'refusal';
  const invites =
    /候補|希望|都合|空き|[空あ]いて|いかが|どうで|いずれか|どれか|どちらか|選び|可能|大丈夫/;
  if (EVENT.test(sentence) && !TALK.test(sentence)) return 'aside';
  return invites.test(sentence) || AVAILABLE.test(sentence) ? 'offer' : undefined;
}
