import type { Area, AreaFields } from '../../domain/areas/Area';
import { createArea } from '../../domain/areas/areaChanges';
import { createInsertChange } from '../../domain/RowChange';
import { selectAreas } from '../../repositories/areaRepository';
import type { ServiceContext } from '../ServiceContext';
import { runWrite } from '../write/runWrite';

/** Creates the first areas, whose existence marks onboarding as finished. A second call adds none. */
export async function completeOnboarding(
  context: ServiceContext,
  defaultAreas: readonly AreaFields[],
): Promise<void> {
  await runWrite(context, async ({ executor, createUuid }) => {
    if ((await selectAreas(executor)).length > 0) return {};
    const areas: Area[] = [];
    for (const fields of defaultAreas) {
      areas.push(createArea(areas, { ...fields, id: createUuid(), isDefault: true }));
    }
    return { areaChanges: areas.map(createInsertChange), isIrreversible: true };
  });
  context.session.setState({ isOnboarded: true });
}
