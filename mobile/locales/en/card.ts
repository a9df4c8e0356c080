export const card = {
  status: 'Status',
  title: 'Title',
  description: 'Description',
  start: 'Start',
  end: 'End',
  stage: 'Stage',
  resources: 'Resources',
  locked: 'Locked',
  lockedBy: 'Locked by {{name}}',
  gone: 'This card is gone, or you have no access to it',
  info: 'Info',
  checklist: 'Checklist',
} as const;
