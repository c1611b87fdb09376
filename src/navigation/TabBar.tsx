import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import House from 'lucide-react-native/icons/house';
import MessageCircle from 'lucide-react-native/icons/message-circle';

import { CountBadge, Icon, Pressable, Row, Text } from '../components';
import { useUnreadChatCount } from '../features/chats';
import { MiniPlayer } from '../features/rooms';
import { useTranslation } from '../locale';
import type { TabRoutes } from './routes';
import { useStyles } from './TabBar.styles';

const MIN_BOTTOM_PADDING = 6;

const TAB_ICONS = {
  FeedTab: House,
  RoomsTab: AudioLines,
  ChatsTab: MessageCircle,
  PlayTab: Gamepad2,
  ProfileTab: CircleUserRound,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const unreadChatCount = useUnreadChatCount();

  return (
    <View style={styles.container}>
      <MiniPlayer />
      <Row
        role="tablist"
        style={[styles.bar, { paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_PADDING) }]}
      >
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabRoutes;
          const isActive = index === state.index;
          const color = isActive ? 'accent' : 'textMuted';
          const label = t(`common.tabs.${name}`);
          const selectTab = (): void => {
            // A list scrolls to its top on this event.
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            navigation.navigate(name);
          };
          return (
            <Pressable
              key={route.key}
              role="tab"
              aria-selected={isActive}
              label={label}
              accessibilityHint={
                name === 'ChatsTab' && unreadChatCount > 0
                  ? t('chats.unread', { value: unreadChatCount })
                  : undefined
              }
              onPress={selectTab}
              style={styles.tab}
            >
              <View style={[styles.indicator, isActive && styles.indicatorActive]}>
                <Icon icon={TAB_ICONS[name]} color={color} />
                {name === 'ChatsTab' && <CountBadge count={unreadChatCount} style={styles.badge} />}
              </View>
              <Text
                variant="caption"
                weight={isActive ? 'bold' : 'medium'}
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {label}
              </Text>
            </Pressable>
          );
        })}
      </Row>
    </View>
  );
}
