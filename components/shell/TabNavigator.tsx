import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { common } from '@/constants/copy/common';
import { themed } from '@/utils/theme';
import { WhileFocused } from './WhileFocused';

const TABS: { name: string; label: string; icon: IconName }[] = [
  { name: 'index', label: common.tabs.home, icon: 'House' },
  { name: 'insights', label: common.tabs.insights, icon: 'ChartColumn' },
  { name: 'learn', label: common.tabs.learn, icon: 'GraduationCap' },
  { name: 'goals', label: common.tabs.goals, icon: 'Target' },
];

/** The stock bar has a fixed height, which clips large text. */
function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, label, icon }) => {
        const isOpen = state.routes[state.index]?.name === name;
        const color = isOpen ? 'accent' : 'textMuted';
        return (
          <Tappable
            key={name}
            role="tab"
            aria-selected={isOpen}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={icon} color={color} size={22} />
            <Text variant="tiny" color={color}>
              {label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const screenLayout: ComponentProps<typeof Tabs>['screenLayout'] = ({
  route,
  navigation,
  children,
}) => {
  const { routes, index } = navigation.getState();
  return <WhileFocused isOtherTab={routes[index]?.key !== route.key}>{children}</WhileFocused>;
};

export function TabNavigator(): ReactElement {
  return (
    <Tabs
      detachInactiveScreens
      screenOptions={{ headerShown: false }}
      screenLayout={screenLayout}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

const useStyles = themed((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingVertical: 9 },
}));
