import type { ReactElement } from 'react';
import { FREE_IMPORTS_PER_MONTH } from '../../domain/quota/importQuota';
import { LegalPage, type LegalSection } from './LegalPage';

const SECTIONS: readonly LegalSection[] = [
  {
    icon: 'check-circle',
    heading: 'Using Inktrail',
    text: `Planning is free, with ${FREE_IMPORTS_PER_MONTH} list imports each calendar month. What you write belongs to you.`,
  },
  {
    icon: 'star',
    heading: 'Inktrail Pro',
    text: 'Pro is a subscription that adds unlimited imports, your Momentum history, and premium boards, avatars and outfits. You see the price, period and any offer before you buy. Your store account is charged when you confirm, or when a free trial ends.',
  },
  {
    icon: 'refresh-cw',
    heading: 'Renewing and cancelling',
    text: 'Pro renews automatically. To avoid the next charge, cancel at least 24 hours before the period or trial ends, with Manage subscription in Settings. Deleting the app or its data does not cancel it. The store handles refunds.',
  },
  {
    icon: 'archive',
    heading: 'When Pro ends',
    text: 'Nothing is deleted. Your history, your place on premium boards and the premium items you own are locked until you subscribe again.',
  },
  {
    icon: 'award',
    heading: 'Coins and rewards',
    text: 'XP and coins are earned by finishing tasks. They are never sold and have no cash value.',
  },
  {
    icon: 'info',
    heading: 'What to keep in mind',
    text: 'Scanning can misread handwriting, and a phone can delay or silence a reminder, so don’t rely on Inktrail alone for anything critical. Export now and then in case you lose your phone. These terms do not limit your rights under consumer law.',
  },
];

export function TermsScreen(): ReactElement {
  return (
    <LegalPage
      title="Terms"
      summary={'Inktrail is free to use.\nPro is always optional.'}
      sections={SECTIONS}
    />
  );
}
