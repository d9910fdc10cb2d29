import { render, screen, within } from '@testing-library/react-native';
import { ListRow } from './ListRow';
import { Toggle } from './Toggle';

it('includes the value in its accessible name', async () => {
  await render(<ListRow label="Day starts at" value="04:00" onPress={jest.fn()} />);

  expect(screen.getByRole('button')).toHaveAccessibleName('Day starts at, 04:00');
});

it('renders a trailing control outside its own button', async () => {
  const toggle = <Toggle label="Keep" isOn onChange={jest.fn()} />;

  await render(<ListRow label="Buy candles" onPress={jest.fn()} trailing={toggle} />);

  expect(screen.getByRole('switch', { name: 'Keep' })).toBeChecked();
  expect(within(screen.getByRole('button')).queryByRole('switch')).toBeNull();
});
