import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/spacing';
import { SheetHeader } from './SheetHeader';
import { SheetModal, type SheetControlProps } from './SheetModal';
import { useSheetBottomPadding } from './useSheetBottomPadding';

const SNAP_POINTS = ['85%'];

type ListProps<Item> = Pick<
  FlashListProps<Item>,
  'data' | 'renderItem' | 'keyExtractor' | 'getItemType' | 'ListHeaderComponent' | 'ListEmptyComponent'
>;

interface ListSheetProps<Item> extends SheetControlProps, ListProps<Item> {
  /** Stays visible above the list, such as a search field. */
  header?: ReactNode;
}

/** A sheet of fixed height around a virtualized list. */
export function ListSheet<Item>({
  isOpen,
  onClose,
  title,
  header,
  ...listProps
}: ListSheetProps<Item>): ReactElement | null {
  if (!isOpen) {
    return null;
  }
  return (
    <SheetModal isOpen title={title} onClose={onClose} snapPoints={SNAP_POINTS}>
      <SheetHeader title={title} />
      {header ? <View style={styles.header}>{header}</View> : null}
      <SheetList {...listProps} />
    </SheetModal>
  );
}

function SheetList<Item>(listProps: ListProps<Item>): ReactElement {
  const renderScrollComponent = useBottomSheetScrollableCreator();
  const paddingBottom = useSheetBottomPadding();
  return (
    <FlashList
      {...listProps}
      renderScrollComponent={renderScrollComponent}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
