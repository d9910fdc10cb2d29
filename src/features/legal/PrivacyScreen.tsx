import type { ReactElement } from 'react';
import { LegalPage, type LegalSection } from './LegalPage';

const SECTIONS: readonly LegalSection[] = [
  {
    icon: 'smartphone',
    heading: 'Your planner',
    text: 'Tasks, notes, progress and settings are stored on this phone. Inktrail has no server to send them to.',
  },
  {
    icon: 'camera',
    heading: 'Photos of your lists',
    text: 'A photo is read on your phone, and Inktrail’s copy is deleted straight after. It is never uploaded or added to your library. A photo you choose from your library stays there, untouched.',
  },
  {
    icon: 'activity',
    heading: 'What Google receives',
    text: 'Lists are read by Google’s ML Kit. Your photos and their text stay on the phone, but ML Kit sends Google device details, an installation identifier and usage metrics. On Android, Inktrail has no internet permission, which should prevent this. On iPhone it cannot be turned off.',
  },
  {
    icon: 'cloud',
    heading: 'Backups',
    text: 'On iPhone, your planner is included in the phone’s iCloud and computer backups. You can leave Inktrail out in your iCloud settings. On Android, cloud backup is off, though a direct transfer to a new phone may copy your planner.',
  },
  {
    icon: 'credit-card',
    heading: 'Payments',
    text: 'Your phone’s app store handles payment. Inktrail only learns whether you have Pro and until when, never your name or card.',
  },
  {
    icon: 'sliders',
    heading: 'Your choices',
    text: 'You can export or delete everything in Settings. An export is not encrypted, so keep it somewhere you trust. Camera and notification access are optional.',
  },
];

export function PrivacyScreen(): ReactElement {
  return (
    <LegalPage
      title="Privacy"
      summary={'No account, no ads.\nYour plans are your own.'}
      sections={SECTIONS}
    />
  );
}
