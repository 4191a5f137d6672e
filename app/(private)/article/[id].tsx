import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { ArticleIntro } from '@/components/learn/ArticleIntro';
import { ArticleReader } from '@/components/learn/ArticleReader';
import { MissingContentScreen } from '@/components/learn/MissingContentScreen';
import { SourcesSheet } from '@/components/learn/SourcesSheet';
import { PlusOffer } from '@/components/subscription/PlusOffer';
import { Header } from '@/components/ui/Header';
import { ListScreen } from '@/components/ui/ListScreen';
import { Screen } from '@/components/ui/Screen';
import { findArticle, listCitations } from '@/domain/articles';
import { useAccess } from '@/hooks/useAccess';
import type { Citation } from '@/types/article';

export default function ArticleScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const hasPlusAccess = useAccess('readPlusArticles');
  const [selectedCitation, setSelectedCitation] = useState<Citation | null>(null);
  const article = findArticle(id);

  if (article === null) {
    return <MissingContentScreen title="That article isn’t here" />;
  }

  const citations = listCitations(article);
  const contentProps = { article, citations, onCitationPress: setSelectedCitation };
  const header = <Header title="Learn" />;

  return (
    <>
      {article.isFree || hasPlusAccess ? (
        <ListScreen header={header}>
          <ArticleReader key={id} {...contentProps} />
        </ListScreen>
      ) : (
        <Screen header={header}>
          <ArticleIntro {...contentProps} />
          <PlusOffer name="article" />
        </Screen>
      )}
      {selectedCitation ? (
        <SourcesSheet
          citations={citations}
          selectedCitation={selectedCitation}
          onClose={() => setSelectedCitation(null)}
        />
      ) : null}
    </>
  );
}
