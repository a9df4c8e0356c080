import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '@/constants/layout';
import { Observable } from '@/services/observable';

export const tabBarHiders = new Observable(0);

/** Hides the tab bar while `hidden` is true and the calling screen is in front. */
export function useHideTabBar(hidden: boolean): void {
  useFocusEffect(
    useCallback(() => {
      if (!hidden) return;
      tabBarHiders.set(tabBarHiders.get() + 1);
      return () => tabBarHiders.set(tabBarHiders.get() - 1);
    }, [hidden]),
  );
}

/** The gap under a floating bar. */
export function useFloatingOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, space.md);
}

/** The bottom padding that lets a list's last row scroll clear of the tab bar. */
export function useTabBarClearance(): number {
  return useFloatingOffset() + size.tabBar + space.xxxl;
}
