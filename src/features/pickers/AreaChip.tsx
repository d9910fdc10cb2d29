import type { ReactElement } from 'react';
import type { Area } from '../../domain/areas/Area';
import { Chip } from '../../ui/primitives/Chip';
import { useTheme } from '../../ui/theme/useTheme';

interface AreaChipProps {
  area: Area;
  onPress: () => void;
}

/** Shows the chosen area. `onPress` should open an `AreaPicker`. */
export function AreaChip({ area, onPress }: AreaChipProps): ReactElement {
  const { areaColours } = useTheme();
  return (
    <Chip
      label={area.name}
      aria-label={`Area, ${area.name}`}
      icon={area.icon}
      iconColour={areaColours[area.colour].foreground}
      hasDropdown
      onPress={onPress}
    />
  );
}
