export const search = {
  field: 'Search cards',
  hint: 'Search by title or card number',
} as const;
