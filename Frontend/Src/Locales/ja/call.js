export default {
  start: '通話を始める',
  rejoin: '通話に再参加する',
  return: '通話画面に戻る',
  opensAt: '{{time}}（開始10分前）から始められます',
  shut: '通話できる時間を過ぎました。',
  needsConnection: '通話を始めるにはインターネットに接続してください',
  microphone: {
    denied: {
      title: '通話にはマイクの許可が必要です',
      text: 'お相手に声を届けるために使います。使用するのは通話中のみで、録音はされません。',
    },
    unavailable: {
      title: 'マイクを使用できません',
      text: 'マイクを接続するか、マイクを使用中のアプリを閉じてから、もう一度お試しください。',
    },
    insecure: {
      title: 'このアドレスでは通話できません',
      text: 'ブラウザでマイクを使えるのは https:// のページのみです。運営までお知らせください。',
    },
    openSettings: '設定を開く',
    browserSettings: 'ブラウザの設定で許可する',
    browserSteps: {
      title: 'マイクを許可する方法',
      message:
        '1. アドレスバーの横のアイコンを押します。\n2. サイトの設定で「マイク」を「許可」にします。\n3. この画面に戻り、もう一度「通話を始める」を押します。\n\nそれでも使えない場合は、端末の設定でこのブラウザにマイクの使用を許可してください。',
    },
  },

  title: '通話',
  duration: '{{minutes}}分{{seconds}}秒',
  ongoing: { title: '通話中', text: 'タップすると通話画面に戻ります。' },
  privacy: '音声のみ・録音されません',
  phase: {
    waiting: 'お相手を待っています',
    connecting: '接続しています…',
    connected: '通話中',
    reconnecting: '再接続しています…',
    ending: '終了しています…',
    out: '通話に参加していません',
  },
  situation: {
    waiting: '{{name}}さんは{{time}}まで参加できます。',
    starting: '音声がつながってから30分間お話しできます。',
    endsAt: '{{time}}に自動で終了します',
    otherLeft: '{{name}}さんが退出しました。{{time}}まで再参加できます。',
    reconnecting: 'そのままお待ちください。ここまでの通話時間は引き継がれます。',
    stuck: '音声がつながりません。Wi-Fiとモバイル通信を切り替えてお試しください。',
    out: '{{time}}まで参加できます。',
    moved: '通話は別の端末またはタブに切り替わりました。',
    microphone: 'マイクの接続が切れました。{{time}}まで再参加できます。',
  },
  closing: { title: '残り5分を切りました', text: '通話は30分で自動的に終了します。' },
  mute: 'ミュート',
  speaker: 'スピーカー',
  browserOutput: 'ブラウザでは、音の出力先を端末側で切り替えてください。',
  end: '終了',
  endDialog: { title: '通話を終了しますか？', action: '終了する', cancel: '通話を続ける' },
  ifEnded: {
    complete: '終了すると、この通話は完了となります。',
    short:
      'ここまでの通話時間は{{talked}}です。5分未満の通話は完了とならず、謝礼も発生しません。{{time}}まで再参加できます。',
    unconnected: 'まだお相手とつながっていません。{{time}}まで、もう一度参加できます。',
  },
};
