import { createContext, useContext } from 'react';

// Train first renders before the navigator has loaded. These contexts stand between it and
// React Navigation's own hooks, which keeps that library out of the launch.
export const NavigationContext = createContext(null);
export const FocusContext = createContext(true);
export const TabBarContext = createContext(false);

export const useNavigation = () => useContext(NavigationContext);
export const useIsFocused = () => useContext(FocusContext);
export const useHasTabBar = () => useContext(TabBarContext);
