/**
 * Reaches a person whose app is closed. `startServer` takes one as `pushSender`.
 * @typedef {object} PushSender
 * @property {(token: string) => Promise<void>} register Told of each device token that an app sends.
 * @property {(userId: string, payload: object) => Promise<void>} send `payload` is a notice,
 *   `{ id, kind, data, seen, createdAt }`, and never holds message text.
 */

/** The PushSender that needs no vendor: it only logs. */
export class LocalPushSender {
  constructor(log) {
    this.log = log;
  }

  async register(_token) {
    this.log.info('push: a device registered');
  }

  async send(userId, payload) {
    this.log.info(`push: ${payload.kind} for ${userId}`);
  }
}
