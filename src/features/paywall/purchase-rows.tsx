import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { SPACING } from '@/constants/theme';

import { useBillingRequests } from './use-billing-requests';

/** Rows for a `ListGroup`. A free user has both too, to repair a subscription whose payment failed. */
export function PurchaseRows(): ReactNode {
  const { runningRequest, notice, startRestore, manageSubscription } = useBillingRequests();

  return (
    <>
      <ListRow icon="creditCard" label="Manage subscription" onPress={manageSubscription} />
      <ListRow
        icon="refresh"
        label="Restore purchases"
        trailing={null}
        isBusy={runningRequest === 'restore'}
        onPress={startRestore}
      />
      {notice && (
        <View style={styles.notice}>
          <Notice {...notice} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingBottom: SPACING.md },
});
