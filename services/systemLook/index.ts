import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { SystemLook } from './contract';

export const systemLook = {
  apply({ choice, theme }) {
    Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
    void setBackgroundColorAsync(theme.colors.page);
  },
} satisfies SystemLook;
