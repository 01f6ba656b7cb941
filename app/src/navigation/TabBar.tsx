import type { Role } from '@cricket/core/contracts/user';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Target from 'lucide-react-native/icons/target';
import Users from 'lucide-react-native/icons/users';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUser } from '../features/profile/useUser';
import { TAB_ROLE } from '../ui/accessibilityProps';
import { Icon, type IconSource } from '../ui/Icon';
import { BatIcon } from '../ui/illustrations/BatIcon';
import { Row } from '../ui/Stack';
import { MAX_COMPACT_FONT_SCALE, Text } from '../ui/Text';
import { useTheme } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import type { TabRoutes } from './routes';

function getTabs(role: Role): Record<keyof TabRoutes, { title: string; icon: IconSource }> {
  return {
    Sessions: { title: 'Sessions', icon: BatIcon },
    Videos: { title: 'Videos', icon: Video },
    Goals: { title: 'Goals', icon: Target },
    Coaching:
      role === 'coach'
        ? { title: 'Players', icon: Users }
        : { title: 'Coach', icon: MessageCircle },
    Profile: { title: 'Profile', icon: CircleUserRound },
  };
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { colors } = useTheme();
  const tabs = getTabs(useUser().role);
  return (
    <Row
      role="tablist"
      style={[
        styles.bar,
        {
          borderTopColor: colors.divider,
          backgroundColor: colors.background,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {state.routes.map((route, index) => {
        const { title, icon } = tabs[route.name as keyof TabRoutes];
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={route.key}
            role={TAB_ROLE}
            label={title}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}
          >
            {isSelected && <View style={[styles.indicator, { backgroundColor: colors.accent }]} />}
            <Icon source={icon} color={color} />
            <Text
              variant="labelStrong"
              color={color}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {title}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tab: { flex: 1, height: 58, alignItems: 'center', gap: 2 },
  indicator: {
    position: 'absolute',
    top: -1,
    width: 28,
    height: 3,
    borderBottomLeftRadius: 3,
    borderBottomRightRadius: 3,
  },
});
