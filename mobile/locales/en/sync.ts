export const sync = {
  offline: 'Offline',
  waiting: '{{count}} waiting',
  signedOut: 'Your sign-in has expired. Sign in again',
  full_server: 'The server has no room left',
  full_device: 'This device has no room left',
  notSaved: 'Not saved',
  notSavedCount: '{{count}} not saved',
  rolledBack: 'Change undone',
  nothingRefused: 'Everything has been saved',
  copy: 'Copy',
  copied: 'Copied',
  discard: 'Discard',
} as const;
