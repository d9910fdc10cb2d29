import type { ComponentProps, ReactElement } from 'react';
import type { AreaFields } from '../../domain/areas/Area';
import { Icon } from '../../ui/primitives/Icon';
import { useTheme } from '../../ui/theme/useTheme';

interface AreaIconProps extends Pick<ComponentProps<typeof Icon>, 'size'> {
  area: AreaFields;
}

export function AreaIcon({ area, size }: AreaIconProps): ReactElement {
  const { areaColours } = useTheme();
  return <Icon name={area.icon} size={size} colour={areaColours[area.colour].foreground} />;
}
