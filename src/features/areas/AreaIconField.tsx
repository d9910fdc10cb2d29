import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AREA_ICONS, type AreaColour, type AreaIcon } from '../../domain/areas/Area';
import { Icon } from '../../ui/primitives/Icon';
import { radii } from '../../ui/theme/radii';
import { spacing } from '../../ui/theme/spacing';
import { useTheme } from '../../ui/theme/useTheme';
import { OptionGrid } from './OptionGrid';

const ICON_LABELS: Record<AreaIcon, string> = {
  briefcase: 'Briefcase',
  activity: 'Pulse',
  heart: 'Heart',
  home: 'House',
  'book-open': 'Book',
  'shopping-cart': 'Shopping trolley',
  users: 'People',
  'dollar-sign': 'Money',
  music: 'Music',
  'map-pin': 'Map pin',
  tool: 'Spanner',
  coffee: 'Cup',
  code: 'Code',
  feather: 'Feather',
  star: 'Star',
  folder: 'Folder',
};

interface AreaIconFieldProps {
  value: AreaIcon;
  colour: AreaColour;
  onChange: (icon: AreaIcon) => void;
}

export function AreaIconField({ colour, ...gridProps }: AreaIconFieldProps): ReactElement {
  const { colours, areaColours } = useTheme();
  return (
    <OptionGrid
      {...gridProps}
      label="Icon"
      options={AREA_ICONS}
      optionLabels={ICON_LABELS}
      renderOption={(icon, isSelected) => (
        <View style={[styles.tile, isSelected && { backgroundColor: areaColours[colour].cardFront }]}>
          <Icon name={icon} colour={isSelected ? colours.onAreaCard : colours.textSecondary} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({ tile: { padding: spacing.sm, borderRadius: radii.md } });
