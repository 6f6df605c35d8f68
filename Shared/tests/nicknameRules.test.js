import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { accountChangeSchema, nickname } from '../schemas/accounts.js';
import { profileChangeSchema } from '../schemas/sharers.js';
import { readCases } from './contactCases/index.js';

const problemOf = (name) => nickname.safeParse(name).error?.issues[0].message;
const namesIn = (list) => list.trim().split(/\s*[,\n]\s*/);

// Both lists are model-written and model-labelled.
const RESERVED = namesIn(`
  運営, 運営事務局, Operator, 退会したユーザー, Former member, School Advice Call, スクールアドバイスコール
  ＯＰＥＲＡＴＯＲ, ｵﾍﾟﾚｰﾀｰ, おぺれーたー, オペレ一夕一, オベレータ, ウンエイ, うん営, 運\u3000営, 運★営, 運\u200b営
  運\u3164営, 運\u2800営, 運營, 运营, 運🈺, 【運営】さくら, さくら＠運営, 運営ママ, 運営より, 運ー営, 運1営
  0perator, Оperаtоr, ΟΡΕRΑΤΟR, ópérätor, o.p.e.r.a.t.o.r, 𝐎𝐩𝐞𝐫𝐚𝐭𝐨𝐫, ᴏᴘᴇʀᴀᴛᴏʀ, ⓐⓓⓜⓘⓝ, 🅰🅳🅼🅸🅽, 4dm!n, adrnin
  AdmIn, Admln, xXadminXx, SiteAdmin, Operator01, The Operator, Admin Ken, ADMIN_さくら, Moderator, 0ff1c1al
  サイト管理, 管理者, 管理人, システム管理者, かんりしゃ, 事務局スタッフ, ジムキョク, 公式, 公式アカウント, 【公式】はなママ
  スタッフ, スタッフ田中, ス夕ッフ, はなママ(スタッフ), サポート, サポー卜窓口, カスタマーサポート, Staff, 5taff
  Support Team, [Staff] Ken's dad, Help Desk, System, システム通知, お知らせ, お問い合わせ窓口, 審査担当, Un-ei
  Trust & Safety, Mod team, 退会済み, 退会済ユーザー, たいかいしたゆーざー, 退会しました, (退会), 削除されたユーザー
  Deleted user, [deleted], Former  Member 2, Unknown user, 不明なユーザー, Account closed, SchoolAdviceCall`);

const ORDINARY = namesIn(`
  ひなたの母, そうたパパ, はなママ, さくら, ゆう, 田中, みかん, りんごママ, 中1男子の母, 双子の父, 小6娘のおかん
  開運ママ, 運動会大好き, 運転手パパ, 自営業の父, 営業ママ, 経営者パパ, 幸運の母, 管理栄養士ママ, 管理職パパ, 事務ママ
  医療事務の母, 薬局ママ, サピ退会ママ, 大会めざす母, 硬式テニス母, こうしき野球の父, 公式戦応援ママ, 非公式応援団
  算数の公式が苦手, サポート役の父, 受験サポート中, 全力サポートママ, 浦和サポーター, 元塾スタッフの母, システム屋パパ
  システムエンジニア, バドミントン母, オペラ好き, しゅんえい, こうし, 公文ママ, 本部系日能研の母, 送迎担当, お弁当係
  チームさくら, 受付ママ, みーさん, あおい, ちかママ, 一二三, 千夏, 八木, 工藤, 山口, 宮本, 🌸さくら🌸, 🌸🌸, ☆★, 2027
  Hinata’s mum, Sota’s dad, Emma, Ken, Badminton mom, Padmini, Dad Minoru, Brad Minami, Stafford, Opera fan
  Supportive dad, Support mom, Cooperator, Modern mum, Helpful Hana, Shunei, Brunei mum, Team Tanaka, Sam, Anna
  Amanda, Asa, Appa, Theo, Rootbeer, Abbot, Former teacher, Advice seeker, School run dad, Office mum, New member
  José, Zoë, Nguyễn, Ольга, Мама Димы, Σοφία, 민준엄마, 小明妈妈, แม่น้องมิว, أم أحمد, आरव की माँ, Newcomer`);

test('whatever passes for the service, the operator or a deleted account is refused', () => {
  assert.deepEqual(
    RESERVED.filter((name) => problemOf(name) !== 'nickname_reserved'),
    [],
  );
});

test('no padding or symbol between its letters lets one through', () => {
  const name = fc.constantFrom(
    '運営',
    '事務局',
    'Operator',
    'admin',
    'スタッフ',
    '退会したユーザー',
  );
  const filler = fc.constantFrom('', ...' 　・_-*☆🌸\u200b\u00ad\u2060\u2800\u3164\ufe0f\u0301');
  const holds = (word, fillers) => {
    const dressed = [...word].map((letter, at) => letter + fillers[at]).join('');
    assert.equal(problemOf(dressed), 'nickname_reserved');
  };
  const fillers = fc.array(filler, { minLength: 8, maxLength: 8 });
  fc.assert(fc.property(name, fillers, holds), { seed: 20270201, numRuns: 300 });
});

test('ordinary nicknames pass', () => {
  const inProfiles = readCases('cleanProfiles').filter(({ length }) => length >= 2 && length <= 20);
  assert.deepEqual([...ORDINARY, ...inProfiles].filter(problemOf), []);
});

test('what draws as nothing is no nickname, and does not count towards its length', () => {
  for (const blank of '\u2800\u3164\uffa0\u115f\u200b\u2063\ufffc\u{1d159}\u{e0041}\u{13441}') {
    assert.equal(problemOf(blank.repeat(3)), 'required');
    assert.equal(problemOf(`あ${blank.repeat(3)}`), 'too_short');
  }
  for (const faint of ['..', '\u0301 \u0301', '\ue000\ue001', '\u2800.\u2800.']) {
    assert.equal(problemOf(faint), 'nickname_blank');
  }
});

test('a change that leaves the nickname out is not judged by it', () => {
  assert.deepEqual(accountChangeSchema.parse({ role: 'sharer' }), { role: 'sharer' });
  assert.deepEqual(profileChangeSchema.parse({ active: false }), { active: false });
  assert.equal(profileChangeSchema.safeParse({ nickname: '運営' }).success, false);
});
