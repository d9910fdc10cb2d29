import { type ReactElement, useState } from 'react';
import type { Review } from '../../domain/review/Review';
import { Screen } from '../../ui/primitives/Screen';
import { ImportFooter } from './ImportFooter';
import { ReviewHeader } from './ReviewHeader';
import { ReviewList } from './ReviewList';
import { createReviewStore, ReviewStoreContext } from './reviewStore';

interface ReviewStepProps {
  initialReview: Review;
  onRetake: () => void;
}

export function ReviewStep({ initialReview, onRetake }: ReviewStepProps): ReactElement {
  const [store] = useState(() => createReviewStore(initialReview));
  return (
    <ReviewStoreContext value={store}>
      <Screen>
        <ReviewHeader onRetake={onRetake} />
        <ReviewList />
        <ImportFooter />
      </Screen>
    </ReviewStoreContext>
  );
}
