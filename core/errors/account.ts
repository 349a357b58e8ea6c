export const ACCOUNT_ERRORS = {
  code_wrong: [400, 'That is not the code that we sent.'],
  code_expired: [400, 'That code no longer works. Ask for a new one.'],
  code_already_sent: [429, 'A code was sent less than a minute ago.'],
  address_refused: [400, 'Nothing can be delivered to that address.'],
  code_not_sent: [503, 'The code could not be sent. Try again.'],
  identity_refused: [401, 'The ID token is not valid for this sign-in.'],
  email_proof_needed: [409, 'Confirm an e-mail address with a code to go on.'],
  account_deleted: [401, 'This account was deleted.'],
} as const;
