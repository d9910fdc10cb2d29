import type { ReactElement } from 'react';
import { getSubscriptionSummary } from '../../services/subscription/getSubscriptionSummary';
import { Button } from '../../ui/primitives/Button';
import { ListGroup } from '../../ui/primitives/ListGroup';
import { ListRow } from '../../ui/primitives/ListRow';
import { SectionLabel } from '../../ui/primitives/SectionLabel';
import { RestorePurchasesRow, useRequirePro } from '../paywall';
import { useIsPro, useServiceAction, useServiceQuery, useSession } from '../session';
import { describeSubscription } from './describeSubscription';

const MANAGEMENT_FAILURE_MESSAGE = 'The store didn’t open. Look under Subscriptions in your store account.';

export function SubscriptionSection(): ReactElement {
  const today = useSession((state) => state.today);
  const entitlement = useSession((state) => state.entitlement);
  const isPro = useIsPro();
  const requirePro = useRequirePro();
  const { runAction } = useServiceAction();
  const { data: summary } = useServiceQuery(
    ['subscriptionSummary', entitlement, isPro],
    getSubscriptionSummary,
  );
  const description = summary && describeSubscription(summary, today);

  function openManagement(): void {
    runAction(({ billing }) => billing.openManagement(), { failureMessage: MANAGEMENT_FAILURE_MESSAGE });
  }

  return (
    <>
      <SectionLabel label="Subscription" />
      <ListGroup>
        {isPro ? (
          <ListRow icon="star" tone="accent" label="Inktrail Pro" subtitle={description} />
        ) : (
          <ListRow
            icon="star"
            label="Free plan"
            subtitle={description}
            trailing={<Button label="See Pro" size="small" onPress={() => requirePro('settings')} />}
          />
        )}
        <ListRow icon="external-link" label="Manage subscription" onPress={openManagement} />
        <RestorePurchasesRow />
      </ListGroup>
    </>
  );
}
