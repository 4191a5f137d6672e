import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/layout';
import { parseMarkdown } from '@/domain/articleMarkdown';
import { formatArticleDetails } from '@/domain/articles';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useTheme } from '@/hooks/useTheme';
import type { Article } from '@/types/article';

import { ArticleBlock } from './ArticleBlock';
import { ArticleCover } from './ArticleCover';
import type { CitationProps } from './ArticleParagraph';

interface ArticleIntroProps extends CitationProps {
  article: Article;
}

export function ArticleIntro({ article, ...citationProps }: ArticleIntroProps): ReactElement {
  const theme = useTheme();
  const isShortScreen = useIsShortScreen();

  return (
    <View style={styles.intro}>
      {isShortScreen ? null : <ArticleCover name={article.cover} variant="banner" />}
      <View style={styles.title}>
        <AppText variant="title" role="heading">
          {article.title}
        </AppText>
        <AppText variant="small" isMuted>
          {formatArticleDetails(article)}
        </AppText>
      </View>
      <Card tint="blue" style={styles.summary}>
        <AppText variant="caption" color={theme.tints.blue.text}>
          In one line
        </AppText>
        {parseMarkdown(article.summary).map((block, index) => (
          <ArticleBlock key={index} block={block} {...citationProps} />
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: SPACING.card },
  title: { gap: SPACING.tiny },
  summary: { gap: SPACING.tiny },
});
