import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Typography } from '../../ui/primitives/Typography';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import { radii } from '../../ui/theme/radii';
import { spacing } from '../../ui/theme/spacing';
import { useTheme } from '../../ui/theme/useTheme';
import { CornerBrackets } from './CornerBrackets';

export function PageGuide(): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  return (
    <View style={styles.guide}>
      <CornerBrackets colour={colours.onCamera} />
      <View style={styles.hint}>
        <Typography variant="caption" colour={colours.onCamera} align="center">
          Fit one page in the frame
        </Typography>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  guide: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    margin: spacing.xxl,
    pointerEvents: 'none',
  },
  hint: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.lg,
    backgroundColor: colours.cameraScrim,
  },
}));
