import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo } from 'react';
import { Platform } from 'react-native';
import { APP_NAME } from '../constants/notices';
import { useColors } from '../hooks/useTheme';
import TrainScreen from '../screens/TrainScreen';
import DeferredScreen from './DeferredScreen';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

const DEFERRED_TAB_NAMES = ['Docket', 'Progress', 'History', 'Settings'];
const STACK_SCREEN_NAMES = [
  'Courtroom',
  'RoundSummary',
  'GroundDetail',
  'Hearings',
  'BenchCard',
  'BenchEntry',
  'MakingRecord',
  'About',
];
const SCREEN_OPTIONS = { headerShown: false };

// Connects a browser's Back button. Every screen has the same URL, so any static host can serve it.
const LINKING = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getPathFromState: () => window.location.pathname,
  getStateFromPath: () => undefined,
};

const renderTabBar = (props) => <TabBar {...props} />;

const Tabs = () => (
  <Tab.Navigator screenOptions={SCREEN_OPTIONS} tabBar={renderTabBar}>
    <Tab.Screen name="Train" component={TrainScreen} />
    {DEFERRED_TAB_NAMES.map((name) => (
      <Tab.Screen key={name} name={name} component={DeferredScreen} />
    ))}
  </Tab.Navigator>
);

const RootNavigator = () => {
  const { background } = useColors();
  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
      linking={LINKING}
      documentTitle={{ formatter: () => APP_NAME }}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {STACK_SCREEN_NAMES.map((name) => (
          <Stack.Screen key={name} name={name} component={DeferredScreen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default memo(RootNavigator);
