import { render, screen, userEvent } from '@testing-library/react-native';
import { Checkbox } from './Checkbox';

it.each([true, false])('reports the opposite of isChecked=%s when pressed', async (isChecked) => {
  const onChange = jest.fn();
  await render(<Checkbox label="Run 5k" isChecked={isChecked} onChange={onChange} />);

  await userEvent.press(screen.getByRole('checkbox', { name: 'Run 5k', checked: isChecked }));

  expect(onChange).toHaveBeenCalledWith(!isChecked);
});
