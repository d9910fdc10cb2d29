import type { StoreOutcome } from '../../services/subscription/storeRequests';
import type { ToastOptions } from '../../ui/overlays/overlayStore';

export const STORE_NOTICES: Record<StoreOutcome, ToastOptions> = {
  unlocked: { message: 'Inktrail Pro is unlocked. Enjoy!', tone: 'success' },
  pending: { message: 'Your purchase is waiting for approval. Pro unlocks once it goes through.' },
  cancelled: { message: 'Purchase cancelled. You weren’t charged.' },
  notFound: { message: 'No active subscription was found for this store account.' },
  failed: { message: 'Store unavailable, try again.', tone: 'danger' },
};
