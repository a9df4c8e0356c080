import { localDateOf } from '@cards/domain/calendar';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Providers } from '@/components/Providers';
import { SessionContext } from '@/hooks/useSession';
import { dispatch } from '@/services/commands';
import { currentSession, startSession } from '@/services/session';
import { CreateWorkspaceScreen } from './account/CreateWorkspaceScreen';
import { JoinScreen } from './account/JoinScreen';
import { SignInScreen } from './account/SignInScreen';
import { ActivityTab } from './activity/ActivityTab';
import { BoardsScreen } from './boards/BoardsScreen';
import { CardScreen } from './card/CardScreen';
import { ChecklistTab } from './checklist/ChecklistTab';
import { QuickAddSheet } from './quickAdd/QuickAddSheet';
import { SearchScreen } from './search/SearchScreen';
import { SettingsScreen } from './settings/SettingsScreen';
import { NotSavedScreen } from './shell/NotSavedScreen';
import { PickSheet } from './today/PickSheet';
import { TodayScreen } from './today/TodayScreen';

const mockUser = { kind: 'user', id: 'me', name: 'Noor', email: 'noor@example.com', isAdmin: true, roleIds: [] };

jest.mock('expo-router', () => ({ router: {}, useLocalSearchParams: () => ({ id: 'card' }) }));
jest.mock('expo-secure-store', () => ({ setItemAsync: jest.fn(), getItemAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => jest.requireActual('crypto').randomFillSync(bytes) }));
// axios's browser build probes fetch on import, which Expo's stand-in for streams does not survive.
jest.mock('axios', () => ({ create: jest.fn() }));
jest.mock('@/services/storage/pageLog', () => ({
  openPageLog: async () => ({
    readFirstScreen: async () => undefined,
    readAfter: async () => [{ position: 1, text: JSON.stringify({ boardIds: [], applied: [], changes: [mockUser] }) }],
  }),
}));

beforeAll(async () => {
  await startSession('http://127.0.0.1:4000', { accessToken: '', refreshToken: '', user: mockUser });
  await currentSession().engine.hydrate();
  dispatch('createBoard', { id: 'board', name: 'Installations' });
  dispatch('createStage', { id: 'stage', boardId: 'board', name: 'On site' });
  dispatch('createCard', { id: 'card', stageId: 'stage', title: 'Install panel', startDate: localDateOf(new Date()) });
});

const show = (element) =>
  render(
    <SessionContext value={currentSession()}>
      <Providers>{element}</Providers>
    </SessionContext>,
  );

test.each([
  ['Server address', SignInScreen],
  ['Company name', CreateWorkspaceScreen],
  ['Invite code', JoinScreen],
  ['On site', BoardsScreen],
  ['Resources', CardScreen],
  ['Search by title or card number', SearchScreen],
  ['Sign out', SettingsScreen],
  [/Noor created this card/, () => <ActivityTab cardId="card" />],
  ['No items yet', () => <ChecklistTab cardId="card" />],
  [/Coming up/, () => <PickSheet date="2001-01-01" title="Pick" onClose={jest.fn()} />],
  ['Everything has been saved', NotSavedScreen],
  ['Installations · On site', () => <QuickAddSheet defaults={{}} onClose={jest.fn()} />],
])('a screen shows "%s"', async (text, Screen) => {
  show(<Screen />);
  // A field's label is drawn, but hidden from screen readers, which read the input's own name.
  expect(await screen.findByText(text, { includeHiddenElements: true }, { timeout: 20_000 })).toBeTruthy();
});

test('a tick on Today finishes the card and marks it pending', async () => {
  show(<TodayScreen />);
  fireEvent.press(await screen.findByRole('checkbox', { name: /Install panel/ }, { timeout: 20_000 }));
  expect(screen.getByText('1 of 1 done')).toBeTruthy();
  expect(screen.getByText('Pending')).toBeTruthy();
});
