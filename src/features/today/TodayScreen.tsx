import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useRef, useState } from 'react';
import { LANDSCAPE_FOREGROUNDS } from '../../ui/illustrations/landscape/landscapePalette';
import { Screen } from '../../ui/primitives/Screen';
import { layout } from '../../ui/theme/layout';
import { spacing } from '../../ui/theme/spacing';
import { useTabBarClearance } from '../../ui/theme/useTabBarClearance';
import { useQuickAddDefaults } from '../quick-add';
import { QueryFallback, useTimeOfDay } from '../session';
import type { TodayItem } from './buildTodayItems';
import { StatusBarBackground } from './StatusBarBackground';
import { TodayEmptyState } from './TodayEmptyState';
import { TodayHeader } from './TodayHeader';
import { TodayListItem } from './TodayListItem';
import { useTodayPlan } from './useTodayPlan';

/** An item, because the list would mount rows for the height of a `ListHeaderComponent` too. */
const HEADER_ITEM = { type: 'header', key: 'header' } as const;

export function TodayScreen(): ReactElement {
  const { today, status, items, overdueCount } = useTodayPlan();
  const timeOfDay = useTimeOfDay();
  const paddingBottom = useTabBarClearance();
  const [isScrolled, setIsScrolled] = useState(false);
  const listRef = useRef<FlashListRef<TodayItem | typeof HEADER_ITEM>>(null);
  useScrollToTop(listRef);
  useQuickAddDefaults({ dueDate: today });

  const emptyContent =
    status === 'empty' ? <TodayEmptyState /> : <QueryFallback isError={status === 'error'} />;
  return (
    <Screen
      edges={[]}
      statusBarStyle={isScrolled ? undefined : LANDSCAPE_FOREGROUNDS[timeOfDay].statusBarStyle}
    >
      <FlashList
        ref={listRef}
        data={[HEADER_ITEM, ...items]}
        keyExtractor={(item) => item.key}
        drawDistance={layout.listDrawDistance}
        getItemType={(item) => item.type}
        renderItem={({ item }) =>
          item.type === 'header' ? (
            <TodayHeader today={today} timeOfDay={timeOfDay} status={status} overdueCount={overdueCount} />
          ) : (
            <TodayListItem item={item} today={today} />
          )
        }
        ListFooterComponent={items.length === 0 ? emptyContent : null}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > spacing.sm)}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom }}
        showsVerticalScrollIndicator={false}
      />
      <StatusBarBackground isVisible={isScrolled} />
    </Screen>
  );
}
