import { screen } from '@testing-library/react-native';
import { createFakeDependencies } from '../fakes/createFakeDependencies';
import { pressButton, pressTab, renderApp } from '../helpers/renderApp';

/** The store account has a subscription, which this installation learns of only through Restore. */
async function restoreOnFreshInstall() {
  const dependencies = createFakeDependencies({ now: '2027-05-11T09:00' });
  dependencies.storeAccount.setState({ billing: 'active' });
  jest.spyOn(dependencies.billing, 'getEntitlement').mockResolvedValueOnce({ isPro: false, expiresAt: null });
  await renderApp(dependencies);
  for (const name of ['Get started', 'Continue', 'Not now']) await pressButton(name);

  await pressButton('Settings');
  await pressButton('See Pro');
  await pressButton('Restore');
  await pressButton('Back');
}

it('acceptance 9: Restore on a fresh install unlocks History', async () => {
  await restoreOnFreshInstall();

  await pressButton(/^\d+ Momentum/);
  await pressButton('See your history');

  expect(screen.getByRole('heading', { name: 'May 2027' })).toBeOnTheScreen();
});

it('acceptance 9: Restore on a fresh install makes premium boards selectable', async () => {
  await restoreOnFreshInstall();

  await pressTab('Adventure');
  await pressButton(/^Choose a board/);
  await pressButton(/^Starfall Ridge/);

  expect(screen.getByRole('button', { name: /^Choose a board\. Starfall Ridge/ })).toBeOnTheScreen();
});
