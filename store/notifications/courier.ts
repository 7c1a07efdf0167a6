import { notificationSchema, type Notification, type User } from '@capazo/core/entities';
import type { Locale } from '@capazo/core/money';
import isEqual from 'fast-deep-equal';

import type { PushGateway, PushPayload } from '@/services/push/gateway';

export type Wording = Pick<PushPayload, 'title' | 'body' | 'topic'>;

export interface CourierParts {
  gateway: PushGateway | undefined;
  describe: (notification: Notification, locale: Locale) => Wording;
}

/** A notification carries its own record, so a tap needs nothing that may not have loaded yet. */
const pack = (notification: Notification): string =>
  JSON.stringify(notificationSchema.encode(notification));

export const unpack = (data: string): Notification => notificationSchema.parse(JSON.parse(data));

/** Takes notifications to the gateway: one call at a time, in order, and only what has changed. */
export function createCourier(
  { gateway, describe }: CourierParts,
  reportError: (error: unknown) => void,
) {
  const handedOver = new Map<string, PushPayload>();
  let lastTurn = Promise.resolve();

  function inTurn(call: (gateway: PushGateway) => Promise<void>): void {
    if (gateway) lastTurn = lastTurn.then(() => call(gateway)).catch(reportError);
  }

  return {
    send: (notification: Notification, { id: userId, locale }: User) =>
      inTurn(async (push) => {
        const { id, type, sentAt } = notification;
        const data = pack({ ...notification, userId });
        const payload = { id, data, ...describe(notification, locale) };
        if (isEqual(payload, handedOver.get(id))) return;
        await push.scheduleLocal(type, sentAt, payload);
        handedOver.set(id, payload);
      }),

    withdraw: ({ id }: Notification) =>
      inTurn((push) => {
        handedOver.delete(id);
        return push.cancelLocal(id);
      }),

    withdrawAll: () =>
      inTurn((push) => {
        handedOver.clear();
        return push.cancelAll();
      }),
  };
}

export type Courier = ReturnType<typeof createCourier>;
