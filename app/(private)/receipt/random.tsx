import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ReceiptCard } from '@/components/receipts/ReceiptCard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FadeIn } from '@/components/ui/FadeIn';
import { Header } from '@/components/ui/Header';
import { ResourceView } from '@/components/ui/ResourceView';
import { Screen } from '@/components/ui/Screen';
import { useAppStore } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useHaptics } from '@/hooks/useHaptics';
import type { RandomReceipt } from '@/stores/receiptStore';
import { createResourceLoader, LOADING } from '@/stores/resource';
import type { Resource } from '@/types/resource';
import { goBack } from '@/utils/navigation';

export default function RandomReceiptScreen(): ReactElement {
  const pickRandomReceipt = useAppStore('receipt', (state) => state.pickRandomReceipt);
  const playHaptic = useHaptics();
  const [resource, setResource] = useState<Resource<RandomReceipt>>(LOADING);
  const selection = resource.status === 'ready' ? resource.data : null;

  const loadReceipt = useMemo(
    () => createResourceLoader(pickRandomReceipt, setResource),
    [pickRandomReceipt],
  );
  // Not useReload, which would replace the receipt on each minute tick.
  useEffect(() => void loadReceipt(), [loadReceipt]);

  const nextSelection = useAsyncAction(() => {
    playHaptic('selection');
    return loadReceipt();
  });

  return (
    <Screen
      header={<Header title="From your Receipts" leading="close" />}
      contentKey={selection?.receipt?.id}
      footer={
        selection?.hasOthers ? (
          <Button label="Show me another" icon="shuffle" onPress={nextSelection.run} />
        ) : (
          <Button label="Done" variant="secondary" onPress={goBack} />
        )
      }
    >
      <ResourceView resource={resource} onRetry={loadReceipt}>
        {({ receipt }) =>
          receipt === null ? (
            <EmptyState
              icon="receipts"
              title="No Receipts yet"
              message="Compliments and wins you save will turn up here."
            />
          ) : (
            <FadeIn style={styles.content}>
              <ReceiptCard receipt={receipt} />
            </FadeIn>
          )
        }
      </ResourceView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
