import { focusManager } from '@tanstack/react-query';
import { systemNotifications } from '../../../utils/device/systemNotifications';
import { createStore } from '../../../utils/state/createStore';
import { logFailure } from '../../../utils/state/deviceLog';
import { i18n } from '../../Locales';

/** `permission` is granted, askable, denied or unavailable, and null until the device has said. */
export const notificationAccess = createStore({ permission: null });

export async function readPermission() {
  await systemNotifications.nameChannels(i18n.t('device.channels', { returnObjects: true }));
  notificationAccess.set({ permission: await systemNotifications.permission() });
}

/** A browser prompts only straight from a press, so nothing is awaited first. */
export const askPermission = () =>
  systemNotifications
    .ask()
    .then((permission) => notificationAccess.set({ permission }))
    .catch(logFailure('device', 'ask to notify'));

/** Reads it again on each return to the app, which may be a return from the system's settings. */
export function watchPermission() {
  const read = () => readPermission().catch(logFailure('device', 'read permission'));
  read();
  return focusManager.subscribe((focused) => focused && read());
}
