import { streakOf } from '../achievements';
import type { Notification } from '../entities';
import { addDays, type Day, type Instant, type WallClock } from '../time';
import { isWanted, newNotification, type NotifyPreferences } from './kinds';
import { chooseTip, type Tip } from './tips';

export const REMINDER_TIME = '20:00';

/** When the day's tip comes if the app has not been opened by then. */
const TIP_TIME = '10:00';

/** Reminders go on for this many days after the app was last opened, then leave the user be. */
const REMINDER_DAYS = 7;

/** The present, as seen from the device's time zone. */
export interface LocalClock {
  now: Instant;
  today: Day;
  instantAt(localTime: WallClock): Instant;
}

interface Situation {
  preferences: NotifyPreferences;
  activeDays: readonly Day[];
  tips: readonly Tip[];
  /** The account's notifications, from whichever device. */
  sent: readonly Notification[];
}

function reminders({ activeDays, sent }: Situation, clock: LocalClock): Notification[] {
  const sentIds = new Set(sent.map(({ id }) => id));
  const reminderOn = (day: Day) =>
    newNotification('streak', day, clock.instantAt(`${day}T${REMINDER_TIME}`), {
      streak: streakOf(activeDays, day).current,
    });
  return Array.from({ length: REMINDER_DAYS + 1 }, (_, ahead) => addDays(clock.today, ahead))
    .filter((day) => !activeDays.includes(day))
    .map(reminderOn)
    .filter(({ id, sentAt }) => sentAt > clock.now && !sentIds.has(id));
}

function savings({ tips, sent }: Situation, clock: LocalClock): Notification[] {
  const tipOn = (day: Day, sentAt: Instant, earlier: readonly Notification[]) => {
    const tip = chooseTip(day, tips, earlier);
    return tip ? [newNotification('saving', day, sentAt, tip)] : [];
  };
  const tomorrow = addDays(clock.today, 1);
  const morning = clock.instantAt(`${tomorrow}T${TIP_TIME}`);
  const todays = tipOn(clock.today, clock.now, sent);
  return [...todays, ...tipOn(tomorrow, morning, [...sent, ...todays])];
}

interface Plan {
  /** What was scheduled and has come due since. The system has shown these already. */
  delivered: Notification[];
  /** What was scheduled and no longer applies. */
  withdrawn: Notification[];
  immediate: Notification[];
  scheduled: Notification[];
}

/** Brings a device's schedule up to the present. Planning again at once changes nothing. */
export function planNotifications(
  situation: Situation,
  scheduledBefore: readonly Notification[],
  clock: LocalClock,
): Plan {
  const isDue = ({ sentAt }: Notification) => sentAt <= clock.now;
  const delivered = scheduledBefore.filter(isDue);
  const present = { ...situation, sent: [...situation.sent, ...delivered] };
  const coming = [
    ...(isWanted('saving', situation.preferences) ? savings(present, clock) : []),
    ...(isWanted('streak', situation.preferences) ? reminders(present, clock) : []),
  ];
  const kept = new Set([...delivered, ...coming].map(({ id }) => id));
  return {
    delivered,
    withdrawn: scheduledBefore.filter(({ id }) => !kept.has(id)),
    immediate: coming.filter(isDue),
    scheduled: coming.filter((notification) => !isDue(notification)),
  };
}
