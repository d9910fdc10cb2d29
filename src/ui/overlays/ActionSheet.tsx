import type { ReactElement } from 'react';
import type { IconName } from '../primitives/Icon';
import { ListRow } from '../primitives/ListRow';
import { Sheet } from './Sheet';
import type { SheetControlProps } from './SheetModal';

export interface SheetAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  subtitle?: string;
  tone?: 'danger';
  isDisabled?: boolean;
}

interface ActionSheetProps extends SheetControlProps {
  actions: readonly SheetAction[];
}

/** A menu. Pressing a row calls `onClose` and then the row's `onPress`. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  function runAction(action: SheetAction): void {
    sheetProps.onClose();
    action.onPress();
  }

  return (
    <Sheet {...sheetProps} hasGutter={false}>
      {actions.map((action) => (
        <ListRow key={action.label} {...action} hasChevron={false} onPress={() => runAction(action)} />
      ))}
    </Sheet>
  );
}
