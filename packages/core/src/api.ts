import { z } from 'zod';
import { modificationSchema } from './dish';

export const analysisKindSchema = z.enum(['menu', 'photo']);
export type AnalysisKind = z.infer<typeof analysisKindSchema>;

export const errorCodeSchema = z.enum([
  'no_menu_found',
  'no_food_found',
  'invalid_request',
  'unauthorized',
  'quota_exhausted',
  'billing_disabled',
  'not_found',
  'cancelled',
  'already_used',
  'expired',
  'image_too_large',
  'unreadable_image',
  'rate_limited',
  'busy',
  'meal_model_unavailable',
  'server_error',
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

/** Why a picture gave `no_menu_found` or `no_food_found`, so that the retake tips fit. */
export const failureCauseSchema = z.enum([
  'blurred',
  'dark',
  'text_too_small',
  'unreadable_script',
  'no_dishes',
  'is_menu',
]);
export type FailureCause = z.infer<typeof failureCauseSchema>;

export const failureSchema = z.object({
  status: z.literal('failed'),
  errorCode: errorCodeSchema,
  message: z.string(),
  cause: failureCauseSchema.optional(),
});
export type Failure = z.infer<typeof failureSchema>;

export const analysisResponseSchema = z.discriminatedUnion('status', [
  z.object({ id: z.string(), status: z.literal('done'), resultJson: z.string() }),
  failureSchema,
]);
export type AnalysisResponse = z.infer<typeof analysisResponseSchema>;

export const makeItFitResponseSchema = z.object({ modifications: z.array(modificationSchema) });
export type MakeItFitResponse = z.infer<typeof makeItFitResponseSchema>;
