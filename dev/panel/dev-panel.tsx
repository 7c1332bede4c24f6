import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/icon-button';
import { LargeTitle } from '@/components/ui/large-title';
import { Screen } from '@/components/ui/screen';
import { RADII } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { AppSection, type AppSectionProps } from './app-section';
import { BillingSection } from './billing-section';
import { CompanionsSection } from './companions-section';
import { HealthSection } from './health-section';
import { HingeSection } from './hinge-section';
import { NotificationsSection } from './notifications-section';
import { SyncSection } from './sync-section';

export function DevPanel({ services, onRelaunch }: AppSectionProps): ReactNode {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Open dev panel"
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      >
        <View style={[styles.handleBar, { backgroundColor: colors.accent }]} />
      </Pressable>
    );
  }

  const closeButton = (
    <IconButton icon="close" label="Close dev panel" onPress={() => setIsOpen(false)} />
  );
  return (
    <SafeAreaProvider style={StyleSheet.absoluteFill}>
      <Screen header={<LargeTitle title="Dev panel" accessory={closeButton} />}>
        <AppSection services={services} onRelaunch={onRelaunch} />
        <BillingSection billing={services.billing} />
        <NotificationsSection services={services} />
        <HealthSection services={services} />
        <HingeSection services={services} />
        <CompanionsSection services={services} />
        <SyncSection services={services} />
      </Screen>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  // Narrower than the screen padding, so that it covers no control.
  handle: {
    position: 'absolute',
    top: '42%',
    right: 0,
    width: 18,
    alignItems: 'flex-end',
    padding: 3,
  },
  handleBar: { width: 5, height: 48, borderRadius: RADII.full, opacity: 0.45 },
});
