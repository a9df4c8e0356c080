import { act, fireEvent, screen } from '@testing-library/react-native';
import { useFormik } from 'formik';
import { useState } from 'react';
import { BackHandler } from 'react-native';
import { confirm } from '@/services/confirm';
import { setLanguage } from '@/services/i18n';
import { showToast } from '@/services/toast';
import { renderInApp } from '@/testing/renderInApp';
import { Avatar } from './Avatar';
import { Button } from './Button';
import { Chip } from './Chip';
import { ChoiceSheet } from './ChoiceSheet';
import { FormField } from './FormField';
import { Header } from './Header';
import { IconTabs } from './IconTabs';
import { MenuSheet } from './MenuSheet';
import MonthPicker from './MonthPicker';
import { PromptSheet } from './PromptSheet';
import { ReorderList } from './ReorderList';
import { Ring } from './Ring';
import { Screen } from './Screen';
import { Segments } from './Segments';
import { StatusBadge } from './StatusBadge';
import { Tick } from './Tick';
import { ToggleRow } from './ToggleRow';

const press = (role: string, name: string) => act(async () => fireEvent.press(screen.getByRole(role, { name })));

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 6, 9) }));
afterEach(() => act(() => setLanguage('en')));

test('controls have a role, a name and a state, and report changes', async () => {
  const changed = jest.fn();
  const options = [
    { value: 'mine', label: 'My day', icon: 'sun' },
    { value: 'all', label: 'Colleagues', icon: 'users' },
  ] as const;
  renderInApp(
    <Screen
      scroll
      header={<Header back title="Install panels" />}
      footer={<Button busy label="Save" onPress={changed} />}
    >
      <Tick label="Rails level" checked onChange={changed} />
      <ToggleRow label="Locked" value={false} onChange={changed} />
      <Segments label="Whose" options={options} value="mine" onChange={changed} />
      <IconTabs tabs={options} value="all" onChange={changed} />
      <Chip label="Roof" onRemove={() => changed('removed')} />
      <Ring label="Checklist" value={0 / 0} />
      <Avatar name="Zoë 't Hart" labelled />
    </Screen>,
  );
  expect(screen.getByRole('checkbox', { name: 'Rails level' })).toBeChecked();
  expect(screen.getByRole('tab', { name: 'Colleagues' })).toBeSelected();
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 0 });
  expect(screen.getByText('ZH')).toBeOnTheScreen();

  await press('checkbox', 'Rails level');
  await press('switch', 'Locked');
  await press('radio', 'Colleagues');
  await press('tab', 'My day');
  await press('button', 'Remove Roof');
  expect(changed.mock.calls.flat()).toEqual([false, true, 'all', 'mine', 'removed']);
  expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
});

test('words follow the language', () => {
  renderInApp(<StatusBadge status="blocked" />);
  act(() => setLanguage('nl'));
  expect(screen.getByText('Geblokkeerd')).toBeOnTheScreen();
});

test('a form field shows its error after a submit', async () => {
  function Form() {
    const form = useFormik({ initialValues: { name: '' }, validate: () => ({ name: 'Needed' }), onSubmit() {} });
    return (
      <>
        <FormField form={form} name="name" label="Name" />
        <Button label="Send" onPress={form.submitForm} />
      </>
    );
  }
  renderInApp(<Form />);
  expect(screen.queryByText('Needed')).toBeNull();
  await press('button', 'Send');
  expect(screen.getByText('Needed')).toBeOnTheScreen();
});

test('a menu leads to a prompt, which guards typed text against the back button', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const renamed = jest.fn();
  function Flow() {
    const [open, setOpen] = useState<string | null>('menu');
    const close = () => setOpen(null);
    const actions = [{ label: 'Rename', icon: 'edit-2', onPress: () => setOpen('prompt') }] as const;
    if (open === 'menu') return <MenuSheet title="Card" actions={actions} onClose={close} />;
    return open && <PromptSheet title="Title" onSubmit={renamed} onClose={close} />;
  }
  renderInApp(<Flow />);
  await press('button', 'Rename');
  await press('button', 'Save');
  expect(screen.getByText('Fill this in')).toBeOnTheScreen();

  fireEvent.changeText(screen.getByDisplayValue(''), ' Seal duct ');
  await act(async () => listen.mock.lastCall[1]());
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  await press('button', 'Keep editing');
  await press('button', 'Save');
  expect(renamed).toHaveBeenCalledWith('Seal duct');
  expect(screen.queryByText('Title')).toBeNull();
});

test('a long choice is searched without case or accents', async () => {
  const changed = jest.fn();
  const options = ['Zoë', ...'ABCDEFGHI'].map((name) => ({ value: name, label: name }));
  renderInApp(
    <ChoiceSheet multiple title="People" options={options} value={['A']} onChange={changed} onClose={() => {}} />,
  );
  fireEvent.changeText(screen.getByLabelText('Search'), 'ZOE');
  expect(screen.getAllByRole('checkbox')).toHaveLength(1);
  await press('checkbox', 'Zoë');
  expect(changed).toHaveBeenCalledWith(['A', 'Zoë'], 'Zoë', true);
});

test('the calendar turns months and keeps to its limits', async () => {
  const picked = jest.fn();
  renderInApp(<MonthPicker value="2027-01-06" min="2027-01-05" onChange={picked} />);
  expect(screen.getByRole('radio', { name: 'Monday 4 January 2027' })).toBeDisabled();
  await press('button', 'Next month');
  await press('radio', 'Friday 12 February 2027');
  expect(picked).toHaveBeenCalledWith('2027-02-12');
});

test('a newer question cancels an open one', async () => {
  renderInApp(<Screen />);
  let answers;
  act(() => {
    answers = Promise.all([
      confirm({ title: 'One', confirmLabel: 'Yes' }),
      confirm({ title: 'Two', confirmLabel: 'Yes' }),
    ]);
  });
  await press('button', 'Yes');
  expect(await answers).toEqual([false, true]);
});

test('a toast runs its action and goes', async () => {
  const undo = jest.fn();
  renderInApp(<Screen />);
  act(() => showToast({ message: 'Deleted', actionLabel: 'Undo', onAction: undo }));
  await press('button', 'Undo');
  expect(undo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Deleted')).toBeNull();
});

test('rows can be reordered without dragging', () => {
  const moved = jest.fn();
  renderInApp(
    <ReorderList
      data={['a', 'b']}
      keyOf={String}
      labelOf={String}
      renderRow={(_, handle) => <>{handle}</>}
      onMove={moved}
    />,
  );
  const handle = screen.getByRole('button', { name: 'Reorder a' });
  fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName: 'moveUp' } });
  fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName: 'moveDown' } });
  expect(moved.mock.calls).toEqual([[0, 1]]);
});
