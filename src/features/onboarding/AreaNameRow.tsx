import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AreaFields } from '../../domain/areas/Area';
import { BareTextInput } from '../../ui/primitives/BareTextInput';
import { FieldError } from '../../ui/primitives/FieldError';
import { Icon } from '../../ui/primitives/Icon';
import { IconTile } from '../../ui/primitives/IconTile';
import { layout } from '../../ui/theme/layout';
import { spacing } from '../../ui/theme/spacing';

interface AreaNameRowProps {
  area: AreaFields;
  label: string;
  error?: string | null;
  onRename: (name: string) => void;
}

export function AreaNameRow({ area, label, error, onRename }: AreaNameRowProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <IconTile icon={area.icon} areaColour={area.colour} />
        <BareTextInput
          label={label}
          variant="bodyMedium"
          value={area.name}
          onChangeText={onRename}
          placeholder="Area name"
          returnKeyType="done"
          selectTextOnFocus
          style={styles.input}
        />
        <View style={styles.editIcon}>
          <Icon name="edit-2" size="sm" tone="secondary" />
        </View>
      </View>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  input: { flex: 1, minHeight: layout.minTouchTarget, paddingRight: spacing.xxl },
  editIcon: { position: 'absolute', right: 0, pointerEvents: 'none' },
});
