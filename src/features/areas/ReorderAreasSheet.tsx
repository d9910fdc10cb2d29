import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import type { Area } from '../../domain/areas/Area';
import { reorderAreas } from '../../services/areas/areaWrites';
import { Sheet } from '../../ui/overlays/Sheet';
import { Button } from '../../ui/primitives/Button';
import { IconButton } from '../../ui/primitives/IconButton';
import { IconTile } from '../../ui/primitives/IconTile';
import { ListRow } from '../../ui/primitives/ListRow';
import { motion } from '../../ui/theme/motion';
import { spacing } from '../../ui/theme/spacing';
import { useServiceAction } from '../session';

const ROW_TRANSITION = LinearTransition.duration(motion.controlDurationMs);

interface ReorderAreasSheetProps {
  areas: readonly Area[];
  isOpen: boolean;
  onClose: () => void;
}

/** Saves each move at once. */
export function ReorderAreasSheet({ areas, ...sheetProps }: ReorderAreasSheetProps): ReactElement {
  const { runAction } = useServiceAction();

  function moveArea(area: Area, targetIndex: number): void {
    const otherIds = areas.map(({ id }) => id).filter((id) => id !== area.id);
    runAction(async (context) => {
      await reorderAreas(context, otherIds.toSpliced(targetIndex, 0, area.id));
      context.haptics.playEffect('selection');
      AccessibilityInfo.announceForAccessibility(`${area.name}, ${targetIndex + 1} of ${areas.length}`);
    });
  }

  return (
    <Sheet
      {...sheetProps}
      title="Reorder areas"
      hasGutter={false}
      footer={<Button label="Done" onPress={sheetProps.onClose} />}
    >
      {areas.map((area, index) => (
        <Animated.View key={area.id} layout={ROW_TRANSITION}>
          <ListRow
            label={area.name}
            leading={<IconTile icon={area.icon} areaColour={area.colour} />}
            trailing={
              <View style={styles.buttons}>
                <IconButton
                  icon="arrow-up"
                  label={`Move ${area.name} up`}
                  isDisabled={index === 0}
                  onPress={() => moveArea(area, index - 1)}
                />
                <IconButton
                  icon="arrow-down"
                  label={`Move ${area.name} down`}
                  isDisabled={index === areas.length - 1}
                  onPress={() => moveArea(area, index + 1)}
                />
              </View>
            }
          />
        </Animated.View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', gap: spacing.sm } });
