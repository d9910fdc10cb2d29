import { formatCount } from '../text/formatCount';
import type { BillingPeriod, IntroOffer, Plan } from './Plan';

const PLAN_NAMES: Record<BillingPeriod['unit'], string> = {
  day: 'Daily',
  week: 'Weekly',
  month: 'Monthly',
  year: 'Yearly',
};

/** Returns "Yearly" or "3 months". */
export function formatPlanName({ period }: Plan): string {
  return period.count === 1 ? PLAN_NAMES[period.unit] : formatDuration(period);
}

/** Returns "£19.99 / year" or "£6.99 / 3 months". */
export function formatPlanPrice({ localizedPrice, period }: Plan): string {
  return `${localizedPrice} / ${period.count === 1 ? period.unit : formatDuration(period)}`;
}

/** Returns "7 days free" or "£0.99 for 3 months". */
export function formatIntroOffer({ localizedPrice, period }: IntroOffer): string {
  const duration = formatDuration(period);
  return localizedPrice === null ? `${duration} free` : `${localizedPrice} for ${duration}`;
}

/** Returns "7 days free, then £19.99 a year" or "£6.99 every 3 months". */
export function formatPlanTerms({ localizedPrice, period, introOffer }: Plan): string {
  const frequency = period.count === 1 ? `a ${period.unit}` : `every ${formatDuration(period)}`;
  const renewalPrice = `${localizedPrice} ${frequency}`;
  return introOffer ? `${formatIntroOffer(introOffer)}, then ${renewalPrice}` : renewalPrice;
}

function formatDuration({ count, unit }: BillingPeriod): string {
  return formatCount(count, unit);
}
