import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AREA_COLOURS, type AreaColour } from '../../domain/areas/Area';
import { Icon } from '../../ui/primitives/Icon';
import { layout } from '../../ui/theme/layout';
import { radii } from '../../ui/theme/radii';
import { useTheme } from '../../ui/theme/useTheme';
import { OptionGrid } from './OptionGrid';

const COLOUR_LABELS: Record<AreaColour, string> = {
  blue: 'Blue',
  green: 'Green',
  amber: 'Amber',
  violet: 'Violet',
  rose: 'Rose',
  teal: 'Teal',
  red: 'Red',
  slate: 'Slate',
};

interface AreaColourFieldProps {
  value: AreaColour;
  onChange: (colour: AreaColour) => void;
}

export function AreaColourField(props: AreaColourFieldProps): ReactElement {
  const { colours, areaColours } = useTheme();
  return (
    <OptionGrid
      {...props}
      label="Colour"
      options={AREA_COLOURS}
      optionLabels={COLOUR_LABELS}
      renderOption={(colour, isSelected) => (
        <View style={[styles.swatch, { backgroundColor: areaColours[colour].cardFront }]}>
          {isSelected && <Icon name="check" colour={colours.onAreaCard} />}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: layout.compactControlSize,
    height: layout.compactControlSize,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
