import { counterpartIn, requestStatus, roleIn } from '@advice/shared/requestLifecycle.js';

/** Requests and bookings as one of their two people sees them. */
export function createViews({ users, children, messages, requests, now }) {
  function sideOf(record, user) {
    const { id, nickname } = users.find((one) => one.id === counterpartIn(record, user.id));
    return { role: roleIn(record, user.id), counterpart: { id, nickname, deleted: false } };
  }
  const childIn = ({ childId }) => children.find(({ id }) => id === childId);

  function request(record, user) {
    const { schoolId, grade, cramSchool, examClass } = childIn(record);
    const shown = record.status === 'accepted' ? examClass : '';
    return {
      ...record,
      ...sideOf(record, user),
      status: requestStatus(record, now()),
      readSeq: record.readSeq[user.id] ?? 0,
      child: { schoolId, grade, cramSchool, examClass: shown },
    };
  }

  function thread(record, user) {
    const view = request(record, user);
    const all = messages.filter(({ requestId }) => requestId === record.id);
    const unread = all.filter(({ seq, senderId }) => seq > view.readSeq && senderId !== user.id);
    return { ...view, lastMessage: all.at(-1), unread: unread.length };
  }

  function booking(record, user) {
    const { schoolId, grade } = childIn(requests.find(({ id }) => id === record.requestId));
    return { ...record, ...sideOf(record, user), child: { schoolId, grade } };
  }

  return { request, thread, booking };
}
