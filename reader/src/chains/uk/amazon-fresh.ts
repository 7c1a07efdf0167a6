import type { Chain } from '../types';

export const amazonFresh: Chain = {
  key: 'amazon_fresh',
  name: 'Amazon Fresh',
  country: 'GB',
  names: 'amazon fresh',
  proofs: 'amazon.co.uk/fresh, shopping at amazon fresh',
  hints: 'pre-savings total, amazon.co.uk',
};
