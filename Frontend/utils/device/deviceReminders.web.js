/** A closed page cannot raise a notification without a push service. The calendar file has an alarm. */
export const deviceReminders = null;
