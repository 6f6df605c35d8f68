/** Whether askers can find, and send a request about, this child of this sharer. */
export const isListed = ({ user, profile, child }) =>
  Boolean(profile?.active) &&
  !user.deleted &&
  !user.suspended &&
  child.verification === 'approved' &&
  !child.archived &&
  !child.hidden;

/** A sharer's listed children, one for each school: of siblings there, the latest to enter. */
export function listedChildren({ user, profile, children }) {
  const listed = children
    .filter((child) => isListed({ user, profile, child }))
    .sort((one, other) => one.entryYear - other.entryYear || (one.id < other.id ? -1 : 1));
  return [...new Map(listed.map((child) => [child.schoolId, child])).values()];
}
