import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  NavigationContainer,
  useIsFocused,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import FocusRegion from '../components/common/FocusRegion';
import InertView from '../components/common/InertView';
import { useActions } from '../hooks/useAppStore';
import { FocusContext, NavigationContext, TabBarContext } from '../hooks/useScreenContext';
import { useColors } from '../hooks/useTheme';
import AboutScreen from '../screens/AboutScreen';
import BenchCardScreen from '../screens/BenchCardScreen';
import BenchEntryScreen from '../screens/BenchEntryScreen';
import CourtroomScreen from '../screens/CourtroomScreen';
import DocketScreen from '../screens/DocketScreen';
import GroundDetailScreen from '../screens/GroundDetailScreen';
import HearingsScreen from '../screens/HearingsScreen';
import HistoryScreen from '../screens/HistoryScreen';
import MakingRecordScreen from '../screens/MakingRecordScreen';
import ProgressScreen from '../screens/ProgressScreen';
import RoundSummaryScreen from '../screens/RoundSummaryScreen';
import SettingsScreen from '../screens/SettingsScreen';
import TrainScreen from '../screens/TrainScreen';
import { commonStyles } from '../styles/commonStyles';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

// Connects a browser's Back button. Every screen has the same URL, so any static host can serve it.
const LINKING = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getPathFromState: () => window.location.pathname,
  getStateFromPath: () => undefined,
};

// In a browser, a screen that is not focused stays in the document, so it is made inert.
const ScreenProvider = ({ navigation, children }) => {
  const isFocused = useIsFocused();
  return (
    <NavigationContext value={navigation}>
      <FocusContext value={isFocused}>
        <InertView isInert={!isFocused} style={commonStyles.fill}>
          <FocusRegion focusKey={isFocused} style={commonStyles.fill}>
            {children}
          </FocusRegion>
        </InertView>
      </FocusContext>
    </NavigationContext>
  );
};

const NAVIGATOR_PROPS = {
  screenOptions: { headerShown: false },
  screenLayout: (props) => <ScreenProvider {...props} />,
};

const renderTabBar = ({ state, navigation }) => (
  <TabBar activeName={state.routeNames[state.index]} onSelect={navigation.navigate} />
);

const Tabs = () => (
  <TabBarContext value>
    <Tab.Navigator {...NAVIGATOR_PROPS} tabBar={renderTabBar}>
      <Tab.Screen name="Train" component={TrainScreen} />
      <Tab.Screen name="Docket" component={DocketScreen} />
      <Tab.Screen name="Progress" component={ProgressScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  </TabBarContext>
);

/** `requestedRouteName` is a route that the user asked for before this navigator had loaded. */
const RootNavigator = ({ requestedRouteName }) => {
  const { background } = useColors();
  const { dismissDialog } = useActions();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady && requestedRouteName) navigationRef.navigate(requestedRouteName);
  }, [isReady, requestedRouteName, navigationRef]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
      linking={LINKING}
      documentTitle={{ enabled: false }}
      onStateChange={dismissDialog}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator {...NAVIGATOR_PROPS}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Courtroom" component={CourtroomScreen} />
        <Stack.Screen name="RoundSummary" component={RoundSummaryScreen} />
        <Stack.Screen name="GroundDetail" component={GroundDetailScreen} />
        <Stack.Screen name="Hearings" component={HearingsScreen} />
        <Stack.Screen name="BenchCard" component={BenchCardScreen} />
        <Stack.Screen name="BenchEntry" component={BenchEntryScreen} />
        <Stack.Screen name="MakingRecord" component={MakingRecordScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default memo(RootNavigator);
