import { EVENTS } from '#shared/events.js';

/**
 * Gives a notice to the person's open apps, and to the PushSender. Nothing waits for the sender,
 * so a vendor that is slow or down delays no answer.
 */
export function createPush({ realtime, log }, pushSender) {
  async function handOver(work) {
    try {
      await work();
    } catch (error) {
      // A vendor's message may quote the device token.
      log.error(`Push failed: ${error?.name}`);
    }
  }

  return {
    register: (token) => void handOver(() => pushSender.register(token)),
    send(userId, notice) {
      realtime.toPeople([userId], EVENTS.noticeNew, notice);
      handOver(() => pushSender.send(userId, notice));
    },
  };
}
