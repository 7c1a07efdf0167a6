import { passwordField } from '@capazo/core/accounts';
import { loginSchema, passwordChangeSchema } from '@capazo/core/api';
import { z } from 'zod';

/** A new password, typed twice. */
const newPassword = z.object({ password: passwordField, confirmation: z.string() });

const matches = ({ password, confirmation }: z.infer<typeof newPassword>) =>
  password === confirmation.normalize('NFC');

const mismatch = { path: ['confirmation'], error: 'passwords_differ' };

export const newPasswordForm = newPassword.refine(matches, mismatch);

export const passwordChangeForm = passwordChangeSchema
  .extend(newPassword.shape)
  .refine(matches, mismatch);

export const newAccountForm = loginSchema
  .extend({ ...newPassword.shape, consent: z.boolean().refine(Boolean, 'consent_required') })
  .refine(matches, mismatch);
