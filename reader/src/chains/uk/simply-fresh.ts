import type { Chain } from '../types';

export const simplyFresh: Chain = {
  key: 'simply_fresh',
  name: 'Simply Fresh',
  country: 'GB',
  names: 'simply fresh',
};
