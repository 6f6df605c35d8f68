import { dayOf } from '../Slots/pickerDays';

/**
 * The list's rows: stored messages, then pending ones. A row carries the divider that follows it,
 * not the one above it, so that earlier history never changes the height of a row on screen.
 */
export function threadRows({ messages, pending }, myId, now) {
  const all = [...messages, ...pending.map((item) => ({ ...item, senderId: myId }))];
  return all.map((message, index) => {
    const next = all[index + 1];
    const mine = message.senderId === myId;
    const nextAt = next && (next.state ? now : next.sentAt);
    const newDay = next && !message.state && dayOf(nextAt) !== dayOf(message.sentAt);
    return {
      // A message keeps its row when the server's copy takes the pending one's place.
      key: (mine && message.clientId) || message.id,
      message,
      mine,
      dayAfter: newDay ? nextAt : null,
      joinsNext: !newDay && next?.senderId === message.senderId && next.kind === message.kind,
    };
  });
}
