import { createStore } from './createStore';

/** The one `question` being asked, and the `hosts` that could draw it. */
export const dialogs = createStore({ question: null, hosts: [] });

export function answer(agreed) {
  const { question } = dialogs.getSnapshot();
  dialogs.set({ question: null });
  question?.resolve(agreed);
}

/**
 * Asks `{ title, message, action, cancel, danger }` and resolves to whether the action was chosen.
 * `cancel: null` leaves one button. (`Alert.alert` does nothing on the web.)
 */
export function confirm(options) {
  answer(false);
  return new Promise((resolve) => dialogs.set({ question: { ...options, resolve } }));
}
