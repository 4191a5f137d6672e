import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/Card';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { ARTICLES } from '@/content/articleCatalog';
import { findNextArticle } from '@/domain/articles';
import { useAccess } from '@/hooks/useAccess';

import { ArticleRow } from './ArticleRow';
import { FeaturedArticleCard } from './FeaturedArticleCard';

interface ArticleListProps {
  readIds: string[];
}

export function ArticleList({ readIds }: ArticleListProps): ReactElement {
  const hasPlusAccess = useAccess('readPlusArticles');
  const nextArticle = findNextArticle(readIds, hasPlusAccess);

  return (
    <>
      {nextArticle ? (
        <FeaturedArticleCard
          article={nextArticle}
          caption={readIds.length === 0 ? 'Start here' : 'Up next'}
        />
      ) : null}
      <SectionHeading title={nextArticle ? 'Keep reading' : 'All articles'} />
      <ListCard>
        {ARTICLES.filter((article) => article !== nextArticle).map((article) => (
          <ArticleRow
            key={article.id}
            article={article}
            isLocked={!article.isFree && !hasPlusAccess}
            isRead={readIds.includes(article.id)}
          />
        ))}
      </ListCard>
    </>
  );
}
