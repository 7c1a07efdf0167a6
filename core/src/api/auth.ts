import { z } from 'zod';

import { emailField, passwordField } from '../accounts';
import { localeField, userCurrencyField, userSchema } from '../entities';
import { instantSchema } from '../time';

const tokenField = z.string().min(1).max(2000);

export const loginSchema = z.object({ email: emailField, password: passwordField });
export type Login = z.infer<typeof loginSchema>;

export const registrationSchema = loginSchema.extend({
  locale: localeField,
  consentAt: instantSchema,
  currency: userCurrencyField.optional(),
});
export type Registration = z.infer<typeof registrationSchema>;

export const refreshSchema = z.object({ refreshToken: tokenField });

export const tokensSchema = refreshSchema.extend({ accessToken: tokenField });
export type Tokens = z.infer<typeof tokensSchema>;

export const signedInSchema = tokensSchema.extend({ user: userSchema });
export type SignedIn = z.infer<typeof signedInSchema>;

export const resetRequestSchema = z.object({ email: emailField });

export const resetConfirmationSchema = z.object({ token: tokenField, password: passwordField });

export const passwordChangeSchema = z.object({
  currentPassword: passwordField,
  password: passwordField,
});
