export const quickAdd = {
  noDate: 'No date',
  date: 'Date',
  added: 'Card added',
} as const;
