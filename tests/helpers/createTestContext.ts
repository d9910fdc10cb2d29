import { DEFAULT_AREAS } from '../../src/domain/areas/Area';
import { completeOnboarding } from '../../src/services/areas/completeOnboarding';
import { launchApp } from '../../src/services/launch/launchApp';
import type { ServiceContext } from '../../src/services/ServiceContext';
import { createFakeDependencies, type FakeDependencies } from '../fakes/createFakeDependencies';

export type TestContext = FakeDependencies & ServiceContext;

export const WORK_AREA_ID = '00000000-0000-4000-8000-000000000001';
export const FITNESS_AREA_ID = '00000000-0000-4000-8000-000000000002';
export const PERSONAL_AREA_ID = '00000000-0000-4000-8000-000000000003';

/** Launches the services over `dependencies`. Passing an earlier context simulates a restart. */
export async function launchTestContext(dependencies: FakeDependencies) {
  const result = await launchApp(dependencies);
  if (result.status !== 'ready') {
    throw new Error(`launchApp returned status "${result.status}"`, {
      cause: dependencies.loggedErrors.at(-1),
    });
  }
  return result.context as TestContext;
}

/** Returns the services of an onboarded user with the three default areas, on 2027-05-11 at 09:00. */
export async function createTestContext(options?: { now?: string }) {
  const context = await launchTestContext(createFakeDependencies(options));
  const areaIds = [WORK_AREA_ID, FITNESS_AREA_ID, PERSONAL_AREA_ID];
  const createUuid = () => areaIds.shift() ?? context.createUuid();
  await completeOnboarding({ ...context, createUuid }, DEFAULT_AREAS);
  await waitForReminders(context);
  return context;
}

/** Resolves when the reconciliation that earlier writes started has finished. */
export function waitForReminders(context: ServiceContext) {
  return context.reminderQueue.enqueue(() => Promise.resolve());
}

export async function getPendingReminders(context: ServiceContext) {
  await waitForReminders(context);
  return context.notifications.listPendingReminders();
}
