import { allowanceSchema, type Allowance } from '@capazo/core/api';
import { LIMITS, UNEDITED } from '@capazo/core/entities';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

/** What the device last heard from the server. */
export const syncSchema = allowanceSchema.extend({
  cursor: z.string().nullable(),
  /** The device has had the account's whole history at least once. */
  hasHistory: z.boolean(),
  /** Milliseconds to add to the device's clock to get the server's. */
  clockOffset: z.number(),
});

const initialState: z.infer<typeof syncSchema> = {
  cursor: null,
  hasHistory: false,
  clockOffset: 0,
  scansLeft: LIMITS.scansPerDay,
  resetAt: UNEDITED,
};

interface PulledPage {
  cursor: string;
  clockOffset: number;
  received: number;
  remaining: number;
}

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    pagePulled(sync, { payload }: PayloadAction<PulledPage>) {
      sync.cursor = payload.cursor;
      sync.clockOffset = payload.clockOffset;
    },
    historyCompleted(sync) {
      sync.hasHistory = true;
    },
    historyLost(sync) {
      sync.cursor = null;
      sync.hasHistory = false;
    },
    allowanceChanged(sync, { payload }: PayloadAction<Allowance>) {
      sync.scansLeft = payload.scansLeft;
      sync.resetAt = payload.resetAt;
    },
  },
});

export const { pagePulled, historyCompleted, historyLost, allowanceChanged } = syncSlice.actions;
