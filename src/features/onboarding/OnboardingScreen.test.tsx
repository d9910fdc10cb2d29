import { screen } from '@testing-library/react-native';
import { createFakeDependencies } from '../../../tests/fakes/createFakeDependencies';
import { createTestContext, launchTestContext } from '../../../tests/helpers/createTestContext';
import { enterText, pressButton, renderApp } from '../../../tests/helpers/renderApp';
import { listAreas } from '../../services/areas/areaQueries';

async function openAreasStep() {
  const dependencies = createFakeDependencies();
  dependencies.notifications.permission = 'undetermined';
  await renderApp(dependencies);
  await pressButton('Get started');
  return dependencies;
}

it('saves a renamed area', async () => {
  const dependencies = await openAreasStep();

  await enterText('Area 1 name', '  Studio ');
  await pressButton('Continue');
  await pressButton('Not now');

  const areas = await listAreas(await launchTestContext(dependencies));
  expect(areas.map((area) => area.name)).toEqual(['Studio', 'Fitness', 'Personal']);
});

it('shows an inline error for an empty area name', async () => {
  await openAreasStep();

  await enterText('Area 2 name', ' ');
  await pressButton('Continue');

  expect(screen.getByText('Give the area a name.')).toBeOnTheScreen();
});

it('asks for notification permission', async () => {
  const { notifications } = await openAreasStep();
  await pressButton('Continue');

  await pressButton('Turn on reminders');

  expect(notifications.permission).toBe('granted');
});

it('opens Today when the user declines the system prompt', async () => {
  const { notifications } = await openAreasStep();
  notifications.promptAnswer = 'blocked';
  await pressButton('Continue');

  await pressButton('Turn on reminders');

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

it('keeps the typed names when the save fails', async () => {
  const { sqlConnection } = await openAreasStep();
  await enterText('Area 1 name', 'Studio');
  await pressButton('Continue');
  sqlConnection.failWrites();

  await pressButton('Not now');
  await pressButton('Back');

  expect(screen.getByLabelText('Area 1 name')).toHaveDisplayValue('Studio');
});

it('does not repeat over existing data when the stored settings are corrupt', async () => {
  const context = await createTestContext();
  await context.keyValueStore.setItem('settings', '{"dayStartHo');

  await renderApp(context);

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});
