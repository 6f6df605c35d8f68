export default {
  held: '保留中',
  paused: '編集のため保留中',
  whyHeld: '前の候補を送信できなかったため、保留しています。このまま送ってよいかご確認ください。',
  sendAnyway: 'このまま送信（{{count}}件）',
  takeBack: '送信をやめる',
  takenBack: '送信を取りやめました',
  tooLate: {
    title: 'すでに送信が始まっています',
    message: 'お相手に届いている可能性があるため、編集や取りやめはできません。',
  },
  editText: 'メッセージを編集',
  editTimes: '候補を選び直す',
  keepsPlace: '編集中は送信されません。',
  strip: {
    proposal: '{{name}}さんへの候補を送信できませんでした。',
    text: '{{name}}さんへのメッセージを送信できませんでした。',
    waiting: '{{name}}さんへのメッセージを保留しています。',
    nameless: '送信されていないメッセージがあります。',
    others: 'ほか{{count}}件のチャットにも未送信があります。',
    open: '確認する',
  },
};
