import { z } from 'zod/v3';
import { AppError } from './errors';
import { MAX_AMOUNT_CENTS } from './money';

export type Schema<Output, Input = unknown> = z.ZodType<
  Output,
  z.ZodTypeDef,
  Input
>;

// Each schema's error message is a key of the `validation` text namespace.

export const idSchema = z
  .string({ message: 'required' })
  .min(1, 'required')
  .max(80);

export const nfcTextSchema = z
  .string()
  .transform(text => text.normalize('NFC'));

export const calendarDateSchema = z.string().date('date_invalid');

export const centsSchema = createRangeSchema(
  0,
  MAX_AMOUNT_CENTS,
  'amount_invalid',
);

export const positiveCentsSchema = centsSchema.min(1, 'amount_zero');

export const rateSchema = createRangeSchema(0, 100, 'rate_out_of_range');

export const yearSchema = createRangeSchema(1900, 2200, 'year_invalid');

export function createRangeSchema(
  minimum: number,
  maximum: number,
  message: string,
) {
  return z
    .number({ message })
    .int(message)
    .min(minimum, message)
    .max(maximum, message);
}

export function createRequiredTextSchema(maxLength: number) {
  return createTextSchema(maxLength).refine(text => text !== '', 'required');
}

/** Optional text is stored as an empty string. */
export function createTextSchema(maxLength: number) {
  return nfcTextSchema.pipe(z.string().trim().max(maxLength, 'text_too_long'));
}

/** Returns the normalized `input`, or throws `invalid_input`. */
export function parseInput<Output, Input>(
  schema: Schema<Output, Input>,
  input: Input,
): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    const issues = result.error.issues.map(
      issue => `${issue.path.join('.')}: ${issue.message}`,
    );
    throw new AppError('invalid_input', `Invalid input (${issues.join(', ')})`);
  }
  return result.data;
}
