import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { ActionFooter } from '../primitives/ActionFooter';
import { Button } from '../primitives/Button';
import { OverlayProvider } from './OverlayProvider';
import { useToast } from './useToast';

const FOOTER_HEIGHT = 160;

type Routes = { WithFooter: undefined; WithoutFooter: undefined };

const Stack = createNativeStackNavigator<Routes>();
const navigationRef = createNavigationContainerRef<Routes>();

function ScreenWithFooter() {
  const { showToast } = useToast();
  return (
    <ActionFooter>
      <Button label="Save" onPress={() => showToast({ message: 'Saved' })} />
    </ActionFooter>
  );
}

function ScreenWithoutFooter() {
  return null;
}

async function showToastOverFooter() {
  await render(
    <NavigationContainer ref={navigationRef}>
      <OverlayProvider>
        <Stack.Navigator>
          <Stack.Screen name="WithFooter" component={ScreenWithFooter} />
          <Stack.Screen name="WithoutFooter" component={ScreenWithoutFooter} />
        </Stack.Navigator>
      </OverlayProvider>
    </NavigationContainer>,
  );
  await fireEvent(screen.getByTestId('action-footer'), 'layout', {
    nativeEvent: { layout: { height: FOOTER_HEIGHT } },
  });
  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

function getToastBottom() {
  return StyleSheet.flatten(screen.getByTestId('toast-host').props.style).bottom;
}

it("positions the toast above the focused screen's footer", async () => {
  await showToastOverFooter();

  expect(getToastBottom()).toBeGreaterThan(FOOTER_HEIGHT);
});

it('ignores the footer of a screen that lost focus', async () => {
  await showToastOverFooter();

  await act(() => navigationRef.navigate('WithoutFooter'));

  expect(getToastBottom()).toBeLessThan(FOOTER_HEIGHT);
});
