import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Touchable } from '@/components/ui/Touchable';
import { FONTS } from '@/constants/fonts';
import { SPACING } from '@/constants/layout';
import { formatArticleDetails } from '@/domain/articles';
import { useTheme } from '@/hooks/useTheme';
import type { Article } from '@/types/article';

import { ArticleCover } from './ArticleCover';

interface FeaturedArticleCardProps {
  article: Article;
  caption: string;
}

export function FeaturedArticleCard({ article, caption }: FeaturedArticleCardProps): ReactElement {
  const theme = useTheme();
  return (
    <Touchable onPress={() => router.navigate(`/article/${article.id}`)}>
      <Card style={styles.card}>
        <ArticleCover name={article.cover} variant="cardTop" />
        <View style={styles.text}>
          <AppText variant="caption" color={theme.tints.blue.text}>
            {caption}
          </AppText>
          <AppText variant="quote" style={styles.title}>
            {article.title}
          </AppText>
          <AppText variant="small" isMuted>
            {formatArticleDetails(article)}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  text: { gap: 2, padding: SPACING.card },
  title: { fontFamily: FONTS.serifSemiBold },
});
