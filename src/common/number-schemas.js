import { z } from 'zod';
import { formatNumber, parseNumber } from './formatting.js';

/** Parses typed text as a number, or as null when it is blank, and validates it with `schema`. */
export function createNumberTextSchema(schema) {
  return z
    .string()
    .transform(text => (text.trim() === '' ? null : parseNumber(text)))
    .pipe(schema);
}

/** Parses typed text as an integer from `min` to `max`. */
export function createIntegerSchema(min, max) {
  const error = `Enter a whole number from ${formatNumber(min)} to ${formatNumber(max)}.`;
  return createNumberTextSchema(z.int(error).min(min, error).max(max, error));
}
