import { screen } from '@testing-library/react-native';
import { listAreas } from '../../src/services/areas/areaQueries';
import { createFakeDependencies } from '../fakes/createFakeDependencies';
import { launchTestContext } from '../helpers/createTestContext';
import { pressButton, renderApp } from '../helpers/renderApp';

it('acceptance 1: finishing onboarding gives three areas and an empty Today', async () => {
  const dependencies = createFakeDependencies();
  await renderApp(dependencies);

  await pressButton('Get started');
  await pressButton('Continue');
  await pressButton('Turn on reminders');

  const areas = await listAreas(await launchTestContext(dependencies));
  expect(areas.map((area) => area.name)).toEqual(['Work', 'Fitness', 'Personal']);
  expect(screen.getByText('Nothing planned — add or scan a list.')).toBeOnTheScreen();
});
