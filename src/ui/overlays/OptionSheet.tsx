import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListRow } from '../primitives/ListRow';
import type { ListRowContentProps } from '../primitives/ListRowContent';
import { Sheet } from './Sheet';
import type { SheetControlProps } from './SheetModal';

interface SheetOption<Value> extends Pick<ListRowContentProps, 'label' | 'subtitle' | 'icon' | 'iconColour'> {
  value: Value;
  isDisabled?: boolean;
}

interface OptionSheetProps<Value> extends SheetControlProps {
  options: readonly SheetOption<Value>[];
  /** The checked option's value. */
  value: Value | undefined;
  onSelect: (value: Value) => void;
}

/** A single choice. Pressing a row calls `onClose` and then `onSelect`. */
export function OptionSheet<Value extends string | number | null>({
  options,
  value: selectedValue,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  function selectValue(value: Value): void {
    sheetProps.onClose();
    onSelect(value);
  }

  return (
    <Sheet {...sheetProps} hasGutter={false}>
      <View role="radiogroup">
        {options.map(({ value, ...rowProps }) => (
          <ListRow
            key={String(value)}
            {...rowProps}
            isSelected={value === selectedValue}
            onPress={() => selectValue(value)}
          />
        ))}
      </View>
    </Sheet>
  );
}
