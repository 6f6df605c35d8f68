/** The count to show on each tab, by the tab's name. */
export const useTabBadges = () => ({});
