import { render } from '@testing-library/react-native';
import { NavigationBar } from 'expo-navigation-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { COLOURS } from './colours';
import { SystemAppearance } from './SystemAppearance';
import { ThemeProvider } from './ThemeProvider';

jest.mock('expo-navigation-bar', () => ({ NavigationBar: jest.fn(() => null) }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn(() => Promise.resolve()) }));

function renderInDarkTheme() {
  return render(
    <ThemeProvider appearance="dark">
      <SystemAppearance onError={jest.fn()} />
    </ThemeProvider>,
  );
}

it("gives the window the theme's background colour", async () => {
  await renderInDarkTheme();

  expect(setBackgroundColorAsync).toHaveBeenLastCalledWith(COLOURS.dark.background);
});

it('uses light navigation buttons in the dark theme', async () => {
  await renderInDarkTheme();

  expect(jest.mocked(NavigationBar).mock.lastCall?.[0]).toEqual({ style: 'light' });
});
