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
  },
};
