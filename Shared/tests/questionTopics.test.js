import assert from 'node:assert/strict';
import { test } from 'node:test';
import { topicsInQuestion } from '../questionTopics.js';

const QUESTIONS = {
  cram_school: [
    'どこの塾に通っていましたか',
    'ｻﾋﾟｯｸｽのクラスは？',
    'ＳＡＰＩＸでしたか',
    '塾の先生には何と言われましたか',
    'Which cram school did you use?',
  ],
  backup_schools: [
    '併願校を教えてください',
    '受験当日のスケジュールは？',
    'すべりどめはどこ？',
    '他にどこを受けましたか',
    'What other schools did you apply to?',
    'Any back-up schools?',
  ],
  interview: [
    '面接で何を聞かれましたか',
    'メンセツはありますか',
    '面接の雰囲気は？',
    'What was asked at the INTERVIEW?',
  ],
  student_culture: [
    'どんなお子さんが多いですか',
    'いじめはありますか',
    '学校の雰囲気を知りたい',
    'What are the students like?',
    'Is bullying a problem?',
  ],
  teachers: ['先生は厳しいですか', '先生の雰囲気は？', 'Are the teachers strict?'],
  study_pace: [
    '授業の進度は速いですか',
    '宿題は多い？',
    'How much homework is there?',
    'Do the lessons move too fast?',
  ],
  support: [
    'ギリギリ合格でもついていけますか',
    '補習はありますか',
    'What if my son falls behind?',
    'She barely passed. Will she cope?',
  ],
  clubs: [
    '部活は週に何回ですか',
    'サッカー部は強いですか',
    'ｸﾗﾌﾞ活動について',
    'Which clubs are popular?',
  ],
  costs: [
    '学費以外にいくらかかりますか',
    '寄付金は必須ですか',
    'are there hidden costs?',
    'Is financial support available?',
  ],
};

for (const [topic, questions] of Object.entries(QUESTIONS)) {
  test(`finds ${topic} and nothing else`, () => {
    for (const question of questions)
      assert.deepEqual(topicsInQuestion(question), [topic], question);
  });
}

test('finds several topics, in the order of the list', () => {
  assert.deepEqual(topicsInQuestion('費用と部活、それに面接について'), [
    'interview',
    'clubs',
    'costs',
  ]);
  assert.deepEqual(topicsInQuestion('club fees and teachers'), ['teachers', 'clubs', 'costs']);
});

test('is not misled by a cue inside another word', () => {
  const unrelated = [
    '',
    'よろしくお願いします',
    '友達に勧められました',
    '通学はどれくらいかかりますか',
    '歩いていくのに近いくらいです',
    '慶應義塾を考えています',
    '自習スペースはありますか',
    '全部活用しました',
    '朝起こすと機嫌が悪い',
    'しんじゅくから通えますか',
    'Is there space for a costume?',
    'How do you feel about coffee?',
  ];
  for (const text of unrelated) assert.deepEqual(topicsInQuestion(text), [], text);
});
