import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../../ui/primitives/Icon';
import { PressableBase } from '../../ui/primitives/PressableBase';
import { Typography } from '../../ui/primitives/Typography';
import { useIsTextLarge } from '../../ui/theme/useIsTextLarge';

export interface ToolbarButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDisabled?: boolean;
  'aria-label'?: string;
}

export function ToolbarButton({
  label,
  icon,
  'aria-label': accessibleName = label,
  ...pressableProps
}: ToolbarButtonProps): ReactElement {
  const isTextLarge = useIsTextLarge();
  return (
    <PressableBase
      {...pressableProps}
      label={accessibleName}
      style={[styles.button, isTextLarge && styles.wideButton]}
    >
      <Icon name={icon} tone="accent" />
      <Typography variant="footnote" weight="medium" tone="accent">
        {label}
      </Typography>
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexBasis: 0, alignItems: 'center', justifyContent: 'center' },
  wideButton: { flexBasis: '33%' },
});
