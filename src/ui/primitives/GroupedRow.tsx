import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { layout } from '../theme/layout';
import { radii } from '../theme/radii';
import { Divider } from './Divider';

interface GroupedRowProps {
  isFirst: boolean;
  isLast: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Wraps one item of a virtualized list, so that adjacent items look like one `ListGroup`. */
export function GroupedRow({ isFirst, isLast, style, children }: GroupedRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last, style]}>
      {!isFirst && <Divider inset={layout.dividerInset} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  row: {
    overflow: 'hidden',
    borderLeftWidth: layout.borderWidth,
    borderRightWidth: layout.borderWidth,
    borderColor: colours.border,
    backgroundColor: colours.surface,
  },
  first: {
    borderTopWidth: layout.borderWidth,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
  },
  last: {
    borderBottomWidth: layout.borderWidth,
    borderBottomLeftRadius: radii.xl,
    borderBottomRightRadius: radii.xl,
  },
}));
