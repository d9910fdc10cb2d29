import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AreaColour } from '../../../domain/areas/Area';
import { DragPreview } from './DragPreview';
import { DropIndicator } from './DropIndicator';
import type { OutlineDrag } from './OutlineDrag';
import type { DragTracking } from './useDragTracking';

interface DragOverlayProps {
  drag: OutlineDrag;
  tracking: DragTracking;
  areaColour: AreaColour;
  /** The dragged row without its indent. */
  children: ReactNode;
}

export function DragOverlay({ areaColour, children, ...dragProps }: DragOverlayProps): ReactElement {
  return (
    <View style={styles.overlay}>
      <DropIndicator {...dragProps} areaColour={areaColour} />
      <DragPreview {...dragProps}>{children}</DragPreview>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
