import { z } from 'zod';
import { createNameSchema } from './schemas.js';

const MAX_DISPLAY_NAME_LENGTH = 60;
const MAX_EMAIL_LENGTH = 254;
const EMAIL_MESSAGE = 'Enter an email address, like you@example.com.';

export const ACCOUNT_DELETION_TIMEOUT_MS = 300_000;
export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 5;

export const displayNameSchema = createNameSchema(MAX_DISPLAY_NAME_LENGTH);

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email(EMAIL_MESSAGE).max(MAX_EMAIL_LENGTH, EMAIL_MESSAGE));

export const codeSchema = z
  .string()
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), 'Enter all six digits.');
