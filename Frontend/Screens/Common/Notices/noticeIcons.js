/** The icon and tone of each kind of notice. */
export const NOTICE_ICONS = {
  message: { icon: 'chatbubble', tone: 'blue' },
  request_received: { icon: 'file-tray', tone: 'blue' },
  request_accepted: { icon: 'checkmark-circle', tone: 'teal' },
  request_declined: { icon: 'remove-circle', tone: 'amber' },
  request_withdrawn: { icon: 'arrow-undo', tone: 'amber' },
  request_expired: { icon: 'hourglass', tone: 'amber' },
  proposal_taken: { icon: 'calendar-clear', tone: 'amber' },
  booking_confirmed: { icon: 'calendar', tone: 'teal' },
  booking_moved: { icon: 'swap-horizontal', tone: 'teal' },
  booking_cancelled: { icon: 'close-circle', tone: 'red' },
  call_started: { icon: 'call', tone: 'teal' },
  sharer_joined: { icon: 'school', tone: 'blue' },
  child_approved: { icon: 'shield-checkmark', tone: 'teal' },
  child_rejected: { icon: 'alert-circle', tone: 'red' },
  proof_requested: { icon: 'document-text', tone: 'amber' },
};
