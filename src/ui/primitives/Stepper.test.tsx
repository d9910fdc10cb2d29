import { render, screen, userEvent } from '@testing-library/react-native';
import { Stepper } from './Stepper';

it.each([
  ['Increase weight', 6],
  ['Decrease weight', 4],
])('changes the value by one on %s', async (name, expected) => {
  const onChange = jest.fn();
  await render(<Stepper label="weight" value={5} min={1} max={10} onChange={onChange} />);

  await userEvent.press(screen.getByRole('button', { name }));

  expect(onChange).toHaveBeenCalledWith(expected);
});

it.each([
  ['Increase weight', 10],
  ['Decrease weight', 1],
])('disables %s at the limit %i', async (name, value) => {
  await render(<Stepper label="weight" value={value} min={1} max={10} onChange={jest.fn()} />);

  expect(screen.getByRole('button', { name })).toBeDisabled();
});
