import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { RootNavigation } from '../../navigation/routes';
import { Banner } from '../../ui/primitives/Banner';

export function AllDoneBanner(): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  return (
    <Banner
      tone="info"
      icon="check-circle"
      message="All done for today"
      action={{ label: 'Plan ahead', onPress: () => navigation.navigate('Upcoming') }}
    />
  );
}
