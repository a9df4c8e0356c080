import { Tabs } from 'expo-router';
import { TabBar } from '@/components/TabBar';
import { openQuickAdd } from '@/modules/quickAdd/QuickAddHost';

export default function TabsLayout() {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} onAdd={() => openQuickAdd()} />}
    />
  );
}
