import type { ReactElement } from 'react';
import { View } from 'react-native';
import { layout } from '../theme/layout';
import { useTheme } from '../theme/useTheme';

export function Divider({ inset = 0 }: { inset?: number }): ReactElement {
  const { colours } = useTheme();
  return <View style={{ height: layout.borderWidth, marginLeft: inset, backgroundColor: colours.border }} />;
}
