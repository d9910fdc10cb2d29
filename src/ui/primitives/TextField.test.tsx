import { render, screen } from '@testing-library/react-native';
import { TextField } from './TextField';

it('counts an emoji as one character', async () => {
  await render(<TextField label="Name" value="Gym 💪" characterLimit={30} />);

  expect(screen.getByText('5/30')).toBeOnTheScreen();
});

it('shows the error as an alert', async () => {
  await render(<TextField label="Name" value="" error="Enter a name." />);

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.');
});
