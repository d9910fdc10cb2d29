import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Icon, type IconName } from '../ui/primitives/Icon';
import { PressableBase } from '../ui/primitives/PressableBase';
import { TAB_ROLE } from '../ui/primitives/tabRole';
import { Typography } from '../ui/primitives/Typography';
import { createThemedStyles } from '../ui/theme/createThemedStyles';
import { radii } from '../ui/theme/radii';
import { spacing } from '../ui/theme/spacing';
import type { TabParams } from './routes';

const TABS: Record<keyof TabParams, { label: string; icon: IconName }> = {
  Today: { label: 'Today', icon: 'sun' },
  AreasStack: { label: 'Areas', icon: 'folder' },
  Adventure: { label: 'Adventure', icon: 'map' },
};

interface TabBarItemProps extends Pick<BottomTabBarProps, 'navigation'> {
  routeKey: string;
  routeName: keyof TabParams;
  isSelected: boolean;
}

export function TabBarItem({ navigation, routeKey, routeName, isSelected }: TabBarItemProps): ReactElement {
  const styles = useStyles();
  const { label, icon } = TABS[routeName];
  const tone = isSelected ? 'accent' : 'secondary';

  function selectTab(): void {
    // Listeners of this event pop the tab's stack and scroll its list to the top.
    navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    navigation.navigate(routeName);
  }

  return (
    <PressableBase
      role={TAB_ROLE}
      label={label}
      feedback="platform"
      aria-selected={isSelected}
      onPress={selectTab}
      style={[styles.item, isSelected && styles.selected]}
    >
      <Icon name={icon} tone={tone} />
      {/* As in the system tab bars, the label keeps its size because the bar's height is fixed. */}
      <Typography variant="footnote" weight="semibold" tone={tone} allowFontScaling={false}>
        {label}
      </Typography>
    </PressableBase>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  item: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
  },
  selected: { backgroundColor: colours.accentContainer },
}));
