export const deviceCalendar = null;
