import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { TabBar } from '@/components/shell/TabBar';

import { AnalyticsScreen } from '../analytics/AnalyticsScreen';
import { CompareScreen } from '../compare/CompareScreen';
import { HistoryScreen } from '../history/HistoryScreen';
import { HomeScreen } from '../home/HomeScreen';
import { guardScreen } from './guardScreen';
import type { TabParams } from './routes';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={guardScreen}
      tabBar={({ state, navigation }) => (
        <TabBar
          current={state.routeNames[state.index]}
          onOpen={(name) => navigation.navigate(name)}
        />
      )}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="History" component={HistoryScreen} />
      <Tabs.Screen name="Analytics" component={AnalyticsScreen} />
      <Tabs.Screen name="Compare" component={CompareScreen} />
    </Tabs.Navigator>
  );
}
