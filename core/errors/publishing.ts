export const PUBLISHING_ERRORS = {
  publication_faults: [422, 'Nothing was published, because of these faults.'],
  unusable_media: [422, 'The file cannot be used.'],
  still_in_use: [409, 'An item still names this.'],
} as const;
