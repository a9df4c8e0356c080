export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = { badge: 7, chip: 12, button: 14, row: 16, card: 20, sheet: 24, round: 999 } as const;

export const size = {
  gutter: 16,
  /** The smallest thing a gloved thumb can hit. */
  target: 44,
  control: 48,
  row: 56,
  /** The widest that a list or a form gets on a tablet or desktop. */
  column: 680,
  tabBar: 64,
} as const;
