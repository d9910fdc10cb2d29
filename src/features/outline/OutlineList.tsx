import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { AreaSummary } from '../../services/areas/areaQueries';
import { layout } from '../../ui/theme/layout';
import { textVariants } from '../../ui/theme/textVariants';
import { useTabBarClearance } from '../../ui/theme/useTabBarClearance';
import { QueryFallback } from '../session';
import { getItemKey, type OutlineItem, type TaskItem } from './buildOutlineItems';
import { CompletedHeader } from './CompletedHeader';
import { DragOverlay } from './drag/DragOverlay';
import { ShiftableRow } from './drag/ShiftableRow';
import { useOutlineDrag } from './drag/useOutlineDrag';
import { OutlineEmptyState } from './OutlineEmptyState';
import { OutlineHeader } from './OutlineHeader';
import { OutlineHint } from './OutlineHint';
import { OutlineTaskRow } from './OutlineTaskRow';
import { TaskMenu } from './TaskMenu';
import { useCollapsedIds } from './useCollapsedIds';
import { useOutlineRows } from './useOutlineRows';

const TITLE_HEIGHT = textVariants.largeTitle.lineHeight;

interface OutlineListProps {
  summary: AreaSummary;
  initialCollapsedIds: readonly string[];
  onTitleHiddenChange: (isHidden: boolean) => void;
}

export function OutlineList({
  summary,
  initialCollapsedIds,
  onTitleHiddenChange,
}: OutlineListProps): ReactElement {
  const { area } = summary;
  const tabBarClearance = useTabBarClearance();
  const [menuItem, setMenuItem] = useState<TaskItem | null>(null);
  const [collapsedIds, setExpansion] = useCollapsedIds(initialCollapsedIds);
  const outline = useOutlineRows(area.id, collapsedIds);
  const { items, drag, listRef, gesture, tracking, updateGeometry } = useOutlineDrag({
    outline,
    setExpansion,
    onOpenMenu: setMenuItem,
  });

  function renderRow(item: TaskItem): ReactElement {
    return <OutlineTaskRow item={item} area={area} setExpansion={setExpansion} onOpenMenu={setMenuItem} />;
  }

  function renderItem({ item, index }: ListRenderItemInfo<OutlineItem>): ReactElement {
    switch (item.type) {
      case 'task':
        return (
          <ShiftableRow depth={item.row.depth} index={index} drag={drag}>
            {renderRow(item)}
          </ShiftableRow>
        );
      case 'completedHeader':
        return <CompletedHeader section={outline.completed} onPress={outline.toggleCompleted} />;
      case 'emptyState':
        return <OutlineEmptyState hasCompletedTasks={outline.completed.rootCount > 0} />;
    }
  }

  // Lifting a row collapses it. The extra padding stops the shorter content from changing the scroll offset.
  const paddingBottom = drag ? drag.viewportHeight : tabBarClearance;
  const isLoaded = outline.status === 'success';
  return (
    <>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} style={styles.viewport}>
          <FlashList
            ref={listRef}
            testID="outline-list"
            data={isLoaded ? items : []}
            keyExtractor={getItemKey}
            drawDistance={layout.listDrawDistance}
            getItemType={(item) => item.type}
            renderItem={renderItem}
            ListHeaderComponent={<OutlineHeader summary={summary} />}
            ListEmptyComponent={<QueryFallback isError={outline.status === 'error'} />}
            ListFooterComponent={isLoaded && outline.activeRows.length > 0 ? <OutlineHint /> : null}
            scrollEnabled={drag === null}
            onScroll={({ nativeEvent }) => onTitleHiddenChange(nativeEvent.contentOffset.y > TITLE_HEIGHT)}
            onEndReached={outline.loadNextPage}
            onCommitLayoutEffect={updateGeometry}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{ paddingBottom }}
          />
          {drag && (
            <DragOverlay drag={drag} tracking={tracking} areaColour={area.colour}>
              {renderRow({ ...drag.item, row: { ...drag.item.row, depth: 0, isExpanded: false } })}
            </DragOverlay>
          )}
        </View>
      </GestureDetector>
      <TaskMenu item={menuItem} setExpansion={setExpansion} onClose={() => setMenuItem(null)} />
    </>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1 } });
