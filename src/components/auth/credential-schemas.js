import { z } from 'zod';
import { displayNameSchema, emailSchema } from '#domain/accounts';

export const MIN_PASSWORD_LENGTH = 8;

export const emailFormSchema = z.object({ email: emailSchema });

export const passwordFormSchema = z.object({
  password: z.string().min(1, 'Enter your password.'),
});

export const signInFormSchema = passwordFormSchema.extend({
  email: emailSchema,
});

export const signUpFormSchema = z.object({
  displayName: displayNameSchema,
  email: emailSchema,
  password: z
    .string()
    .min(
      MIN_PASSWORD_LENGTH,
      `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
    ),
});
