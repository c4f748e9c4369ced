import { z } from 'zod';
import { AppError } from './errors';
import { MAX_AMOUNT_CENTS } from './money';

// Each schema's error message is a key of the `validation` text namespace.

export const idSchema = z.string('required').min(1, 'required').max(80);

export const calendarDateSchema = z.iso.date('date_invalid');

export const centsSchema = z
  .int('amount_invalid')
  .min(0, 'amount_invalid')
  .max(MAX_AMOUNT_CENTS, 'amount_invalid');

export const positiveCentsSchema = centsSchema.min(1, 'amount_zero');

export const rateSchema = createRangeSchema(0, 100, 'rate_out_of_range');

export const yearSchema = createRangeSchema(1900, 2200, 'year_invalid');

export function createRangeSchema(
  minimum: number,
  maximum: number,
  message: string,
) {
  return z.int(message).min(minimum, message).max(maximum, message);
}

export function createRequiredTextSchema(maxLength: number) {
  return createTextSchema(maxLength).min(1, 'required');
}

/** Optional text is stored as an empty string. */
export function createTextSchema(maxLength: number) {
  return z.string().trim().normalize('NFC').max(maxLength, 'text_too_long');
}

/** Returns the normalized `input`, or throws `invalid_input`. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: z.input<Schema>,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) {
    const issues = result.error.issues.map(
      issue => `${issue.path.join('.')}: ${issue.message}`,
    );
    throw new AppError('invalid_input', `Invalid input (${issues.join(', ')})`);
  }
  return result.data;
}
