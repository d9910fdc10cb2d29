import type { Plan } from './Plan';
import { formatPlanName, formatPlanPrice, formatPlanTerms } from './planLabels';

const YEARLY_PLAN: Plan = {
  id: 'yearly',
  localizedPrice: '19,99 €',
  period: { unit: 'year', count: 1 },
  introOffer: null,
};
const QUARTERLY_PLAN: Plan = {
  id: 'quarterly',
  localizedPrice: '¥900',
  period: { unit: 'month', count: 3 },
  introOffer: null,
};

it('names a plan after its period', () => {
  expect([YEARLY_PLAN, QUARTERLY_PLAN].map(formatPlanName)).toEqual(['Yearly', '3 months']);
});

it('shows the localized price unchanged beside its period', () => {
  expect([YEARLY_PLAN, QUARTERLY_PLAN].map(formatPlanPrice)).toEqual(['19,99 € / year', '¥900 / 3 months']);
});

it('states only the renewal price for a plan without an intro offer', () => {
  expect([YEARLY_PLAN, QUARTERLY_PLAN].map(formatPlanTerms)).toEqual([
    '19,99 € a year',
    '¥900 every 3 months',
  ]);
});

it('states a free trial before the renewal price', () => {
  const introOffer = { localizedPrice: null, period: { unit: 'week', count: 1 } } as const;

  expect(formatPlanTerms({ ...YEARLY_PLAN, introOffer })).toBe('1 week free, then 19,99 € a year');
});

it('states a paid intro offer before the renewal price', () => {
  const introOffer = { localizedPrice: '0,99 €', period: { unit: 'month', count: 2 } } as const;

  expect(formatPlanTerms({ ...YEARLY_PLAN, introOffer })).toBe('0,99 € for 2 months, then 19,99 € a year');
});
