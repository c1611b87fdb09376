import type { ReactElement } from 'react';

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { ChatsScreen } from '../features/chats';
import { PlayScreen } from '../features/play';
import { FeedScreen } from '../features/posts';
import { OwnProfileScreen } from '../features/profile';
import { RoomsScreen } from '../features/rooms';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function HomeTabs(): ReactElement {
  return (
    <Tabs.Navigator
      initialRouteName="RoomsTab"
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false }}
      tabBar={props => <TabBar {...props} />}
    >
      <Tabs.Screen name="FeedTab" component={FeedScreen} />
      <Tabs.Screen name="RoomsTab" component={RoomsScreen} />
      <Tabs.Screen name="ChatsTab" component={ChatsScreen} />
      <Tabs.Screen name="PlayTab" component={PlayScreen} />
      <Tabs.Screen name="ProfileTab" component={OwnProfileScreen} />
    </Tabs.Navigator>
  );
}
