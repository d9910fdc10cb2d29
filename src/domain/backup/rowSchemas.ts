import * as v from 'valibot';
import { AREA_COLOURS, AREA_ICONS, MAX_AREA_NAME_LENGTH } from '../areas/Area';
import { BOARDS } from '../boards/boardCatalogue';
import { COSMETICS } from '../cosmetics/cosmeticCatalogue';
import { IsoDateSchema, IsoInstantSchema } from '../dates/dateSchemas';
import { COMPLETION_POINTS, PLANNING_POINTS, PRIORITY_POINTS } from '../momentum/momentum';
import { quoteText } from './rowErrors';
import {
  CountSchema,
  createRangeSchema,
  IdSchema,
  IntegerSchema,
  isWithinLength,
  SingleLineSchema,
} from './valueSchemas';

/** Bounds the number of days that a restore freezes. No phone clock goes back this far. */
const MIN_MOMENTUM_DATE = '1969-01-01';

export const AreaSchema = v.pipe(
  v.object({
    id: IdSchema,
    name: SingleLineSchema,
    colour: v.picklist(AREA_COLOURS),
    icon: v.picklist(AREA_ICONS),
    sortIndex: IntegerSchema,
    isDefault: v.boolean(),
    archivedAt: v.nullable(IsoInstantSchema),
  }),
  v.check((area) => area.name !== '', 'has an empty name'),
  v.check(
    (area) => isWithinLength(area.name, MAX_AREA_NAME_LENGTH),
    `has a name of more than ${MAX_AREA_NAME_LENGTH} characters`,
  ),
);

export const AwardSchema = v.object({
  taskId: IdSchema,
  xp: CountSchema,
  coins: CountSchema,
  hasStep: v.boolean(),
});

export const MomentumDaySchema = v.pipe(
  v.object({
    date: v.pipe(IsoDateSchema, v.minValue(MIN_MOMENTUM_DATE)),
    planningPts: createRangeSchema(0, PLANNING_POINTS),
    priorityPts: createRangeSchema(0, PRIORITY_POINTS),
    completionPts: createRangeSchema(0, COMPLETION_POINTS),
    total: CountSchema,
  }),
  v.check(
    (day) => day.total === day.planningPts + day.priorityPts + day.completionPts,
    'has a total that is not the sum of its points',
  ),
);

export const ImportRecordSchema = v.object({
  id: IdSchema,
  monthKey: v.pipe(v.string(), v.regex(/^\d{4}-(0[1-9]|1[0-2])$/)),
  createdAt: IsoInstantSchema,
  lineCount: createRangeSchema(1),
});

export const OwnedCosmeticSchema = v.pipe(
  v.object({ cosmeticId: v.string(), acquiredAt: IsoInstantSchema, equipped: v.boolean() }),
  v.check(
    ({ cosmeticId }) => COSMETICS.some(({ id }) => id === cosmeticId),
    'is not in this version of Inktrail',
  ),
);

export const ProgressSchema = v.pipe(
  v.object({
    xp: CountSchema,
    coins: IntegerSchema,
    activeBoardId: v.string(),
    reversedStepCount: CountSchema,
    cycleIndex: CountSchema,
    boardPositions: v.array(
      v.object({ boardId: v.string(), stepCount: CountSchema, finishCount: CountSchema }),
    ),
  }),
  v.check(
    ({ activeBoardId }) => BOARDS.some(({ id }) => id === activeBoardId),
    ({ input }) =>
      `is on the board ${quoteText(input.activeBoardId)}, which is not in this version of Inktrail`,
  ),
);
