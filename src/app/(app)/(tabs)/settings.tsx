import type { ReactNode } from 'react';

import { HealthRows } from '@/features/health/health-rows';
import { ProBanner } from '@/features/paywall/pro-banner';
import { PurchaseRows } from '@/features/paywall/purchase-rows';
import { PermissionNotice } from '@/features/reminders/permission-notice';
import { SettingsScreen } from '@/features/settings/settings-screen';
import { SyncRow } from '@/features/sync/sync-row';
import { selectHasReminders } from '@/stores/reminder-selectors';
import { useAppState } from '@/stores/runtime-context';

export default function SettingsRoute(): ReactNode {
  const hasReminders = useAppState(selectHasReminders);

  return (
    <SettingsScreen
      proBanner={<ProBanner />}
      reminderNotice={hasReminders && <PermissionNotice />}
      healthRows={<HealthRows />}
      syncRow={<SyncRow />}
      purchaseRows={<PurchaseRows />}
    />
  );
}
