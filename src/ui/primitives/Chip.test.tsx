import { render, screen, userEvent } from '@testing-library/react-native';
import { Chip } from './Chip';

it('calls only onRemove when the remove button is pressed', async () => {
  const onPress = jest.fn();
  const onRemove = jest.fn();
  await render(<Chip label="Tomorrow" onPress={onPress} onRemove={onRemove} />);

  await userEvent.press(screen.getByRole('button', { name: 'Remove Tomorrow' }));

  expect(onRemove).toHaveBeenCalledTimes(1);
  expect(onPress).not.toHaveBeenCalled();
});
