import { screen } from '@testing-library/react-native';
import { createTestContext, type TestContext } from '../../../tests/helpers/createTestContext';
import { pressButton, pressControl, pressTab, pressTwice, renderApp } from '../../../tests/helpers/renderApp';
import { setProgress, setSubscription } from '../../../tests/helpers/rewards';
import { buyCosmetic } from '../../services/cosmetics/cosmeticWrites';
import { getWardrobe } from '../../services/cosmetics/getWardrobe';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
  await setProgress(context, { coins: 100 });
});

async function tryOnHat(tileName: string) {
  await renderApp(context);
  await pressTab('Adventure');
  await pressButton('Wardrobe');
  await pressControl('radio', tileName);
}

it('tries an item on without buying it', async () => {
  await tryOnHat('Beanie, 30 coins');

  expect(screen.getByRole('radio', { name: 'Beanie, 30 coins' })).toBeChecked();
  expect(await getWardrobe(context)).toMatchObject({ coins: 100, ownedCosmetics: [] });
});

it('charges once for a double tap on the buy button', async () => {
  await tryOnHat('Beanie, 30 coins');

  await pressTwice(context, screen.getByRole('button', { name: 'Get Beanie for 30 coins' }));

  expect(screen.getByRole('img', { name: 'Balance: 70 coins' })).toBeOnTheScreen();
});

it('puts no unequip button in place of the buy button', async () => {
  await tryOnHat('Beanie, 30 coins');

  await pressButton('Get Beanie for 30 coins');

  expect(screen.getByRole('radio', { name: 'Beanie, Wearing' })).toBeChecked();
  expect(screen.queryByRole('button', { name: 'Take off hat' })).toBeNull();
});

it('keeps the selection and shows an error when a purchase cannot be saved', async () => {
  await tryOnHat('Beanie, 30 coins');
  context.sqlConnection.failWrites();

  await pressButton('Get Beanie for 30 coins');

  expect(screen.getByRole('alert')).toHaveTextContent(/try again/i);
  expect(screen.getByRole('radio', { name: 'Beanie, 30 coins' })).toBeChecked();
});

it('says how many coins are missing', async () => {
  await tryOnHat('Party hat, 110 coins');

  expect(screen.getByText('You need 10 more coins.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Get Party hat for 110 coins' })).toBeDisabled();
});

it('takes off the equipped hat', async () => {
  await buyCosmetic(context, 'hat-beanie');
  await tryOnHat('Beanie, Wearing');

  await pressButton('Take off hat');

  expect(screen.getByRole('radio', { name: 'No hat, Wearing' })).toBeChecked();
});

it('offers a premium item for coins after the purchase of Pro', async () => {
  await tryOnHat('Daisy chain, 70 coins, needs Pro');

  await pressButton('Unlock with Pro');
  await pressButton('Subscribe');

  expect(screen.getByRole('button', { name: 'Get Daisy chain for 70 coins' })).toBeEnabled();
});

it('equips a lapsed item after a renewal', async () => {
  await setSubscription(context, 'active');
  await buyCosmetic(context, 'hat-flowers');
  await setSubscription(context, 'expired');
  await tryOnHat('Daisy chain, Owned, needs Pro');

  await pressButton('Renew Pro');
  await pressButton('Subscribe');

  expect(screen.getByRole('radio', { name: 'Daisy chain, Wearing' })).toBeChecked();
});
