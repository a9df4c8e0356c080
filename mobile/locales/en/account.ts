export const account = {
  signIn: 'Sign in',
  createWorkspace: 'Create workspace',
  join: 'Join by invite code',
  joinAction: 'Join',
  email: 'E-mail',
  password: 'Password',
  name: 'Your name',
  workspaceName: 'Company name',
  code: 'Invite code',
  server: 'Server address',
  badEmail: 'Enter an address such as name@example.com',
  badServer: 'Start the address with https:// or http://',
} as const;
