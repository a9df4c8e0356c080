export const admin = {
  invite: 'Invite a colleague',
  inviteHint: 'Your colleague chooses “Join by invite code” and enters this. It works for 7 days.',
} as const;
