import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { logFailure } from '../state/deviceLog';

const NAME = 'checkForNews';
/** The least that Android allows. Both systems take it as a minimum, and choose the moment. */
const INTERVAL_MINUTES = 15;

/** Work that the system runs now and then while the app is closed. Null on the web. */
export const backgroundTask = {
  /** Must be called as the bundle loads: the library unregisters a task that it finds undefined. */
  define(work) {
    defineTask(NAME, async () => {
      try {
        await work();
        return BackgroundTaskResult.Success;
      } catch (error) {
        logFailure('device', 'background check')(error);
        return BackgroundTaskResult.Failed;
      }
    });
  },
  register: () => registerTaskAsync(NAME, { minimumInterval: INTERVAL_MINUTES }),
  unregister: () => unregisterTaskAsync(NAME),
};
