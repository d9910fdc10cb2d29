import type { ReactElement } from 'react';
import { getAdventureProgress } from '../../services/rewards/boardVisits';
import { LargeTitleHeader } from '../../ui/primitives/LargeTitleHeader';
import { Screen } from '../../ui/primitives/Screen';
import { useIsScreenFocused } from '../../ui/primitives/useIsScreenFocused';
import { useLatch } from '../../ui/primitives/useLatch';
import { useTabBarClearance } from '../../ui/theme/useTabBarClearance';
import { useEquippedCosmetics } from '../avatar';
import { QueryFallback, useServiceQuery } from '../session';
import { AdventureContent } from './AdventureContent';

export function AdventureScreen(): ReactElement {
  const paddingBottom = useTabBarClearance();
  // No other screen shares this key, so new progress, and the hop that it starts, wait until the tab is focused.
  const { data: progress, isError, isFetching } = useServiceQuery(['adventure'], getAdventureProgress);
  const cosmetics = useEquippedCosmetics();
  // Waits for the read that a focus starts, which would otherwise find the preloaded progress already visited.
  const isPreloading = !useLatch(useIsScreenFocused() && !isFetching);

  if (progress && cosmetics && !isError)
    return <AdventureContent progress={progress} cosmetics={cosmetics} isPreloading={isPreloading} />;
  return (
    <Screen style={{ paddingBottom }}>
      <LargeTitleHeader title="Adventure" />
      <QueryFallback isError={isError} />
    </Screen>
  );
}
