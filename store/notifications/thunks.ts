import type { Notification } from '@capazo/core/entities';
import { isWanted, newNotification, planNotifications } from '@capazo/core/notifications';

import type { PushEvent } from '@/services/push/gateway';

import { selectActiveDays } from '../achievements/selectors';
import { readClock } from '../rewards/clock';
import { scheduleChanged } from '../rewards/slice';
import { selectUser } from '../selectors/account';
import { selectNotificationsById, selectReceipt, selectStoresById } from '../selectors/records';
import type { FinishedScan } from '../sync/events';
import { saveRecords } from '../thunks/records';
import type { AppThunk } from '../types';
import { unpack, type Courier } from './courier';
import { selectPushPermission, selectTips, selectUnread } from './selectors';

type Done = AppThunk<Promise<void>>;

const keepInList =
  (notifications: Notification[]): Done =>
  async (dispatch) => {
    if (notifications.length > 0) await dispatch(saveRecords({ notifications }));
  };

const handToSystem =
  (courier: Courier, notifications: readonly Notification[]): AppThunk =>
  (_dispatch, getState) => {
    const user = selectUser(getState());
    if (!user || selectPushPermission(getState()) !== 'granted') return;
    for (const notification of notifications) courier.send(notification, user);
  };

export const markRead =
  (notifications: readonly Notification[]): Done =>
  (dispatch, getState) => {
    const { now } = dispatch(readClock());
    const stored = selectNotificationsById(getState());
    const read = notifications
      .map((notification) => stored[notification.id] ?? notification)
      .filter(({ readAt }) => !readAt)
      .map((unread) => ({ ...unread, readAt: now, updatedAt: now }));
    return dispatch(keepInList(read));
  };

/** A scan that has been saved or discarded no longer needs the user's attention. */
export const markReviewedScansRead = (): Done => (dispatch, getState) => {
  const isDealtWith = ({ type, payload }: Notification) =>
    type === 'scanReady' && selectReceipt(getState(), payload.receiptId)?.state !== 'review';
  return dispatch(markRead(selectUnread(getState()).filter(isDealtWith)));
};

/** Lists what has come due, sends today's tip and schedules the days ahead. */
export const refreshSchedule =
  (courier: Courier): Done =>
  async (dispatch, getState) => {
    const state = getState();
    const preferences = selectUser(state);
    if (!preferences) return;
    const clock = dispatch(readClock());
    const situation = {
      preferences,
      activeDays: selectActiveDays(state),
      tips: isWanted('saving', preferences) ? selectTips(state, clock.today) : [],
      sent: Object.values(selectNotificationsById(state)),
    };
    const plan = planNotifications(situation, state.rewards.scheduled, clock);

    plan.withdrawn.forEach(courier.withdraw);
    dispatch(handToSystem(courier, [...plan.immediate, ...plan.scheduled]));
    dispatch(scheduleChanged(plan.scheduled));
    await dispatch(keepInList([...plan.delivered, ...plan.immediate]));
  };

/** Tells of a scan that had to wait. One that was read at once is already in front of the user. */
export const announceScan =
  (courier: Courier, { receipt, waited }: FinishedScan): Done =>
  async (dispatch, getState) => {
    const user = selectUser(getState());
    if (!waited || receipt.state !== 'review' || !user || !isWanted('scanReady', user)) return;
    const ready = newNotification('scanReady', receipt.id, dispatch(readClock()).now, {
      receiptId: receipt.id,
      storeName: selectStoresById(getState())[receipt.storeId ?? '']?.name ?? null,
    });
    dispatch(handToSystem(courier, [ready]));
    await dispatch(keepInList([ready]));
  };

/** Takes in what the gateway reports, unless it was meant for whoever was signed in before. */
export const receivePush =
  ({ data, opened }: PushEvent, open: (notification: Notification) => void): Done =>
  async (dispatch, getState, { persistence }) => {
    await persistence.loaded;
    const notification = unpack(data);
    if (notification.userId !== selectUser(getState())?.id) return;
    if (opened) open(notification);
    else await dispatch(keepInList([notification]));
  };
