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

interface TabBarItemProps {
  routeName: keyof TabParams;
  isSelected: boolean;
  onPress: () => void;
}

export function TabBarItem({ routeName, isSelected, onPress }: TabBarItemProps): ReactElement {
  const styles = useStyles();
  const { label, icon } = TABS[routeName];
  const tone = isSelected ? 'accent' : 'secondary';
  return (
    <PressableBase
      role={TAB_ROLE}
      label={label}
      aria-selected={isSelected}
      onPress={onPress}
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
