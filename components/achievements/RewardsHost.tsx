import { pushGateway } from 'capazo-push-gateway';
import { useEffect, useState } from 'react';

import { describe } from '@/components/notifications/describe';
import { useOpenNotification } from '@/components/notifications/useOpenNotification';
import { useAppDispatch } from '@/store';
import type { Milestone } from '@/store/achievements/award';
import { keepRewardsCurrent } from '@/store/rewards/keepCurrent';

import { Celebration, CELEBRATION_MS } from './Celebration';

/** Gives badges and notifications their words, their screens and a place to celebrate. */
export function RewardsHost() {
  const dispatch = useAppDispatch();
  const open = useOpenNotification();
  const [celebrated, setCelebrated] = useState<Milestone | null>(null);

  useEffect(() => {
    async function celebrate(milestone: Milestone) {
      setCelebrated(milestone);
      await new Promise((over) => setTimeout(over, CELEBRATION_MS));
      setCelebrated((showing) => (showing === milestone ? null : showing));
    }
    return dispatch(keepRewardsCurrent({ gateway: pushGateway, describe, celebrate, open }));
  }, [dispatch, open]);

  return celebrated && <Celebration milestone={celebrated} />;
}
