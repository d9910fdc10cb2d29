import { createTestContext, launchTestContext } from '../../../tests/helpers/createTestContext';
import { DEFAULT_SETTINGS } from '../../domain/settings/Settings';
import { refreshPlannerDate } from '../launch/refreshPlannerDate';
import { updateSettings } from './updateSettings';

it('keeps both of two simultaneous edits after a restart', async () => {
  const context = await createTestContext();

  await Promise.all([
    updateSettings(context, { appearance: 'dark' }),
    updateSettings(context, { dayStartHour: 6 }),
  ]);

  const { settings } = (await launchTestContext(context)).session.getState();
  expect(settings).toMatchObject({ appearance: 'dark', dayStartHour: 6 });
});

it('does not move today backwards when the day start moves past the current hour', async () => {
  const context = await createTestContext({ now: '2027-05-11T09:00' });

  await updateSettings(context, { dayStartHour: 11 });

  expect((await launchTestContext(context)).session.getState().today).toBe('2027-05-11');
});

it('applies a later day start from the next day', async () => {
  const context = await createTestContext({ now: '2027-05-11T09:00' });
  await updateSettings(context, { dayStartHour: 11 });

  context.clock.setNow('2027-05-12T09:00');
  await refreshPlannerDate(context);

  expect(context.session.getState().today).toBe('2027-05-11');
});

it.each(['{"dayStart', 'null', '{"dayStartHour":99}'])(
  'launches with the defaults over the stored value %s',
  async (text) => {
    const context = await createTestContext();
    await context.keyValueStore.setItem('settings', text);

    expect((await launchTestContext(context)).session.getState().settings).toEqual(DEFAULT_SETTINGS);
  },
);
