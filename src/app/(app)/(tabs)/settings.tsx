import type { ReactNode } from 'react';

import { SettingsScreen } from '@/features/settings/settings-screen';

export default function SettingsRoute(): ReactNode {
  return <SettingsScreen proBanner={null} healthRows={null} syncRow={null} purchaseRows={null} />;
}
