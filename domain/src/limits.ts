export const LIMITS = {
  name: 100,
  title: 500,
  description: 20_000,
  comment: 20_000,
  checklistItems: 1_000,
  attachments: 500,
  bulkCards: 500,
  boards: 500,
  /** Ids in one list: a card's resources or labels, a user's roles. */
  ids: 500,
  hours: 100_000,
  weight: 1_000,
  jsonBytes: 1024 * 1024,
  fileBytes: 20 * 1024 * 1024,
  imagePixels: 100_000_000,
  passwordMin: 8,
  passwordMax: 200,
} as const;

/** How far back a phone gets every thread without opening it. */
export const CACHED_DAYS = 14;
