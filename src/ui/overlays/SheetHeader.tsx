import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../primitives/IconButton';
import { Typography } from '../primitives/Typography';
import { spacing } from '../theme/spacing';
import { MAX_HEADER_FONT_SCALE } from '../theme/textVariants';
import { getTopOverlay, useOverlayStore } from './overlayStore';

export function SheetHeader({ title }: { title: string }): ReactElement {
  const store = useOverlayStore();
  return (
    <View style={styles.header}>
      <Typography
        role="heading"
        variant="heading"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Typography>
      <IconButton
        icon="x"
        label="Close"
        variant="plain"
        onPress={() => getTopOverlay(store.getState())?.requestClose()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xs,
    paddingBottom: spacing.xs,
  },
  title: { flex: 1 },
});
