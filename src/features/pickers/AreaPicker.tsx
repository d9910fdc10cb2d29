import type { ReactElement } from 'react';
import { isAreaActive } from '../../domain/areas/areaChanges';
import { OptionSheet } from '../../ui/overlays/OptionSheet';
import { useTheme } from '../../ui/theme/useTheme';
import { useAreas } from '../tasks';
import type { PickerProps } from './PickerProps';

/** Lists the active areas. `value` is an area id. */
export function AreaPicker({ onChange, title = 'Area', ...sheetProps }: PickerProps<string>): ReactElement {
  const { areaColours } = useTheme();
  const { data: areas = [] } = useAreas();
  const options = areas.filter(isAreaActive).map(({ id, name, icon, colour }) => ({
    value: id,
    label: name,
    icon,
    iconColour: areaColours[colour].foreground,
  }));
  return <OptionSheet {...sheetProps} title={title} options={options} onSelect={onChange} />;
}
