/** The switches in notification settings. All are on until they are turned off. */
export const NOTICE_SETTINGS = ['messages', 'requests', 'bookings', 'savedSchools'];

/**
 * Each kind of notice, with the setting that silences it. Those with none are always told.
 * A notice is `{ kind, data }`, and `data` holds ids, a nickname and times, never message text.
 */
export const NOTICE_KINDS = {
  message: 'messages', // requestId, nickname
  request_received: 'requests', // requestId, nickname
  request_accepted: 'requests', // requestId, nickname
  request_declined: 'requests', // requestId, nickname
  request_withdrawn: 'requests', // requestId, nickname
  request_expired: 'requests', // requestId, nickname
  booking_confirmed: 'bookings', // bookingId, requestId, nickname, startAt
  booking_moved: 'bookings', // bookingId, requestId, nickname, startAt
  booking_cancelled: 'bookings', // bookingId, requestId, nickname, startAt
  call_started: null, // bookingId, requestId, nickname, startAt
  sharer_joined: 'savedSchools', // schoolId
  child_approved: null, // childId, schoolId
  child_rejected: null, // childId, schoolId
  proof_requested: null, // childId, schoolId
};

export const wantsNotice = (settings, kind) => settings?.[NOTICE_KINDS[kind]] !== false;
