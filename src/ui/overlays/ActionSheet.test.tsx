import { render, screen, userEvent } from '@testing-library/react-native';
import { OverlayWrapper } from '../../../tests/helpers/OverlayWrapper';
import { ActionSheet, type SheetAction } from './ActionSheet';

it('closes before it runs the pressed action', async () => {
  const calls: string[] = [];
  const actions: SheetAction[] = [
    { label: 'Move', icon: 'folder', onPress: () => calls.push('move') },
    { label: 'Delete', icon: 'trash-2', onPress: () => calls.push('delete') },
  ];
  await render(<ActionSheet isOpen title="Task" actions={actions} onClose={() => calls.push('close')} />, {
    wrapper: OverlayWrapper,
  });

  await userEvent.press(await screen.findByRole('button', { name: 'Delete' }));

  expect(calls).toEqual(['close', 'delete']);
});
