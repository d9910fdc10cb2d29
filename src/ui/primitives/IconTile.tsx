import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AreaColour } from '../../domain/areas/Area';
import { layout } from '../theme/layout';
import { radii } from '../theme/radii';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  /** Defaults to the accent colours. */
  areaColour?: AreaColour;
}

export function IconTile({ icon, areaColour }: IconTileProps): ReactElement {
  const { colours, areaColours } = useTheme();
  const { foreground, container } = areaColour
    ? areaColours[areaColour]
    : { foreground: colours.accentForeground, container: colours.accentContainer };
  return (
    <View style={[styles.tile, { backgroundColor: container }]}>
      <Icon name={icon} colour={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: layout.compactControlSize,
    height: layout.compactControlSize,
    borderRadius: radii.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
