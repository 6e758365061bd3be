import { Tabs } from 'expo-router/js-tabs';
import Flower2 from 'lucide-react-native/icons/flower-2';
import House from 'lucide-react-native/icons/house';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';

import { TabBar } from './tab-bar';
import { Icon } from '../../ui/icon';

const tabs = [
  { name: 'index', title: 'Home', icon: House },
  { name: 'exercises', title: 'Exercises', icon: Flower2 },
  { name: 'ai', title: 'AI', icon: MessageCircle },
  { name: 'journal', title: 'Journal', icon: NotebookPen },
  { name: 'settings', title: 'Settings', icon: Settings },
];

export function TabsLayout(): ReactElement {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {tabs.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarIcon: ({ focused }) => (
              <Icon icon={icon} size={22} color={focused ? 'primary' : 'textSecondary'} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
