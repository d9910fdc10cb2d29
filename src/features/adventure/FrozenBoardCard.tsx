import type { ReactElement } from 'react';
import { type LayoutChangeEvent, ScrollView, View } from 'react-native';
import { leaveFrozenBoard } from '../../services/rewards/boardWrites';
import { Button } from '../../ui/primitives/Button';
import { Card } from '../../ui/primitives/Card';
import { Typography } from '../../ui/primitives/Typography';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import { spacing } from '../../ui/theme/spacing';
import { useRequirePro } from '../paywall';
import { useServiceAction } from '../session';

export function FrozenBoardCard({
  onLayout,
}: {
  onLayout: (event: LayoutChangeEvent) => void;
}): ReactElement {
  const styles = useStyles();
  const requirePro = useRequirePro();
  const { runAction } = useServiceAction();
  return (
    <Card onLayout={onLayout} style={styles.card}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <Typography role="heading" variant="bodyStrong">
          This board is paused
        </Typography>
        <Typography variant="bodySmall" tone="secondary">
          Pro has ended. Your place is saved, and tasks still earn XP and coins.
        </Typography>
        <View style={styles.actions}>
          <Button
            label="Play a free board"
            size="small"
            onPress={() => runAction(leaveFrozenBoard)}
            style={styles.action}
          />
          <Button
            label="Renew Pro"
            size="small"
            variant="secondary"
            onPress={() => requirePro('board')}
            style={styles.action}
          />
        </View>
      </ScrollView>
    </Card>
  );
}

const useStyles = createThemedStyles(({ shadows }) => ({
  card: { flexShrink: 1, marginHorizontal: spacing.gutter, padding: 0, boxShadow: shadows.floating },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
  action: { flexGrow: 1 },
}));
