import * as fc from 'fast-check';
import { exportBackup } from '../../src/services/backup/exportBackup';
import { undoLastWrite } from '../../src/services/write/undoLastWrite';
import { createTestContext } from '../helpers/createTestContext';
import { dumpDatabase } from '../helpers/dumpDatabase';
import { assertInvariants, takeSnapshot } from './invariants';
import { runStep, stepArbitrary, undoableStepArbitrary } from './operations';

const OPERATION_COUNT = Number(process.env.SIMULATION_OPERATION_COUNT ?? 1000);
const STEPS_PER_RUN = 200;
const SEQUENCE_LENGTH = { minLength: STEPS_PER_RUN, maxLength: STEPS_PER_RUN };
const PARAMETERS = { seed: 20270511, numRuns: OPERATION_COUNT / STEPS_PER_RUN, endOnFailure: true };

jest.setTimeout(OPERATION_COUNT * 100);

it('keeps the invariants after every operation of a random sequence', async () => {
  const property = fc.asyncProperty(fc.array(stepArbitrary, SEQUENCE_LENGTH), async (steps) => {
    const context = await createTestContext();
    let before = await takeSnapshot(context);
    for (const step of steps) {
      await runStep(context, step);
      const after = await takeSnapshot(context);
      assertInvariants(after, before);
      before = after;
    }
    expect(context.loggedErrors).toEqual([]);
    // An export applies the consistency checks of a restore.
    await expect(exportBackup(context, async () => undefined)).resolves.toBeDefined();
  });

  await fc.assert(property, PARAMETERS);
});

it('restores the previous task and area rows when any operation is undone', async () => {
  const property = fc.asyncProperty(fc.array(undoableStepArbitrary, SEQUENCE_LENGTH), async (steps) => {
    const context = await createTestContext();
    for (const step of steps) {
      const { tasks, areas } = await dumpDatabase(context);
      // Without this, undo after a refused step would reverse the step before it.
      context.session.setState({ undoChangeSet: null });

      await runStep(context, step);
      await undoLastWrite(context);

      expect(await dumpDatabase(context)).toMatchObject({ tasks, areas });
      await runStep(context, step);
    }
  });

  await fc.assert(property, PARAMETERS);
});
