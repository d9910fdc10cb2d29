import type { ReactElement } from 'react';
import type { RootScreenProps } from '../../navigation/routes';
import { getWardrobe } from '../../services/cosmetics/getWardrobe';
import { Screen } from '../../ui/primitives/Screen';
import { ScreenHeader } from '../../ui/primitives/ScreenHeader';
import { QueryFallback, useServiceQuery } from '../session';
import { WardrobeContent } from './WardrobeContent';

export function WardrobeScreen({ navigation }: RootScreenProps<'Wardrobe'>): ReactElement {
  const { data: wardrobe, isError } = useServiceQuery(['wardrobe'], getWardrobe);
  const goBack = (): void => navigation.goBack();

  if (wardrobe && !isError) return <WardrobeContent wardrobe={wardrobe} onBack={goBack} />;
  return (
    <Screen>
      <ScreenHeader title="Wardrobe" onBack={goBack} />
      <QueryFallback isError={isError} />
    </Screen>
  );
}
