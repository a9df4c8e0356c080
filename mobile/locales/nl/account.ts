import type { account as english } from '../en/account';
import type { Translated } from '../translated';

export const account: Translated<typeof english> = {
  signIn: 'Inloggen',
  createWorkspace: 'Werkruimte maken',
  join: 'Meedoen met uitnodigingscode',
  joinAction: 'Meedoen',
  email: 'E-mail',
  password: 'Wachtwoord',
  name: 'Je naam',
  workspaceName: 'Bedrijfsnaam',
  code: 'Uitnodigingscode',
  server: 'Serveradres',
  badEmail: 'Vul een adres in zoals naam@example.com',
  badServer: 'Begin het adres met https:// of http://',
};
