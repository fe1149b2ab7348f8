import { z } from 'zod';

export const EXCLUSION_KEYS = ['pork', 'seafood', 'dairy', 'nuts'] as const;
export const exclusionKeySchema = z.enum(EXCLUSION_KEYS);
export type ExclusionKey = z.infer<typeof exclusionKeySchema>;

export const confidenceSchema = z.enum(['low', 'medium', 'high']);
export type Confidence = z.infer<typeof confidenceSchema>;

export const courseSchema = z.enum(['main', 'starter', 'side', 'dessert', 'drink', 'extra']);
export type Course = z.infer<typeof courseSchema>;

const amount = z.number().nonnegative();

export const rangesSchema = z.object({
  kcalMin: amount.int(),
  kcalMax: amount.int(),
  proteinMin: amount,
  proteinMax: amount,
  carbMin: amount,
  carbMax: amount,
  fatMin: amount,
  fatMax: amount,
});
export type Ranges = z.infer<typeof rangesSchema>;

/** One thing that an estimate assumes is on the plate. */
export const platePartSchema = z.object({ ingredientId: z.string(), name: z.string(), grams: amount });
export type PlatePart = z.infer<typeof platePartSchema>;

/** A rectangle on the uploaded image, in fractions of its width and height after EXIF rotation. */
export const boxSchema = z.object({ x: z.number(), y: z.number(), width: amount, height: amount });
export type Box = z.infer<typeof boxSchema>;

export const dishSchema = z.object({
  id: z.string(),
  name: z.string(),
  section: z.string().optional(),
  description: z.string().optional(),
  course: courseSchema,
  ...rangesSchema.shape,
  confidence: confidenceSchema,
  uncertainty: z.array(z.string()),
  plate: z.array(platePartSchema),
  tags: z.array(exclusionKeySchema),
  possibleTags: z.array(exclusionKeySchema),
  /** Why each key of `tags` and `possibleTags` is there: "bacon", "usually made with fish sauce". */
  tagReasons: z.partialRecord(exclusionKeySchema, z.string()),
  /** Null for a drink or an extra on a menu that has food. */
  fitScore: z.number().int().nullable(),
  excludedBy: z.array(exclusionKeySchema),
  /** Which uploaded image, from 0, holds the name, and where. */
  page: z.number().int().nonnegative().optional(),
  box: boxSchema.optional(),
});
export type Dish = z.infer<typeof dishSchema>;

/** A dish before it is compared with anyone's day. */
export type UnrankedDish = Omit<Dish, 'fitScore' | 'excludedBy'>;

export const menuResultSchema = z.object({ dishes: z.array(dishSchema) });
export type MenuResult = z.infer<typeof menuResultSchema>;

/** `items` share the plate and the ranges are their sum; `alternatives` are rival guesses and are never summed. */
export const mealResultSchema = z.object({
  items: z.array(dishSchema),
  alternatives: z.array(dishSchema),
  ...rangesSchema.shape,
  confidence: confidenceSchema,
  uncertainty: z.array(z.string()),
});
export type MealResult = z.infer<typeof mealResultSchema>;

export const modificationSchema = z.object({
  dishId: z.string(),
  label: z.string(),
  kcalDelta: z.number().int(),
  proteinDelta: z.number(),
  carbDelta: z.number(),
  fatDelta: z.number(),
});
export type Modification = z.infer<typeof modificationSchema>;
