export const MEMBERSHIP_ERRORS = {
  annual_only: [403, 'The journal comes with the annual plan.'],
  purchase_claimed: [409, 'This purchase belongs to another account.'],
  purchase_refunded: [409, 'This purchase was refunded.'],
  receipt_invalid: [422, 'This is not a receipt for a Remanso plan.'],
  store_unavailable: [503, 'The store did not answer. Try again.'],
} as const;
