export default {
  menu: 'Report or block',
  block: {
    title: 'Block',
    detail: 'Ends all contact. They are not told why.',
    dialog: {
      title: 'Block {{name}}?',
      message:
        'You will no longer find each other in search. Your requests and chats with them close, and upcoming calls are cancelled.\n\nThey are not told why. You can unblock them from your Profile.',
      action: 'Block',
    },
    done: '{{name}} is blocked',
  },
  unblock: {
    title: 'Unblock',
    detail: 'You have blocked this person.',
    dialog: {
      title: 'Unblock {{name}}?',
      message:
        'You will be able to find each other and send requests again. Closed chats and cancelled calls do not come back.',
      action: 'Unblock',
    },
    done: '{{name}} is unblocked',
  },
  report: {
    title: 'Report',
    detail: 'Tell the operator about a problem.',
    who: 'Who is it about?',
    nobody: {
      title: 'No conversations yet',
      text: 'To report a sharer you have not written to, use ••• on their page.',
    },
    reason: 'What happened?',
    example: 'What was said or done, and when',
    aboutBooking: 'It is about the call on {{time}}',
    bookingHint: 'The operator also sees the booking’s record, and can settle it if needed.',
    privacy: 'Only the operator reads your report. The other person is not told of it.',
    sendAddition: 'Send the changes too',
    send: 'Send report',
    sent: {
      title: 'Report sent',
      text: 'Thank you. The operator will look into it. If you want no more contact, you can also block this person.',
    },
  },
  quotes: {
    title: 'Quote messages',
    hint: 'The operator sees only those that you choose.',
    chosen: 'Newest first · {{number}} of up to {{max}} chosen',
    you: 'You',
    earlier: 'Show earlier messages',
    erased: 'Erased when its author deleted their account',
  },

  queue: {
    show: 'Reports to show',
    status: { open: 'Open', suspended: 'Suspended', resolved: 'Resolved' },
    empty: {
      open: { title: 'No open reports', text: 'New reports appear here, longest wait first.' },
      suspended: {
        title: 'Nobody is suspended',
        text: 'Suspended accounts are restored from here.',
      },
      resolved: { title: 'No resolved reports', text: 'Each one stays here, with who decided it.' },
    },
    about: 'Report about {{name}}',
    from: 'Reported by {{name}} · {{time}}',
    reporters: 'Reported by {{number}} people',
  },
  booking: {
    sharer: 'Sharer',
    price: 'Honorarium',
    joined: 'Pressed Start talk',
    nobody: 'Nobody',
    connected: 'Connected',
    cancelledBy: 'Cancelled by',
  },
  actions: {
    dismiss: {
      title: 'Dismiss',
      dialog: {
        title: 'Dismiss this report?',
        message: 'It moves to Resolved, where you can still act on it. Nobody is told.',
        action: 'Dismiss',
      },
      done: 'Report dismissed',
    },
    suspend: {
      title: 'Suspend',
      dialog: {
        title: 'Suspend {{name}}?',
        message:
          'They are signed out everywhere and hidden from search. All their requests and chats close, and their upcoming calls are cancelled.',
        action: 'Suspend',
      },
      done: 'Account suspended',
    },
    restore: {
      title: 'Restore',
      dialog: {
        title: 'Restore {{name}}?',
        message:
          'They can sign in and be found again. Closed chats and cancelled calls do not come back.',
        action: 'Restore',
      },
      done: 'Account restored',
    },
    annul: {
      title: 'Cancel booking',
      dialog: {
        title: 'Cancel this booking?',
        message: 'Both people are told, and there is no honorarium.',
        action: 'Cancel booking',
        cancel: 'Keep it',
      },
      done: 'Booking cancelled',
    },
    award: {
      title: 'Award honorarium',
      dialog: {
        title: 'Award {{amount}} to {{sharer}}?',
        message: 'The booking becomes completed, with an unpaid payout. This cannot be undone.',
        action: 'Award',
      },
      done: 'Honorarium awarded',
    },
  },
};
