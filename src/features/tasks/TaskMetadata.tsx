import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/primitives/Icon';
import { Typography } from '../../ui/primitives/Typography';
import { spacing } from '../../ui/theme/spacing';
import type { MetadataItem } from './getMetadataItems';

export function TaskMetadata({ items }: { items: readonly MetadataItem[] }): ReactElement {
  return (
    <View style={styles.list}>
      {items.map(({ icon, text, tone = 'secondary' }) => (
        <View key={icon} style={styles.item}>
          <Icon name={icon} size="xs" tone={tone} />
          <Typography variant="caption" tone={tone} numberOfLines={1} style={styles.text}>
            {text}
          </Typography>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  text: { flexShrink: 1 },
});
