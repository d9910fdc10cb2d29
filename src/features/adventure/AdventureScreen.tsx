import type { ReactElement } from 'react';
import { getEquippedCosmetics } from '../../services/cosmetics/getEquippedCosmetics';
import { getAdventureProgress } from '../../services/rewards/boardVisits';
import { LargeTitleHeader } from '../../ui/primitives/LargeTitleHeader';
import { Screen } from '../../ui/primitives/Screen';
import { useTabBarClearance } from '../../ui/theme/useTabBarClearance';
import { QueryFallback, useServiceQuery } from '../session';
import { AdventureContent } from './AdventureContent';

export function AdventureScreen(): ReactElement {
  const paddingBottom = useTabBarClearance();
  // No other screen shares this key, so new progress, and the hop that it starts, wait until the tab is focused.
  const { data, isError } = useServiceQuery(['adventure'], async (context) => ({
    progress: await getAdventureProgress(context),
    cosmetics: await getEquippedCosmetics(context),
  }));

  if (data && !isError) return <AdventureContent progress={data.progress} cosmetics={data.cosmetics} />;
  return (
    <Screen style={{ paddingBottom }}>
      <LargeTitleHeader title="Adventure" />
      <QueryFallback isError={isError} />
    </Screen>
  );
}
