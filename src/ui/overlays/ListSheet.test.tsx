import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { OverlayWrapper } from '../../../tests/helpers/OverlayWrapper';
import { ListSheet } from './ListSheet';

it('mounts only the first rows of a long list', async () => {
  const titles = Array.from({ length: 1000 }, (_, index) => `Task ${index}`);

  await render(
    <ListSheet
      isOpen
      title="Parent"
      onClose={jest.fn()}
      data={titles}
      renderItem={({ item }) => <Text>{item}</Text>}
    />,
    { wrapper: OverlayWrapper },
  );

  expect(await screen.findByText('Task 0')).toBeOnTheScreen();
  expect(screen.queryByText('Task 999')).toBeNull();
});
