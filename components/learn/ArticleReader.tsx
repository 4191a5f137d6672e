import { useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN, SPACING } from '@/constants/layout';
import { parseMarkdown } from '@/domain/articleMarkdown';
import { useAppStore } from '@/hooks/useAppStore';
import type { Article } from '@/types/article';
import { getItemAt } from '@/utils/arrays';
import { ignoreRejection } from '@/utils/promises';

import { ArticleBlock } from './ArticleBlock';
import { ArticleEnding } from './ArticleEnding';
import { ArticleIntro } from './ArticleIntro';
import type { CitationProps } from './ArticleParagraph';

// In screen heights from the end, which is about where the body text stops.
const READ_THRESHOLD = 0.5;

interface ArticleReaderProps extends CitationProps {
  article: Article;
}

/** The full article. Scrolling to its end marks it as read. */
export function ArticleReader({ article, ...citationProps }: ArticleReaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  const markArticleRead = useAppStore('learn', (state) => state.markArticleRead);
  const blocks = useMemo(() => parseMarkdown(article.body), [article]);
  const { citations, onCitationPress } = citationProps;

  return (
    <FlatList
      data={blocks}
      initialNumToRender={blocks.length}
      renderItem={({ item }) => <ArticleBlock block={item} {...citationProps} />}
      ListHeaderComponent={<ArticleIntro article={article} {...citationProps} />}
      ListFooterComponent={
        <ArticleEnding
          suggestion={article.suggestion}
          onSourcesPress={() => onCitationPress(getItemAt(citations, 0))}
        />
      }
      onEndReached={() => ignoreRejection(markArticleRead(article.id))}
      onEndReachedThreshold={READ_THRESHOLD}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.section }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, gap: SPACING.gap, paddingTop: SPACING.card },
});
