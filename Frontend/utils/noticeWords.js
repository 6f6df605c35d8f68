/** A notice in words: what happened, and the time or school that it concerns. */
export function noticeWords({ kind, data }, t, format) {
  const name = data.nickname
    ? t('notices.person', { name: data.nickname })
    : t('common.deletedUser');
  const deadline = data.expiresAt && t('notices.replyBy', { time: format.dayTime(data.expiresAt) });
  return {
    title: t(`notices.kinds.${kind}`, { name }),
    detail: data.startAt
      ? format.dayTime(data.startAt)
      : (deadline ?? format.school(data.schoolId)),
  };
}
