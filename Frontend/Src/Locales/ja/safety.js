export default {
  menu: '報告・ブロック',
  block: {
    title: 'ブロック',
    detail: 'やり取りを終了します。理由は相手に伝わりません。',
    dialog: {
      title: '{{name}}さんをブロックしますか？',
      message:
        'お互いの検索結果に表示されなくなります。この方とのリクエストとチャットは終了し、今後の予約はキャンセルされます。\n\n理由は相手に伝わりません。ブロックはプロフィールから解除できます。',
      action: 'ブロックする',
    },
    done: '{{name}}さんをブロックしました',
  },
  unblock: {
    title: 'ブロックを解除',
    detail: 'この方をブロックしています。',
    dialog: {
      title: '{{name}}さんのブロックを解除しますか？',
      message:
        'お互いの検索結果に表示され、リクエストを送れるようになります。終了したチャットやキャンセルされた予約は元に戻りません。',
      action: '解除する',
    },
    done: '{{name}}さんのブロックを解除しました',
  },
  report: {
    title: '運営に報告',
    detail: 'お困りのことを運営にお知らせください。',
    who: 'どなたについての報告ですか？',
    nobody: {
      title: 'やり取りした方はまだいません',
      text: 'やり取りのない先輩保護者は、その方のページの「•••」から報告できます。',
    },
    reason: '報告の内容',
    example: 'いつ、どのようなことがあったかをご記入ください',
    aboutBooking: '{{time}}の通話について',
    bookingHint: '運営が予約の記録も確認し、必要に応じて対応します。',
    privacy: '報告を読むのは運営だけです。報告したことは相手に伝わりません。',
    sendAddition: '変更後の内容も送信する',
    send: '報告を送信',
    sent: {
      title: '報告を受け付けました',
      text: '運営が内容を確認します。今後のやり取りを望まない場合は、ブロックもできます。',
    },
  },
  quotes: {
    title: 'メッセージを添付',
    hint: '運営が読めるのは、選んだメッセージだけです。',
    chosen: '新しい順・{{number}}件を選択中（{{max}}件まで）',
    you: 'あなた',
    earlier: '以前のメッセージを表示',
    erased: '送信者の退会により削除されました',
  },

  queue: {
    show: '表示する報告',
    status: { open: '未対応', suspended: '利用停止中', resolved: '対応済み' },
    empty: {
      open: { title: '未対応の報告はありません', text: '届いた報告が古い順に表示されます。' },
      suspended: { title: '利用停止中の方はいません', text: '利用停止の解除はここから行えます。' },
      resolved: {
        title: '対応済みの報告はありません',
        text: '対応した担当者と日時がここに残ります。',
      },
    },
    about: '{{name}}についての報告',
    from: '報告者：{{name}} · {{time}}',
    reporters: '{{number}}人から報告',
  },
  booking: {
    sharer: '先輩保護者',
    price: '謝礼',
    joined: '通話を始めた人',
    nobody: 'なし',
    connected: '接続時間',
    cancelledBy: 'キャンセルした人',
  },
  actions: {
    dismiss: {
      title: '対応不要',
      dialog: {
        title: 'この報告を対応不要にしますか？',
        message:
          '「対応済み」に移ります。あとから対応することもできます。当事者には通知されません。',
        action: '対応不要にする',
      },
      done: '対応不要にしました',
    },
    suspend: {
      title: '利用停止',
      dialog: {
        title: '{{name}}さんを利用停止にしますか？',
        message:
          'すべての端末からログアウトされ、検索にも表示されなくなります。リクエストとチャットはすべて終了し、今後の予約はキャンセルされます。',
        action: '利用停止にする',
      },
      done: '利用停止にしました',
    },
    restore: {
      title: '利用停止を解除',
      dialog: {
        title: '{{name}}さんの利用停止を解除しますか？',
        message:
          'ログインと検索への表示が再開されます。終了したチャットやキャンセルされた予約は元に戻りません。',
        action: '解除する',
      },
      done: '利用停止を解除しました',
    },
    annul: {
      title: '予約を取り消す',
      dialog: {
        title: 'この予約を取り消しますか？',
        message: '双方に通知されます。謝礼は発生しません。',
        action: '取り消す',
        cancel: '戻る',
      },
      done: '予約を取り消しました',
    },
    award: {
      title: '謝礼を承認',
      dialog: {
        title: '{{sharer}}さんへの謝礼{{amount}}を承認しますか？',
        message: '予約は「完了」になり、未払いの謝礼が記録されます。この操作は取り消せません。',
        action: '承認する',
      },
      done: '謝礼を承認しました',
    },
  },
};
