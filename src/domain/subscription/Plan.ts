export interface BillingPeriod {
  unit: 'day' | 'week' | 'month' | 'year';
  count: number;
}

export interface IntroOffer {
  /** The price for the whole `period`, or null for a free trial. */
  localizedPrice: string | null;
  period: BillingPeriod;
}

export interface Plan {
  id: string;
  localizedPrice: string;
  period: BillingPeriod;
  introOffer: IntroOffer | null;
}
