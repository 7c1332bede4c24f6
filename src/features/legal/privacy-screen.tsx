import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { PLATFORM_VENDOR } from '@/constants/platform-vendor';

import { LegalScreen, type LegalDocument } from './legal-screen';

const {
  name: vendorName,
  storeName,
  cloudName,
  healthStoreName,
  healthDataNames,
} = PLATFORM_VENDOR;

const WATCH_TRANSFER_TEXT =
  Platform.OS === 'android'
    ? 'Your progress, cards and swipes, ring cards included, travel between your phone and a paired watch through Google Play services. Without Bluetooth, they can pass through Google’s servers.'
    : 'Your progress, cards and swipes, ring cards included, travel over Apple’s link between your phone and a paired watch.';

const PRIVACY_POLICY: LegalDocument = {
  title: 'Privacy',
  headline: 'Your habits are yours',
  summary:
    'Sundeck has no accounts, servers, analytics, trackers or ads, and it never asks for your location. Nothing that you enter is sent to us.',
  sections: [
    {
      title: 'On this device',
      paragraphs: [
        'Your name, habits, history, supporters, goals and settings are stored on this device. The lines on your cards are put together here too.',
        `If this device is backed up, to ${vendorName} or elsewhere, that backup can include everything that Sundeck stores, even while Cloud sync is off.`,
      ],
    },
    {
      title: 'Health data',
      paragraphs: [
        `Sundeck reads your ${healthDataNames} from ${healthStoreName} only after you turn on steps or activity-ring cards and allow it. It uses them to show your progress and to finish ring cards, and for nothing else. It never writes to ${healthStoreName}.`,
        'Sundeck keeps the latest reading and the days on which a ring card was finished. Cloud sync carries neither, but a backup of this device can hold both. An export that you make includes those days, but no readings.',
        `You can withdraw access at any time in ${healthStoreName}.`,
      ],
    },
    {
      title: 'Cloud sync',
      paragraphs: [
        `Sync is off until you turn it on. It copies your name, voice, personal word, habits, history, supporters and goals to a private area of your own ${cloudName}. ${vendorName} stores that copy under its own privacy policy. We can’t read it.`,
      ],
    },
    {
      title: 'Purchases',
      paragraphs: [
        `Payments are handled by ${storeName}. The app learns which plan you have, and never your payment details.`,
      ],
    },
    {
      title: 'Reminders, widgets and watch',
      paragraphs: [
        'These can show your name, your personal word, your habits and today’s progress, but never a supporter, a reason or your step count. Reminders are scheduled on this device.',
        WATCH_TRANSFER_TEXT,
      ],
    },
    {
      title: 'What you share',
      paragraphs: [
        'Exports and milestone pictures go only where you send them. Exports are not encrypted. A milestone picture shows the habit’s title and scene, the streak and the date.',
      ],
    },
    {
      title: 'Deleting your data',
      paragraphs: [
        'Delete all data in Settings erases everything on this device, and the cloud copy too if you choose. It doesn’t cancel a subscription or remove device backups and files that you saved elsewhere. Another device that still syncs keeps your name and settings, and uploads them again.',
      ],
    },
    {
      title: 'Questions',
      paragraphs: [`Reach us through the support link on Sundeck’s page in ${storeName}.`],
    },
  ],
};

export function PrivacyScreen(): ReactNode {
  return <LegalScreen {...PRIVACY_POLICY} />;
}
