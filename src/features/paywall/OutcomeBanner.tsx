import type { ReactElement } from 'react';
import type { StoreOutcome } from '../../services/subscription/storeRequests';
import { Banner } from '../../ui/primitives/Banner';
import { useAnnouncement } from '../../ui/primitives/useAnnouncement';
import { STORE_NOTICES } from './storeNotices';

export function OutcomeBanner({ outcome }: { outcome: StoreOutcome }): ReactElement {
  const { message, tone } = STORE_NOTICES[outcome];
  useAnnouncement(message);
  return (
    <Banner
      message={message}
      tone={tone === 'danger' ? 'danger' : 'info'}
      icon={outcome === 'pending' ? 'clock' : undefined}
    />
  );
}
