import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { formatArticleDetails } from '@/domain/articles';
import { useIsLargeText } from '@/hooks/useTextStyle';
import { useTheme } from '@/hooks/useTheme';
import type { Article } from '@/types/article';

import { ArticleCover } from './ArticleCover';

interface ArticleStatusProps {
  isLocked: boolean;
  isRead: boolean;
}

function ArticleStatus({ isLocked, isRead }: ArticleStatusProps): ReactElement {
  const theme = useTheme();
  if (isLocked) {
    return <Badge label="Plus" tint="amber" />;
  }
  if (isRead) {
    return (
      <View role="img" aria-label="Finished">
        <Icon name="checkmark-circle" color={theme.primary} />
      </View>
    );
  }
  return <Icon name="chevron-forward" size={20} />;
}

interface ArticleRowProps extends ArticleStatusProps {
  article: Article;
}

export function ArticleRow({ article, ...statusProps }: ArticleRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <ListRow
      title={article.title}
      subtitle={formatArticleDetails(article)}
      leading={isLargeText ? null : <ArticleCover name={article.cover} variant="thumbnail" />}
      trailing={<ArticleStatus {...statusProps} />}
      onPress={() => router.navigate(`/article/${article.id}`)}
    />
  );
}
