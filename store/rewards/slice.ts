import { notificationSchema, type Notification } from '@capazo/core/entities';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';
import { z } from 'zod';

import { PUSH_PERMISSIONS, type PushPermission } from '@/services/push/gateway';

import { sessionEnded } from '../slices/session';

/** What this device has told the user, or is about to. It is stored, and never synced. */
export const rewardsSchema = z.object({
  /** The highest level seen here, so that one lost and regained is no news. 0 before any. */
  highestLevel: z.number(),
  permission: z.enum(PUSH_PERMISSIONS),
  scheduled: z.array(z.output(notificationSchema)),
});

const initialState: z.infer<typeof rewardsSchema> = {
  highestLevel: 0,
  permission: 'undetermined',
  scheduled: [],
};

export const rewardsSlice = createSlice({
  name: 'rewards',
  initialState,
  reducers: {
    levelSeen(rewards, { payload: level }: PayloadAction<number>) {
      rewards.highestLevel = Math.max(rewards.highestLevel, level);
    },
    permissionFound(rewards, { payload: permission }: PayloadAction<PushPermission>) {
      // After one refusal Android and browsers would ask again. Only the user may bring that about.
      if (permission === 'undetermined' && rewards.permission === 'denied') return;
      rewards.permission = permission;
    },
    scheduleChanged(rewards, { payload: scheduled }: PayloadAction<Notification[]>) {
      if (!isEqual(scheduled, rewards.scheduled)) rewards.scheduled = scheduled;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(sessionEnded, (rewards) => ({ ...rewards, scheduled: [] })),
});

export const { levelSeen, permissionFound, scheduleChanged } = rewardsSlice.actions;
