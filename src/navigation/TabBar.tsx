import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useQuickAdd } from '../features/quick-add';
import { useOpenScan } from '../features/scan';
import { Icon } from '../ui/primitives/Icon';
import { PressableBase } from '../ui/primitives/PressableBase';
import { createThemedStyles } from '../ui/theme/createThemedStyles';
import { layout } from '../ui/theme/layout';
import { radii } from '../ui/theme/radii';
import { spacing } from '../ui/theme/spacing';
import type { TabParams } from './routes';
import { TabBarBackdrop } from './TabBarBackdrop';
import { TabBarItem } from './TabBarItem';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { openQuickAdd, getQuickAddDefaults } = useQuickAdd();
  const openScan = useOpenScan();

  return (
    <>
      {state.routeNames[state.index] !== 'Adventure' && <TabBarBackdrop />}
      <View style={[styles.container, { bottom: insets.bottom + layout.tabBarOffset }]}>
        <View role="tablist" style={[styles.surface, styles.tabs]}>
          {state.routes.map((route, index) => (
            <TabBarItem
              key={route.key}
              routeKey={route.key}
              routeName={route.name as keyof TabParams}
              isSelected={index === state.index}
              navigation={navigation}
            />
          ))}
        </View>
        <PressableBase
          label="Scan"
          feedback="platform"
          onPress={() => openScan({ areaId: getQuickAddDefaults().areaId })}
          style={[styles.surface, styles.action]}
        >
          <Icon name="camera" tone="accent" />
        </PressableBase>
        <PressableBase
          label="Add"
          feedback="platform"
          onPress={() => openQuickAdd()}
          style={[styles.action, styles.primaryAction]}
        >
          <Icon name="plus" size="lg" tone="onAccent" />
        </PressableBase>
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colours, shadows }) => ({
  container: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  surface: {
    borderWidth: layout.borderWidth,
    borderColor: colours.border,
    backgroundColor: colours.surface,
    boxShadow: shadows.floating,
  },
  tabs: {
    flexGrow: 1,
    flexDirection: 'row',
    height: layout.tabBarHeight,
    padding: spacing.xs,
    borderRadius: radii.pill,
  },
  action: {
    width: '15%',
    maxWidth: layout.tabBarHeight,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  primaryAction: { backgroundColor: colours.accent, boxShadow: shadows.accent },
}));
