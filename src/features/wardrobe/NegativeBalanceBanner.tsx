import type { ReactElement } from 'react';
import { Banner } from '../../ui/primitives/Banner';

export function NegativeBalanceBanner(): ReactElement {
  return <Banner tone="warning" icon="info" message="Unticking took back coins you’d spent." />;
}
