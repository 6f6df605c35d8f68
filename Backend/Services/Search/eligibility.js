/** Whether askers can find, and send a request about, this child of this sharer. */
export const isListed = ({ user, profile, child }) =>
  Boolean(profile?.active) &&
  !user.deleted &&
  !user.suspended &&
  child.verification === 'approved' &&
  !child.archived;
