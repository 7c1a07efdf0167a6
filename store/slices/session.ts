import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { Account } from '@/services/tokens/vault';

export const sessionSchema = z.object({
  /** Whose data the device holds. It outlasts an expired sign-in. */
  ownerId: z.string().nullable(),
  /** Null while signed out. */
  account: z.object({ userId: z.string(), server: z.string() }).nullable(),
  /** Why the user was signed out without asking for it. */
  end: z
    .object({ reason: z.enum(['expired', 'account_deleted']), email: z.string().nullable() })
    .nullable(),
});
export type Session = z.infer<typeof sessionSchema>;

const initialState: Session = { ownerId: null, account: null, end: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_, { payload: account }: PayloadAction<Account>) => ({
      ownerId: account.userId,
      account,
      end: null,
    }),
    sessionEnded(session, { payload: end }: PayloadAction<Session['end']>) {
      session.account = null;
      session.end = end;
    },
  },
});

export const { sessionStarted, sessionEnded } = sessionSlice.actions;
