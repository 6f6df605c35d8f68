/** The fixed list of things a sharer can talk about, in the order the app shows them. */
export const TOPICS = [
  'cram_school',
  'backup_schools',
  'interview',
  'student_culture',
  'teachers',
  'study_pace',
  'support',
  'clubs',
  'costs',
];
