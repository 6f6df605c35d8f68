export default {
  checkFields: 'Please check: {{fields}}',
  listSeparator: ', ',
  standing: {
    no_profile: {
      title: 'Set up your sharer profile',
      text: 'Tell askers what you can talk about, and when.',
      action: 'Set up',
    },
    no_child: {
      title: 'Register your child',
      text: 'You appear in search once enrollment is verified.',
      action: 'Register',
    },
    proof_missing: {
      title: 'Proof of enrollment is missing',
      text: 'The review starts when your document arrives.',
      action: 'Add proof',
    },
    proof_requested: {
      title: 'The operator asked for new proof',
      text: 'You are back in search once it is approved.',
      action: 'Add proof',
    },
    pending: {
      title: 'Under review',
      text: 'You appear in search once the operator approves your child.',
      action: 'View',
    },
    rejected: {
      title: 'Your proof was not accepted',
      text: 'See the reason and send it again.',
      action: 'See why',
    },
    hidden: {
      title: 'You are hidden from search',
      text: 'Askers can find you once a verified child is shown.',
      action: 'Change',
    },
    paused: {
      title: 'Your profile is paused',
      text: 'Askers can’t find you. Existing chats and bookings go on.',
      action: 'Resume',
    },
  },
  setup: {
    title: 'Sharer profile',
    nickname: 'Nickname',
    intro: 'Introduction',
    introExample:
      'For example: our child sat four exams. Ask me how we planned the first week of February.',
    introHint: 'Leave out real names and contact details.',
    quoted: '“{{text}}”',
    privacyDialog: {
      title: 'Could this identify your child?',
      message:
        'Your introduction mentions {{details}}. It is shown beside the school and grade, so someone at the school could tell who your child is.',
      action: 'Save as it is',
      cancel: 'Edit introduction',
    },
    topics: 'What you can talk about',
    price: 'Honorarium for a 30-minute call',
    priceHint: 'The operator pays you in full. Askers pay nothing.',
    lower: 'Lower by {{step}}',
    raise: 'Raise by {{step}}',
    availability: 'Weekly availability (Japan time)',
    availabilityHint:
      'Tap the hours that usually suit you, or an hour on the left for every day. Askers can still suggest other times.',
    cell: '{{day}} {{hours}}',
    everyDay: 'Every day {{hours}}',
    earlier: 'Show earlier hours',
    saveAndContinue: 'Save and continue',
  },
  children: {
    title: 'Children',
    add: 'Register a child',
    emptyTitle: 'No child registered yet',
    emptyText: 'Register your child with a school document, and askers can find you.',
    entered: 'Entered in {{year}}',
    states: {
      pending: 'The operator is checking your document. We’ll let you know the result.',
      proof_missing: 'Your document has not arrived, so the review has not started.',
      archived: 'Moved past grade 3, and no longer shown in search.',
    },
    proofNeeded: 'Proof needed',
    rejectReason: 'Reason from the operator',
    proofRequest: 'The operator asked for new proof',
    resubmit: 'Resubmit',
    addProof: 'Add proof',
    hide: 'Hide from search',
    hideDetail: 'Existing chats and bookings go on.',
    remove: 'Remove',
    removed: 'Removed',
    removeDialog: {
      title: 'Remove this child?',
      message:
        'The details and the document are erased, and you leave this school’s search. Existing chats and bookings go on.',
      action: 'Remove',
    },
  },
  child: {
    newTitle: 'Register your child',
    editTitle: 'Your child’s details',
    privacy:
      'We never ask for your child’s name. Askers see the class only after you accept their request.',
    school: 'School',
    changeSchool: 'Change',
    grade: 'Current grade',
    entryYear: 'Year of entry',
    cramSchool: 'Cram school attended',
    examClass: 'Class or course at exam time',
    examClassExample: 'For example, α1 or S course',
    satSchools: 'Other schools whose exam they sat',
    satSchoolsHint:
      'Up to {{max}}. We don’t ask for results. Askers see only a school that they searched for, marked as self-reported.',
    removeSchool: 'Remove {{school}}',
    sibling:
      'Your children appear under one nickname, so people can tell that they are siblings. You can hide each child from search, under Children.',
    transferDialog: {
      title: 'Did your child transfer in?',
      message: 'You chose {{entryYear}}. A child in the {{grade}} usually entered in {{usual}}.',
      action: 'Yes, a transfer',
      cancel: 'Correct the year',
    },
    reviewAgain:
      'A new school, grade or document is reviewed again. Until then, this child is not shown in search.',
    submit: 'Submit for review',
  },
  proof: {
    label: 'Proof of enrollment',
    guide: 'A school document, such as a grade newsletter, that shows:',
    checks: {
      schoolName: 'The school’s name',
      issueDate: 'An issue date within the last 12 months',
      grade: 'The grade',
    },
    cover: 'Cover other children’s names and faces.',
    kept: 'The image is kept without its location data. Only the operator sees it.',
    erased:
      'It is erased when you replace it, remove this child or delete your account, or when your child finishes junior high. The operator’s backups may hold it longer.',
    onFile: 'Your document is on file. Add an image only to replace it.',
    chosen: 'The chosen document',
    discard: 'Remove this image',
    camera: 'Take a photo',
    library: 'Choose a photo',
    file: 'Choose a file',
    denied: {
      camera: 'The camera is not allowed for this app. You can choose a file instead.',
      library: 'Photos are not allowed for this app. You can choose a file instead.',
    },
    unreadable:
      'This could not be opened as an image. Choose a JPEG or PNG, or take a photo of the document.',
  },
  earnings: {
    monthTotal: 'Total for {{month}}',
    unpaidTotal: 'Unpaid, all months',
    howPaid:
      'The operator pays honoraria outside the app, and will write to your e-mail address to arrange it. Months are in Japan time.',
    closed: 'This will not be paid. The operator’s reason: {{reason}}',
    calls_one: '{{count}} call',
    calls_other: '{{count}} calls',
    paidOn: 'Paid on {{date}}',
    emptyTitle: 'No honoraria yet',
    emptyText: 'Each call of 5 minutes or more is listed here.',
    emptyAction: 'See requests',
  },
};
