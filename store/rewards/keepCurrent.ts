import type { Notification } from '@capazo/core/entities';

import { awardAchievements, type Milestone } from '../achievements/award';
import { addAppListener } from '../hooks';
import { createCourier, type CourierParts } from '../notifications/courier';
import { askPermissionIfUseful, checkPermission } from '../notifications/permission';
import {
  announceScan,
  markReviewedScansRead,
  receivePush,
  refreshSchedule,
} from '../notifications/thunks';
import { selectUser } from '../selectors/account';
import { selectHistoryComplete } from '../selectors/status';
import { scanFinished } from '../sync/events';
import type { AppThunk } from '../types';
import { affectsRewards, isOwnDoing } from './changes';

/** Long enough after a change for the screen that made it to have drawn and slid away. */
const SETTLE_MS = 600;

interface Audience extends CourierParts {
  /** Resolves when the celebration is over. */
  celebrate: (milestone: Milestone) => Promise<void>;
  open: (tapped: Notification) => void;
}

/** Awards what is due. If the user brought it about, celebrates, and only then asks anything. */
const reward =
  ({ gateway, celebrate }: Audience, userActed: boolean): AppThunk<Promise<void>> =>
  async (dispatch) => {
    const milestones = await dispatch(awardAchievements());
    if (!userActed) return;
    for (const milestone of milestones) await celebrate(milestone);
    await dispatch(askPermissionIfUseful(gateway));
  };

/** Keeps the signed-in user's badges and notifications up to date. Returns a way to stop. */
export const keepRewardsCurrent =
  (audience: Audience): AppThunk<() => void> =>
  (dispatch, getState, { platform }) => {
    const { gateway, open } = audience;
    const courier = createCourier(audience, platform.reportError);
    const run = (thunk: AppThunk<Promise<void>>) =>
      void dispatch(thunk).catch(platform.reportError);
    const isReady = () => selectUser(getState()) && selectHistoryComplete(getState());
    let timer: ReturnType<typeof setTimeout> | undefined;
    let userActed = false;

    function refreshAfter(wait: number): void {
      clearTimeout(timer);
      // The first look is silent, so it must be over before the user can earn anything.
      const isFirstLook = getState().rewards.highestLevel === 0;
      timer = setTimeout(refresh, isFirstLook ? wait : wait + SETTLE_MS);
    }

    function refresh(): void {
      if (!isReady()) return;
      const due = getState().rewards.scheduled.map(({ sentAt }) => Date.parse(sentAt));
      const next = Math.min(...due.filter((time) => time > platform.now()));
      if (next < Infinity) refreshAfter(next - platform.now());
      run(reward(audience, userActed));
      run(refreshSchedule(courier));
      run(markReviewedScansRead());
      userActed = false;
    }

    function wake(): void {
      if (selectUser(getState())) run(checkPermission(gateway));
      else courier.withdrawAll();
      refreshAfter(0);
    }

    /** The app may not run again today, so a reminder that no longer applies must go now. */
    function leave(): void {
      if (isReady()) run(refreshSchedule(courier));
    }

    const stops = [
      dispatch(
        addAppListener({
          predicate: affectsRewards,
          effect(action, api) {
            const before = api.getOriginalState();
            const isSameUser = selectUser(before)?.id === selectUser(getState())?.id;
            userActed = isSameUser && (userActed || isOwnDoing(action, before));
            if (isSameUser) refreshAfter(0);
            else wake();
          },
        }),
      ),
      dispatch(
        addAppListener({
          actionCreator: scanFinished,
          effect: ({ payload }) => run(announceScan(courier, payload)),
        }),
      ),
      platform.network.watchForeground((isInFront) => (isInFront ? wake() : leave())),
      gateway?.onReceive((event) => run(receivePush(event, open))),
    ];
    wake();

    return () => {
      clearTimeout(timer);
      for (const stop of stops) stop?.();
    };
  };
