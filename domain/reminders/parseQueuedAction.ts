import { number, object, string } from 'yup';
import type { QueuedAction } from '../../types/reminder';

const baseSchema = object({
  actionId: string().required(),
  datasetId: string().required(),
  tappedAt: number().required().positive(),
}).required();

const createLevelSchema = <Type extends 'mood' | 'pain'>(type: Type, minimum: number, maximum: number) =>
  baseSchema.shape({
    type: string().required().oneOf([type]),
    value: number().required().integer().min(minimum).max(maximum),
  });

const doseSchema = baseSchema.shape({
  type: string()
    .required()
    .oneOf(['done', 'snooze'] as const),
  occurrenceId: string().required(),
});
const moodSchema = createLevelSchema('mood', 1, 5);
const painSchema = createLevelSchema('pain', 0, 10);

/** Returns null when `content` is not a valid action. Native clocks have fractions of a millisecond. */
export const parseQueuedAction = (content: unknown): QueuedAction | null => {
  const options = { strict: true };
  const isValid =
    doseSchema.isValidSync(content, options) ||
    moodSchema.isValidSync(content, options) ||
    painSchema.isValidSync(content, options);
  return isValid ? { ...content, tappedAt: Math.floor(content.tappedAt) } : null;
};
