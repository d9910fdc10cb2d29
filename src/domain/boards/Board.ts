import * as v from 'valibot';

const positiveIntegerSchema = v.pipe(v.number(), v.integer(), v.minValue(1));

export const boardSchema = v.object({
  id: v.string(),
  name: v.string(),
  description: v.string(),
  isPremium: v.boolean(),
  /** Node indexes run from 0 (the start) to `nodeCount` − 1 (the finish). */
  nodeCount: positiveIntegerSchema,
  /** Ascending node indexes. The last one is the finish. */
  checkpoints: v.array(positiveIntegerSchema),
  /** Selects the artwork and the palette. */
  landscape: v.picklist(['meadow', 'coast', 'forest', 'desert', 'snow', 'night']),
  path: v.object({
    /** Horizontal position of each bend below the finish, from −1 (left) to 1 (right). The list repeats. */
    bendOffsets: v.pipe(v.array(v.pipe(v.number(), v.minValue(-1), v.maxValue(1))), v.nonEmpty()),
    /** Vertical distance between bends, in map units. */
    bendSpacing: positiveIntegerSchema,
    /** Distance between nodes along the path, in map units. */
    nodeSpacing: positiveIntegerSchema,
  }),
});

export type Board = v.InferOutput<typeof boardSchema>;

export type Landscape = Board['landscape'];
