/** A notice in words: what happened, and the time, school or sum that it concerns. */
export function noticeWords({ kind, data }, t, format) {
  const name = data.nickname
    ? t('notices.person', { name: data.nickname })
    : t('common.deletedUser');
  const deadline = data.expiresAt && t('notices.replyBy', { time: format.dayTime(data.expiresAt) });
  const subject = data.startAt
    ? format.dayTime(data.startAt)
    : (deadline ?? format.school(data.schoolId));
  return {
    title: t(`notices.kinds.${kind}`, { name }),
    detail: data.amount ? [format.yen(data.amount), subject].filter(Boolean).join(' · ') : subject,
  };
}
