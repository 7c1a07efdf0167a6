import type { Chain } from '../types';

export const coop: Chain = {
  key: 'coop',
  name: 'Co-op',
  country: 'GB',
  names: 'co-op, co-operative, scotmid',
  proofs: `coop.co.uk, co-op member, co-op app, shopping at co-op, scotmid, central england co,
    southern co-op`,
  hints: 'your items, total sold, channel islands, given the same amount',
  ownBrand: /^(\d+\s*)?C[Pp]\s/,
  flag: /^PR\s|^[A-Z]{2}\t/,
  wording: { discount: 'mp*' },
};
