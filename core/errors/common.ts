export const COMMON_ERRORS = {
  invalid_input: [400, 'The request is not valid.'],
  unauthorized: [401, 'Sign in to go on.'],
  locked: [403, 'This needs a membership.'],
  not_found: [404, 'There is nothing here.'],
  too_large: [413, 'The request is too large.'],
  rate_limited: [429, 'Too many tries. Wait a little and try again.'],
  internal: [500, 'Something went wrong on our side.'],
  unavailable: [503, 'Remanso is briefly unavailable. Try again.'],
} as const;
