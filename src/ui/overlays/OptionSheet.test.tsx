import { render, screen, userEvent } from '@testing-library/react-native';
import { OverlayWrapper } from '../../../tests/helpers/OverlayWrapper';
import { OptionSheet } from './OptionSheet';

const OPTIONS = [
  { label: 'No reminder', value: null },
  { label: 'On time', value: 0 },
];

async function renderOptionSheet(onSelect = jest.fn()) {
  await render(
    <OptionSheet
      isOpen
      title="Reminder"
      options={OPTIONS}
      value={null}
      onSelect={onSelect}
      onClose={jest.fn()}
    />,
    { wrapper: OverlayWrapper },
  );
}

it('checks the option that has the current value', async () => {
  await renderOptionSheet();

  expect(await screen.findByRole('radio', { checked: true })).toHaveAccessibleName('No reminder');
});

it('reports the value of the pressed option', async () => {
  const onSelect = jest.fn();
  await renderOptionSheet(onSelect);

  await userEvent.press(await screen.findByRole('radio', { name: 'On time' }));

  expect(onSelect).toHaveBeenCalledWith(0);
});
