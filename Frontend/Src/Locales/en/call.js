export default {
  start: 'Start talk',
  rejoin: 'Rejoin the call',
  return: 'Back to the call',
  opensAt: 'Opens {{time}}, 10 minutes before the start',
  shut: 'The time for this call has passed.',
  needsConnection: 'Connect to the internet to start the call',
  microphone: {
    denied: {
      title: 'The call needs your microphone',
      text: 'Without it the other parent can’t hear you. It is used only during calls, and nothing is recorded.',
    },
    unavailable: {
      title: 'No microphone could be opened',
      text: 'Connect one, or close the app that is using it, and try again.',
    },
    insecure: {
      title: 'Calls don’t work at this address',
      text: 'Browsers allow the microphone only on https:// pages.',
    },
    openSettings: 'Open settings',
    browserSettings: 'Allow it in your browser’s settings',
    browserSteps: {
      title: 'Allow the microphone',
      message:
        '1. Press the icon beside this page’s address.\n2. Open the site’s settings, and set Microphone to Allow.\n3. Come back and press Start talk again.\n\nIf it is still blocked, allow the microphone for this browser in your device’s settings.',
    },
  },

  title: 'Call',
  duration: '{{minutes}} min {{seconds}} s',
  ongoing: { title: 'Call in progress', text: 'Tap to return to the call.' },
  privacy: 'Audio only, and never recorded',
  phase: {
    waiting: 'Waiting',
    connecting: 'Connecting…',
    connected: 'Connected',
    paused: 'Sound is off',
    reconnecting: 'Reconnecting…',
    ending: 'Ending…',
    out: 'Not in the call',
  },
  situation: {
    waiting: 'Waiting for {{name}}, who can join until {{time}}.',
    starting: 'The 30 minutes start when you can hear each other.',
    endsAt: 'Ends automatically at {{time}}',
    otherLeft: '{{name}} has left, and can rejoin until {{time}}.',
    paused: 'Time without sound is not counted.',
    reconnecting: 'Please stay on the line. Your talk time is kept.',
    stuck: 'The audio isn’t getting through. Try switching between Wi-Fi and mobile data.',
    out: 'You can join until {{time}}.',
    moved: 'The call has moved to your other device or tab.',
    microphone: 'The microphone was disconnected. You can rejoin until {{time}}.',
  },
  tapToHear: 'Tap to hear',
  counted: '{{talked}} of the 5 minutes needed',
  bar: {
    label: 'Your call',
    next: '{{time}} with {{name}}',
    startsIn: 'Starts in {{span}}',
    with: 'Call with {{name}}',
    over: 'The call has ended',
  },
  closing: {
    title: 'Less than 5 minutes left',
    text: 'The call ends automatically at 30 minutes.',
  },
  mute: 'Mute',
  speaker: 'Speaker',
  browserOutput: 'In a browser, choose the sound output on your device.',
  end: 'End',
  endDialog: { title: 'End the call?', action: 'End call', cancel: 'Stay in the call' },
  switchDialog: {
    title: 'End your call with {{name}}?',
    action: 'End it and start this one',
    cancel: 'Stay in the call',
  },
  ifEnded: {
    complete: 'The call will be completed for both of you, and cannot be rejoined.',
    short:
      'You have talked for {{talked}}. A call under 5 minutes is not completed and earns no honorarium. You can rejoin until {{time}}.',
    unconnected: 'You have not been connected yet. You can join again until {{time}}.',
  },
};
