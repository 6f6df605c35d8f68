import { EVENTS } from '#shared/events.js';

/**
 * @typedef {object} PushSender
 * @property {(token: string) => Promise<void>} register Told of each device token that an app sends.
 * @property {(userId: string, payload: object) => Promise<void>} send `payload` is a notice,
 *   `{ id, kind, data, createdAt }`, and never holds message text.
 */

/** The PushSender that needs no vendor: it logs, and raises the banner in any open app. */
export class LocalPushSender {
  constructor({ realtime, log }) {
    this.realtime = realtime;
    this.log = log;
  }

  async register(_token) {
    this.log.info('push: a device registered');
  }

  async send(userId, payload) {
    this.log.info(`push: ${payload.kind} for ${userId}`);
    this.realtime.toPeople([userId], EVENTS.noticeNew, payload);
  }
}
