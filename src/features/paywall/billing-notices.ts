import { PLATFORM_VENDOR } from '@/constants/platform-vendor';
import type { BillingResult } from '@/stores/entitlement-actions';

const { storeName, accountName } = PLATFORM_VENDOR;

export interface BillingNotice {
  tone: 'info' | 'success' | 'error';
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

type NoticeByResult = Record<BillingResult, BillingNotice | null>;

/** What to show after a request that charges nothing. */
export const REQUEST_NOTICES: NoticeByResult = {
  active: null,
  inactive: null,
  cancelled: null,
  pending: {
    tone: 'info',
    title: 'Purchase pending',
    message: 'It is waiting for approval or payment. Pro turns on as soon as that comes through.',
  },
  offline: {
    tone: 'error',
    message: `Can’t reach ${storeName}. Check your connection and try again.`,
  },
  timeout: { tone: 'error', message: `No answer from ${storeName} yet. Try again in a moment.` },
  notAllowed: {
    tone: 'error',
    message: `This device can’t make purchases. Check the payment method and restrictions of your ${accountName}.`,
  },
  productUnavailable: {
    tone: 'error',
    message: `This isn’t available from ${storeName} in your region right now.`,
  },
  failed: { tone: 'error', message: `Something went wrong with ${storeName}. Please try again.` },
};

export const PURCHASE_NOTICES: NoticeByResult = {
  ...REQUEST_NOTICES,
  timeout: {
    tone: 'error',
    message: `No answer from ${storeName} yet. If your purchase goes through, Pro turns on by itself.`,
  },
  failed: { tone: 'error', message: 'The purchase didn’t go through. Please try again.' },
};

export const RESTORE_NOTICES: NoticeByResult = {
  ...REQUEST_NOTICES,
  active: { tone: 'success', message: 'Your purchase is restored.' },
  inactive: {
    tone: 'info',
    title: 'Nothing to restore',
    message: `This ${accountName} has no active Sundeck Pro purchase.`,
  },
};

export const UNCONFIRMED_NOTICE: BillingNotice = {
  tone: 'info',
  title: 'Pro is on hold',
  message: `Sundeck hasn’t reached ${storeName} for over 7 days. Open it again once you’re online and everything comes back.`,
};
