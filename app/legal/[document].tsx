import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Header } from '@/components/ui/Header';
import { QuoteCard } from '@/components/ui/QuoteCard';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SPACING } from '@/constants/layout';
import { LEGAL_DOCUMENTS } from '@/contract/legal';

export { RouteErrorBoundary as ErrorBoundary } from '@/components/startup/RouteErrorBoundary';

export default function LegalScreen(): ReactElement {
  const parameters = useLocalSearchParams<{ document: string }>();
  const document = LEGAL_DOCUMENTS.get(parameters.document);

  if (document === undefined) {
    return <Redirect href="/" />;
  }
  return (
    <Screen header={<Header title={document.title} />}>
      <QuoteCard caption="In short" text={document.summary} tint="green" />
      {document.sections.map(({ heading, paragraphs }) => (
        <View key={heading} style={styles.section}>
          <SectionHeading title={heading} />
          {paragraphs.map((paragraph) => (
            <AppText key={paragraph} selectable>
              {paragraph}
            </AppText>
          ))}
        </View>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.small, marginTop: SPACING.tiny },
});
