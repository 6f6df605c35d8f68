// Stands in for expo-notifications. `scheduled` is what waits, and `raised` what was shown at once.

export const scheduled = new Map();
export const raised = [];
const tapListeners = [];

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };
export const getPermissionsAsync = jest.fn(async () => ({ granted: true }));
export const requestPermissionsAsync = jest.fn();
export const setNotificationChannelAsync = async () => null;
export const setNotificationHandler = jest.fn();

export async function scheduleNotificationAsync(request) {
  if (request.trigger.date) scheduled.set(request.identifier, request);
  else raised.push(request);
}
export const getAllScheduledNotificationsAsync = async () => [...scheduled.values()];
export const cancelScheduledNotificationAsync = async (id) => void scheduled.delete(id);
export const dismissAllNotificationsAsync = async () => void raised.splice(0);

export const getLastNotificationResponse = () => null;
export const clearLastNotificationResponse = () => {};
export const addNotificationResponseReceivedListener = (listener) => tapListeners.push(listener);
export const tap = (request) => tapListeners.forEach((hear) => hear({ notification: { request } }));
