import { createFakeDependencies } from '../../../tests/fakes/createFakeDependencies';
import { launchTestContext } from '../../../tests/helpers/createTestContext';
import { isSessionOutdated, refreshSession } from './refreshSession';

it('rolls the day over during onboarding', async () => {
  const context = await launchTestContext(createFakeDependencies({ now: '2027-05-11T03:59' }));
  context.clock.advanceMinutes(1);

  await refreshSession(context);

  expect(isSessionOutdated(context)).toBe(false);
});
