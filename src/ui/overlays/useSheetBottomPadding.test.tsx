import { renderHook } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme/spacing';
import { useSheetBottomPadding } from './useSheetBottomPadding';

const BOTTOM_INSET = 48;

async function getPadding({ isKeyboardVisible }: { isKeyboardVisible: boolean }) {
  jest.mocked(useSafeAreaInsets).mockReturnValue({ top: 0, right: 0, bottom: BOTTOM_INSET, left: 0 });
  jest.mocked(useKeyboardState).mockReturnValue(isKeyboardVisible);
  const { result } = await renderHook(useSheetBottomPadding);
  return result.current;
}

it('includes the bottom inset while the keyboard is hidden', async () => {
  expect(await getPadding({ isKeyboardVisible: false })).toBe(spacing.md + BOTTOM_INSET);
});

it('omits the bottom inset while the keyboard is visible', async () => {
  expect(await getPadding({ isKeyboardVisible: true })).toBe(spacing.md);
});
