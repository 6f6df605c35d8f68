import { CARD_TYPES } from '@advice/shared/cards.js';
import { ERRORS } from '@advice/shared/errors.js';
import { FIELD_PROBLEMS } from '@advice/shared/fields.js';
import { GRAVITIES, NOTICE_KINDS, NOTICE_SETTINGS } from '@advice/shared/notices.js';
import { TOPICS } from '@advice/shared/topics.js';
import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import { STACK, TABS } from '../Navigation/screens';
import { NOTICE_ICONS } from '../Screens/Common/Notices/noticeIcons';
import { i18n, sentences } from '../Src/Locales';
import { tones } from '../Src/Theme';

const PLURAL = /_(one|other)$/;

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

/** Each key with its placeholders, the forms of a plural taken together. */
function outline(language) {
  const names = {};
  for (const [key, sentence] of flatten(sentences[language])) {
    const base = key.replace(PLURAL, '');
    names[base] = [...new Set([...(names[base] ?? []), ...(sentence.match(/{{.+?}}/g) ?? [])])];
  }
  return Object.entries(names)
    .map(([key, placeholders]) => [key, ...placeholders.sort()].join(' '))
    .sort();
}

const keysOf = (language) => flatten(sentences[language]).map(([key]) => key);

test('Japanese and English have the same keys and placeholders', () => {
  expect(outline('ja')).toEqual(outline('en'));
});

test('an English plural has both forms, and Japanese has the bare key', () => {
  const english = keysOf('en');
  const twin = (key) => key.replace(PLURAL, (end) => (end === '_one' ? '_other' : '_one'));
  expect(english.filter((key) => !english.includes(twin(key)))).toEqual([]);
  expect(keysOf('ja').filter((key) => PLURAL.test(key))).toEqual([]);
});

test('the Japanese never says トーク, which means text chat to people who use LINE', () => {
  expect(flatten(sentences.ja).filter(([, sentence]) => /トーク(?!ン)/.test(sentence))).toEqual([]);
});

test('every refusal, field problem and topic has its words', () => {
  const needed = [
    ...Object.keys(ERRORS).map((code) => `errors.codes.${code}`),
    ...FIELD_PROBLEMS.map((problem) => `errors.fields.${problem}`),
    ...TOPICS.map((topic) => `common.topics.${topic}`),
  ];
  const english = keysOf('en');
  expect(needed.filter((key) => !english.includes(key))).toEqual([]);
});

test('no sentence calls a deleted account 退会したユーザーさん', () => {
  const t = i18n.getFixedT('ja');
  const name = t('common.deletedUser');
  const said = keysOf('ja').map((key) => t(key, { name, nickname: name, sharer: name }));
  expect(said.filter((sentence) => sentence.includes(`${name}さん`))).toEqual([]);
  expect(t('safety.block.dialog', { returnObjects: true, name }).title).toMatch(
    /^退会したユーザーを/,
  );
  expect(t('bookings.chatWith', { name: 'さくら' })).toBe('さくらさんとのチャット');
});

test('every type of card has its words, and no others have', () => {
  const { other, ...cards } = sentences.en.chats.cards;
  expect(Object.keys(cards).sort()).toEqual([...CARD_TYPES].sort());
  expect(CARD_TYPES.filter((type) => !cards[type].anyone)).toEqual([]);
});

test.each(Object.entries(NOTICE_KINDS))('the notice %s is declared whole', (kind, declared) => {
  const { setting, gravity, opens } = declared;
  expect([null, ...NOTICE_SETTINGS]).toContain(setting);
  expect(GRAVITIES).toContain(gravity);
  expect(Object.keys(opens.tab ? TABS : STACK)).toContain(opens.tab ?? opens.screen);
  expect(sentences.en.notices.kinds).toHaveProperty(kind);
  expect(NOTICE_ICONS).toHaveProperty(kind);
  expect(glyphs[NOTICE_ICONS[kind].icon]).toBeDefined();
  expect(tones).toHaveProperty(NOTICE_ICONS[kind].tone);
});
