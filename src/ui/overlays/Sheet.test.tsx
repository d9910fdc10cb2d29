import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Platform, Text } from 'react-native';
import { OverlayWrapper } from '../../../tests/helpers/OverlayWrapper';
import { Button } from '../primitives/Button';
import { TextField } from '../primitives/TextField';
import { Sheet } from './Sheet';

const INCLUDING_HIDDEN = { includeHiddenElements: true };

function NameField() {
  const [name, setName] = useState('');
  return <TextField label="Name" value={name} onChangeText={setName} />;
}

function AreaEditor({ confirmClose }: { confirmClose?: () => Promise<boolean> }) {
  const [isFormOpen, setIsFormOpen] = useState(false);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const closeForm = () => setIsFormOpen(false);
  return (
    <>
      <Button label="Edit" onPress={() => setIsFormOpen(true)} />
      <Sheet
        isOpen={isFormOpen}
        onClose={closeForm}
        confirmClose={confirmClose}
        title="Edit area"
        footer={<Button label="Save" onPress={closeForm} />}
      >
        <NameField />
        <Button label="Choose colour" onPress={() => setIsPickerOpen(true)} />
        <Sheet isOpen={isPickerOpen} onClose={() => setIsPickerOpen(false)} title="Colour">
          <Text>Blue</Text>
        </Sheet>
      </Sheet>
    </>
  );
}

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function openForm(confirmClose?: () => Promise<boolean>) {
  await render(<AreaEditor confirmClose={confirmClose} />, { wrapper: OverlayWrapper });
  await pressButton('Edit');
  await screen.findByRole('heading', { name: 'Edit area' });
}

async function openPicker() {
  await pressButton('Choose colour');
  await screen.findByText('Blue');
}

it('does not mount its content while closed', async () => {
  await render(<AreaEditor />, { wrapper: OverlayWrapper });

  expect(screen.queryByText('Name', INCLUDING_HIDDEN)).toBeNull();
});

it.each(['Save', 'Close', 'Dismiss'])('unmounts its content after %s is pressed', async (buttonName) => {
  await openForm();

  await pressButton(buttonName);

  expect(screen.queryByText('Name', INCLUDING_HIDDEN)).toBeNull();
});

it('closes on the screen reader escape gesture', async () => {
  await openForm();

  await fireEvent(screen.getByLabelText('Edit area'), 'accessibilityEscape');

  expect(screen.queryByText('Name', INCLUDING_HIDDEN)).toBeNull();
});

it('opens again with fresh content after closing', async () => {
  await openForm();
  await userEvent.type(screen.getByLabelText('Name'), 'Gym');
  await pressButton('Close');

  await pressButton('Edit');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('');
});

it('hides the screen from screen readers while open', async () => {
  await openForm();

  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});

it('hides a covered sheet from screen readers', async () => {
  await openForm();

  await openPicker();

  expect(screen.queryByLabelText('Name')).toBeNull();
});

it('keeps typed text while another sheet covers it', async () => {
  await openForm();
  await userEvent.type(screen.getByLabelText('Name'), 'Gym');
  await openPicker();

  await pressButton('Close');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Gym');
});

it('stays open when confirmClose resolves with false', async () => {
  await openForm(() => Promise.resolve(false));

  await pressButton('Dismiss');

  expect(screen.getByLabelText('Name')).toBeOnTheScreen();
});

it('closes when confirmClose resolves with true', async () => {
  await openForm(() => Promise.resolve(true));

  await pressButton('Dismiss');

  expect(await screen.findByRole('button', { name: 'Edit' })).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  it('closes only the top sheet on the back button', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openForm();
    await openPicker();

    await act(() => addListener.mock.lastCall?.[1]());

    expect(screen.queryByText('Blue', INCLUDING_HIDDEN)).toBeNull();
    expect(screen.getByLabelText('Name')).toBeOnTheScreen();
  });
}
