export const LEARNING_ERRORS = {
  teachers_only: [403, 'This is for verified teachers.'],
  already_teacher: [409, 'This account is already a verified teacher.'],
  not_a_teacher: [409, 'No verified teacher has this address.'],
  request_settled: [409, 'The request cannot be given this status.'],
} as const;
