export const checklist = {
  add: 'Add an item, or paste a list',
  empty: 'No items yet',
  options: 'Options for {{text}}',
  deleted: 'Item deleted',
} as const;
