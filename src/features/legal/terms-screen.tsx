import type { ReactNode } from 'react';

import { PLATFORM_VENDOR } from '@/constants/platform-vendor';

import { LegalScreen, type LegalDocument } from './legal-screen';

const { name: vendorName, storeName, accountName, hasFamilySharing } = PLATFORM_VENDOR;

const TERMS_OF_USE: LegalDocument = {
  title: 'Terms',
  headline: 'The short version',
  summary:
    'Sundeck is free for four habits. Pro is optional, you can cancel whenever you like, and your history stays with you either way.',
  sections: [
    {
      title: 'Using Sundeck',
      paragraphs: [
        `You may use Sundeck for yourself on your own devices, under the standard terms of ${storeName}. What you enter belongs to you. The app and its artwork belong to us, and you are welcome to share your milestone pictures.`,
      ],
    },
    {
      title: 'Subscriptions',
      paragraphs: [
        `Yearly and Monthly are charged to your ${accountName} at the price shown when you confirm. They renew for the same period until you cancel.`,
        'To cancel, choose Manage subscription in Settings at least 24 hours before the period ends. Pro stays on until then. Deleting the app or its data does not cancel a subscription.',
      ],
    },
    {
      title: 'Free trial',
      paragraphs: [
        'New subscribers may be offered a free trial. Unless you cancel at least 24 hours before it ends, it becomes a paid subscription.',
      ],
    },
    {
      title: 'Lifetime',
      paragraphs: [
        'Lifetime is billed once and never renews. If you already have a subscription, it continues until you cancel it.',
      ],
    },
    {
      title: 'Your other devices',
      paragraphs: [
        hasFamilySharing
          ? `Pro works on each device that uses your ${accountName}, and for your family through Family Sharing.`
          : `Pro works on each device that uses your ${accountName}.`,
        `Sundeck confirms your purchase with ${storeName}. Pro keeps working for 7 days without that check, and comes back as soon as it succeeds.`,
      ],
    },
    {
      title: 'When Pro ends',
      paragraphs: [
        'Nothing is deleted. You choose four habits to keep in your deck, the rest are archived, and your voice returns to Balanced. Your supporters, goals and history are there if you come back.',
      ],
    },
    {
      title: 'Refunds',
      paragraphs: [`${vendorName} handles refunds. Pro ends when its purchase is refunded.`],
    },
    {
      title: 'Limits',
      paragraphs: [
        'Sundeck offers encouragement, not medical advice. Ask a professional before you make big changes to exercise or diet.',
        'The app is provided as it is, as far as the law allows. We hold no copy of your data and can’t recover it, so export it now and then. Nothing here limits your rights as a consumer.',
      ],
    },
  ],
};

export function TermsScreen(): ReactNode {
  return <LegalScreen {...TERMS_OF_USE} />;
}
