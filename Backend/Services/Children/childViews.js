/** A child as its parent sees it. The proof's reference opens nothing: only operators fetch it. */
export const childView = (child) => ({
  id: child.id,
  sharerId: child.sharerId,
  schoolId: child.schoolId,
  grade: child.grade,
  entryYear: child.entryYear,
  cramSchool: child.cramSchool,
  examClass: child.examClass,
  proofImageRef: child.proofImageRef,
  verification: child.verification,
  rejectReason: child.rejectReason,
  proofRequest: child.proofRequest,
  submittedAt: child.submittedAt,
  reviewedAt: child.reviewedAt,
  archived: child.archived,
  revision: child.revision,
});
