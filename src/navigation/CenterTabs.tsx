import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useMembership } from '../hooks/useMembership';
import CenterScreen from '../screens/centers/CenterScreen';
import ExamsScreen from '../screens/exams/ExamsScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import VouchersScreen from '../screens/vouchers/VouchersScreen';
import FloatingTabBar from './FloatingTabBar';
import type { TabParams } from './types';

const Tabs = createBottomTabNavigator<TabParams>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <FloatingTabBar {...props} />;
}

export default function CenterTabs(): ReactElement {
  const isManager = useMembership().role === 'manager';

  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Exams" component={ExamsScreen} />
      {isManager && <Tabs.Screen name="Vouchers" component={VouchersScreen} />}
      {isManager && <Tabs.Screen name="Center" component={CenterScreen} />}
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
