export const openAppSettings = null;
export const openAlarmSettings = null;
