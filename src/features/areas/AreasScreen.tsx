import { useScrollToTop } from '@react-navigation/native';
import { type ComponentRef, type ReactElement, useRef } from 'react';
import { ScrollView } from 'react-native';
import type { AreasScreenProps } from '../../navigation/routes';
import { listAreaSummaries } from '../../services/areas/areaQueries';
import { LargeTitleHeader } from '../../ui/primitives/LargeTitleHeader';
import { Screen } from '../../ui/primitives/Screen';
import { useTabBarClearance } from '../../ui/theme/useTabBarClearance';
import { QueryFallback, useServiceQuery } from '../session';
import { AreasOverview } from './AreasOverview';

export function AreasScreen({ navigation }: AreasScreenProps<'Areas'>): ReactElement {
  const { data: summaries, isError } = useServiceQuery(['areaSummaries'], listAreaSummaries);
  const paddingBottom = useTabBarClearance();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  useScrollToTop(scrollViewRef);

  return (
    <Screen>
      <ScrollView
        ref={scrollViewRef}
        contentContainerStyle={{ flexGrow: 1, paddingBottom }}
        showsVerticalScrollIndicator={false}
      >
        {summaries && !isError ? (
          <AreasOverview
            summaries={summaries}
            onOpenArea={(areaId) => navigation.navigate('AreaOutline', { areaId })}
          />
        ) : (
          <>
            <LargeTitleHeader title="Areas" caption="Your tasks" />
            <QueryFallback isError={isError} />
          </>
        )}
      </ScrollView>
    </Screen>
  );
}
