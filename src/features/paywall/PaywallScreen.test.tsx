import { screen } from '@testing-library/react-native';
import { createTestContext, type TestContext } from '../../../tests/helpers/createTestContext';
import {
  advanceTimers,
  emitLifecycleEvent,
  pressButton,
  pressControl,
  renderApp,
} from '../../../tests/helpers/renderApp';
import { addTestImports } from '../../../tests/helpers/reviews';
import { FREE_IMPORTS_PER_MONTH } from '../../domain/quota/importQuota';

type StoreAccount = Partial<ReturnType<TestContext['storeAccount']['getState']>>;

async function pressHistoryLock() {
  await pressButton(/^\d+ Momentum/);
  await pressButton('Unlock your history');
}

async function openPaywall(storeAccount: StoreAccount = {}) {
  const context = await createTestContext();
  context.storeAccount.setState(storeAccount);
  await renderApp(context);
  await pressHistoryLock();
  return context;
}

function getButton(name: string) {
  return screen.getByRole('button', { name });
}

function queryHistoryHeading() {
  return screen.queryByRole('heading', { name: 'Momentum history' });
}

describe('reason', () => {
  it('names the locked feature', async () => {
    await openPaywall();

    expect(screen.getByText('Your Momentum history comes with Pro.')).toBeOnTheScreen();
  });

  it('names the reset date of an exhausted quota', async () => {
    const context = await createTestContext({ now: '2027-05-11T09:00' });
    await addTestImports(context, FREE_IMPORTS_PER_MONTH);
    await renderApp(context);

    await pressButton('Scan');

    expect(screen.getByText(/5 free imports\. They reset on 1 June\./)).toBeOnTheScreen();
  });
});

describe('plans', () => {
  it('shows no price and disables Subscribe while loading', async () => {
    await openPaywall({ billing: 'slow' });

    expect(screen.getByRole('progressbar', { name: 'Loading plans' })).toBeOnTheScreen();
    expect(screen.queryByText(/£/)).not.toBeOnTheScreen();
    expect(getButton('Subscribe')).toBeDisabled();
  });

  it('states the intro offer, price, renewal and cancellation of the preselected plan', async () => {
    await openPaywall();

    expect(
      screen.getByText(/^7 days free, then £19\.99 a year\. Renews automatically until you cancel/),
    ).toBeOnTheScreen();
  });

  it('states the terms of a newly selected plan', async () => {
    await openPaywall();

    await pressControl('radio', /^Monthly/);

    expect(screen.getByText(/^£2\.99 a month\. Renews/)).toBeOnTheScreen();
  });

  it('offers only Close and Restore after a failure', async () => {
    await openPaywall({ billing: 'failing' });

    expect(screen.getAllByRole('button')).toEqual([getButton('Close'), getButton('Restore')]);
  });

  it('keeps the loaded plans when the store fails on foreground', async () => {
    const context = await openPaywall();

    context.storeAccount.setState({ billing: 'failing' });
    await emitLifecycleEvent(context, 'foreground');

    expect(screen.getByText('£19.99 / year')).toBeOnTheScreen();
  });

  it('reports a failure when the request times out', async () => {
    const context = await createTestContext();
    jest.spyOn(context.billing, 'getPlans').mockReturnValue(new Promise(() => undefined));
    await renderApp(context);
    await pressHistoryLock();

    await advanceTimers(21_000);

    expect(screen.getByText('Plans didn’t load')).toBeOnTheScreen();
  });
});

describe('purchase', () => {
  it('continues to the locked feature', async () => {
    await openPaywall();

    await pressButton('Subscribe');

    expect(screen.getByText('Inktrail Pro is unlocked. Enjoy!')).toBeOnTheScreen();
    expect(queryHistoryHeading()).toBeOnTheScreen();
  });

  it('shows progress and blocks Restore until the store answers', async () => {
    const context = await openPaywall();
    context.storeAccount.setState({ billing: 'slow' });

    await pressButton('Subscribe');

    expect(getButton('Subscribe')).toBeBusy();
    expect(getButton('Restore')).toBeDisabled();
  });

  it('charges the selected plan once for a double tap', async () => {
    const context = await openPaywall();
    const purchase = jest.spyOn(context.billing, 'purchase');
    context.storeAccount.setState({ billing: 'slow' });
    await pressControl('radio', /^Monthly/);

    await pressButton('Subscribe');
    await pressButton('Subscribe');

    expect(purchase.mock.calls).toEqual([['monthly']]);
  });

  it('allows another attempt after a cancellation', async () => {
    await openPaywall({ purchase: 'cancelled' });

    await pressButton('Subscribe');

    expect(screen.getByText('Purchase cancelled. You weren’t charged.')).toBeOnTheScreen();
    expect(getButton('Subscribe')).toBeEnabled();
  });

  it('blocks another attempt while approval is pending', async () => {
    await openPaywall({ purchase: 'pending' });

    await pressButton('Subscribe');

    expect(screen.getByText(/waiting for approval/)).toBeOnTheScreen();
    expect(getButton('Subscribe')).toBeDisabled();
  });

  it('continues on foreground once a pending purchase has completed', async () => {
    const context = await openPaywall({ purchase: 'pending' });
    await pressButton('Subscribe');

    context.storeAccount.setState({ billing: 'active' });
    await emitLifecycleEvent(context, 'foreground');

    expect(queryHistoryHeading()).toBeOnTheScreen();
  });

  it('unlocks without navigating when it completes after Close', async () => {
    const context = await openPaywall({ purchase: 'pending' });
    await pressButton('Subscribe');
    await pressButton('Close');

    context.storeAccount.setState({ billing: 'active' });
    await emitLifecycleEvent(context, 'foreground');
    await pressButton(/^\d+ Momentum/);

    expect(getButton('See your history')).toBeOnTheScreen();
    expect(queryHistoryHeading()).not.toBeOnTheScreen();
  });

  it('continues only after the user leaves the Terms page', async () => {
    const context = await openPaywall();
    await pressButton('Terms');
    context.storeAccount.setState({ billing: 'active' });
    await emitLifecycleEvent(context, 'foreground');

    await pressButton('Back');

    expect(queryHistoryHeading()).toBeOnTheScreen();
  });
});

it('says so when there is nothing to restore', async () => {
  await openPaywall();

  await pressButton('Restore');

  expect(screen.getByText(/^No active subscription/)).toBeOnTheScreen();
});

it.each(['Subscribe', 'Restore'])('reports an unreachable store after %s', async (buttonName) => {
  const context = await openPaywall();
  context.storeAccount.setState({ billing: 'failing' });

  await pressButton(buttonName);

  expect(screen.getByText('Store unavailable, try again.')).toBeOnTheScreen();
});
