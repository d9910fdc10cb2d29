import { render, screen, userEvent } from '@testing-library/react-native';
import { Button } from './Button';

it.each([
  ['enabled', {}, 1],
  ['loading', { isLoading: true }, 0],
  ['disabled', { isDisabled: true }, 0],
])('reports a press only while enabled: %s', async (_state, props, expectedCallCount) => {
  const onPress = jest.fn();
  await render(<Button label="Import" onPress={onPress} {...props} />);

  await userEvent.press(screen.getByRole('button', { name: 'Import' }));

  expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
});
