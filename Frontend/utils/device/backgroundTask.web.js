export const backgroundTask = null;
