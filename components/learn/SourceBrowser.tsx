import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/ErrorState';
import { Header } from '@/components/ui/Header';
import { ListScreen } from '@/components/ui/ListScreen';
import { ErrorNotice } from '@/components/ui/Notice';
import { CONTENT_COLUMN, SPACING } from '@/constants/layout';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import type { WebPageFailure } from '@/types/webPage';

import { AddressBar } from './AddressBar';

const FAILURE_TEXTS: Record<WebPageFailure, { title: string; message: string }> = {
  offline: {
    title: 'You seem to be offline',
    message: 'Sources need a connection. The articles work without one.',
  },
  insecure: {
    title: 'This page isn’t secure',
    message: 'Leeward only opens pages over a secure connection.',
  },
  unavailable: {
    title: 'This page didn’t load',
    message: 'You can try again, or open it in your browser.',
  },
};

interface SourceBrowserProps {
  url: string;
}

export function SourceBrowser({ url }: SourceBrowserProps): ReactElement {
  const { linkOpener, WebPageView } = useServices();
  const [currentUrl, setCurrentUrl] = useState(url);
  const [progress, setProgress] = useState(0);
  const [failure, setFailure] = useState<WebPageFailure | null>(null);
  const externalOpening = useAsyncAction(() => linkOpener.openUrl(currentUrl));

  function handleRetry(): void {
    setCurrentUrl(url);
    setProgress(0);
    setFailure(null);
  }

  return (
    <ListScreen
      header={<Header title="Source" leading="close" />}
      footer={
        <>
          {externalOpening.hasFailed ? (
            <ErrorNotice message="Your browser didn’t open. You can try again." />
          ) : null}
          <Button
            label="Open in browser"
            variant="secondary"
            icon="open-outline"
            isCompact
            onPress={externalOpening.run}
          />
        </>
      }
    >
      <AddressBar url={currentUrl} progress={failure === null ? progress : 1} />
      {failure === null ? (
        <WebPageView
          url={url}
          onProgress={setProgress}
          onUrlChange={setCurrentUrl}
          onFailure={setFailure}
        />
      ) : (
        <ScrollView contentContainerStyle={styles.failure}>
          <ErrorState {...FAILURE_TEXTS[failure]} onRetry={handleRetry} />
        </ScrollView>
      )}
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  failure: { ...CONTENT_COLUMN, paddingVertical: SPACING.section },
});
