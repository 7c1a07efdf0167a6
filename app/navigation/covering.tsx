import { Fragment, type ComponentType, type ReactNode } from 'react';

/** How a screen is put away while another is in front of it. */
export interface Covering {
  presentation: 'card' | 'transparentModal';
  Wrapper: ComponentType<{ children: ReactNode }>;
}

export const covering: Covering = { presentation: 'card', Wrapper: Fragment };
