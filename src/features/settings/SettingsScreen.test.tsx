import { screen } from '@testing-library/react-native';
import { createTestContext, type TestContext } from '../../../tests/helpers/createTestContext';
import { emitLifecycleEvent, pressButton, pressControl, renderApp } from '../../../tests/helpers/renderApp';
import { readStoredValue, STORED_SETTINGS } from '../../repositories/storedValues';

async function openSettings(configureContext?: (context: TestContext) => void) {
  const context = await createTestContext({ now: '2027-05-11T09:00' });
  configureContext?.(context);
  await renderApp(context);
  await pressButton('Settings');
  return context;
}

function getStoredSettings({ keyValueStore }: TestContext) {
  return readStoredValue(keyValueStore, STORED_SETTINGS);
}

describe('subscription', () => {
  it.each([
    ['free', '5 of 5 imports left Resets on 1 Jun'],
    ['active', 'Active until 11 Jun'],
    ['expired', 'Pro ended on 10 May 5 of 5 imports left'],
  ] as const)('describes the %s store account as "%s"', async (billing, expectedText) => {
    await openSettings(({ storeAccount }) => storeAccount.setState({ billing }));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('names the end of the grace period while the store is unreachable', async () => {
    const context = await openSettings(({ storeAccount }) => storeAccount.setState({ billing: 'active' }));

    context.storeAccount.setState({ billing: 'failing' });
    context.clock.setNow('2027-06-12T09:00');
    await emitLifecycleEvent(context, 'foreground');

    expect(screen.getByText(/Pro stays on until 14 Jun/)).toBeOnTheScreen();
  });

  it('opens the management page of the store', async () => {
    const context = await openSettings();
    const openManagement = jest.spyOn(context.billing, 'openManagement');

    await pressButton('Manage subscription');

    expect(openManagement).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['active', 'Active until 11 Jun'],
    ['free', 'No active subscription was found for this store account.'],
    ['failing', 'Store unavailable, try again.'],
  ] as const)('restoring from the %s store account shows "%s"', async (billing, expectedText) => {
    const context = await openSettings();
    context.storeAccount.setState({ billing });

    await pressButton('Restore purchases');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('preferences', () => {
  it('saves the default reminder offset', async () => {
    const context = await openSettings();

    await pressButton(/^Default reminder, On time/);
    await pressControl('radio', '15 min before');

    expect(await getStoredSettings(context)).toMatchObject({ defaultReminderOffsetMin: 15 });
  });

  it('saves the reminder time of untimed tasks', async () => {
    const context = await openSettings();

    await pressButton(/^Reminder time, 09:00/);
    await pressButton('18:00');

    expect(await getStoredSettings(context)).toMatchObject({ untimedReminderTime: '18:00' });
  });

  it('saves the day start', async () => {
    const context = await openSettings();

    await pressButton(/^Day starts at, 04:00/);
    await pressControl('radio', 'Midnight');

    expect(await getStoredSettings(context)).toMatchObject({ dayStartHour: 0 });
  });

  it('saves the appearance', async () => {
    const context = await openSettings();

    await pressControl('radio', 'Dark');

    expect(await getStoredSettings(context)).toMatchObject({ appearance: 'dark' });
  });

  it('reports a failed save and keeps the previous value', async () => {
    const context = await openSettings();
    jest.spyOn(context.keyValueStore, 'setItem').mockRejectedValue(new Error('Disk full'));

    await pressControl('radio', 'Dark');

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
  });
});

describe('permissions', () => {
  it('shows notifications as allowed after the system prompt', async () => {
    await openSettings(({ notifications }) => {
      notifications.permission = 'undetermined';
    });

    await pressButton('Turn on');

    expect(screen.getByText('Allowed')).toBeOnTheScreen();
  });

  it('opens the system settings when notifications are blocked', async () => {
    const context = await openSettings(({ notifications }) => {
      notifications.permission = 'blocked';
    });

    await pressButton('Turn on');

    expect(context.device.systemSettingsOpenCount).toBe(1);
  });

  it('removes the exact alarm notice once the permission is granted', async () => {
    await openSettings(({ notifications }) => {
      notifications.allowsExactAlarms = false;
    });

    await pressButton('Allow exact alarms');

    expect(screen.queryByText(/exact alarms/)).not.toBeOnTheScreen();
  });
});
