import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, space } from '@/constants/scales';

export const useIsInTabs = (): boolean => use(BottomTabBarHeightContext) !== undefined;

/** The padding under scrolling content that lets its end clear the home bar and the tab bar. */
export function useBottomClearance(): number {
  const { bottom } = useSafeAreaInsets();
  return bottom + (useIsInTabs() ? layout.tabBar + space.xxl + space.sm : space.lg);
}
