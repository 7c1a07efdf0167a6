import type { Preferences } from '@capazo/core/entities';

import type { Theme } from '@/constants/theme';

/** Makes what the platform draws around the app, such as pickers and scroll bars, match it. */
export interface SystemLook {
  apply(look: { choice: Preferences['theme']; theme: Theme; locale: Preferences['locale'] }): void;
}
