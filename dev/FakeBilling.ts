import { add } from 'date-fns/add';
import { subDays } from 'date-fns/subDays';
import type { StoreEntitlement } from '../src/domain/subscription/Entitlement';
import type { Plan } from '../src/domain/subscription/Plan';
import type { Billing, PurchaseResult } from '../src/platform/Billing';
import type { Clock } from '../src/platform/Clock';
import type { DevSettingsStore } from './settings/DevSettings';

const SLOW_RESPONSE_DELAY_MS = 2000;

const PLANS: Plan[] = [
  { id: 'monthly', localizedPrice: '£2.99', period: { unit: 'month', count: 1 }, introOffer: null },
  {
    id: 'yearly',
    localizedPrice: '£19.99',
    period: { unit: 'year', count: 1 },
    introOffer: { localizedPrice: null, period: { unit: 'day', count: 7 } },
  },
];

function getPlan(planId: string): Plan {
  const plan = PLANS.find(({ id }) => id === planId);
  if (!plan) throw new RangeError(`planId must be the id of a plan from getPlans, received "${planId}"`);
  return plan;
}

/** An app store that responds according to the `billing` and `purchase` settings. */
export class FakeBilling implements Billing {
  constructor(
    private readonly settings: DevSettingsStore,
    private readonly clock: Clock,
    private readonly onOpenManagement: () => void,
  ) {}

  async getPlans(): Promise<Plan[]> {
    await this.simulateRequest();
    return PLANS;
  }

  async purchase(planId: string): Promise<PurchaseResult> {
    const { billing, purchase } = this.settings.getState();
    if (billing === 'failing') return { status: 'failed' };
    await this.simulateRequest();
    if (purchase !== 'purchased') return { status: purchase };

    this.settings.setState({ billing: 'active', planId: getPlan(planId).id });
    return { status: 'purchased', entitlement: await this.getEntitlement() };
  }

  restore(): Promise<StoreEntitlement> {
    return this.getEntitlement();
  }

  async getEntitlement(): Promise<StoreEntitlement> {
    await this.simulateRequest();
    const { billing, planId } = this.settings.getState();
    const now = this.clock.getNow();
    if (billing === 'active') {
      const { unit, count } = getPlan(planId).period;
      return { isPro: true, expiresAt: add(now, { [`${unit}s`]: count }).toISOString() };
    }
    return { isPro: false, expiresAt: billing === 'expired' ? subDays(now, 1).toISOString() : null };
  }

  openManagement(): Promise<void> {
    this.onOpenManagement();
    return Promise.resolve();
  }

  private async simulateRequest(): Promise<void> {
    const { billing } = this.settings.getState();
    if (billing === 'failing') throw new Error('Simulated fault: billing=failing');
    if (billing === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_DELAY_MS));
    if (billing === 'hangs') await new Promise(() => undefined);
  }
}
