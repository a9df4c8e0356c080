export const today = {
  week: 'Week {{week}}',
  previous: 'Previous day',
  next: 'Next day',
  chooseDay: 'Choose a day',
  empty: 'Nothing planned for this day',
  addCard: 'Add card',
  progress: '{{done}} of {{total}} done',
  finish: 'Done: {{title}}',
  finished: 'Card done',
  backToToday: 'Back to today',
} as const;
