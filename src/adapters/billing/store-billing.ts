import { Linking, Platform } from 'react-native';

import { requireAppStoreModule, requirePlayModule } from '@/modules/billing';
import type { Billing } from '@/services/billing';
import type { Logger } from '@/services/logger';

import { createAppStoreBilling } from './app-store-billing';
import { createPlayBilling } from './play-billing';

export function createStoreBilling(logger: Logger): Billing {
  return Platform.OS === 'ios'
    ? createAppStoreBilling(requireAppStoreModule())
    : createPlayBilling(requirePlayModule(), { logger, openUrl: (url) => Linking.openURL(url) });
}
