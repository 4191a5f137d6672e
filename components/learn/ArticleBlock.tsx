import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FONTS } from '@/constants/fonts';
import { SPACING } from '@/constants/layout';
import type { Block } from '@/domain/articleMarkdown';
import { useTheme } from '@/hooks/useTheme';

import { ArticleParagraph, type CitationProps } from './ArticleParagraph';

interface ArticleBlockProps extends CitationProps {
  block: Block;
}

export function ArticleBlock({ block, ...citationProps }: ArticleBlockProps): ReactElement {
  const theme = useTheme();

  switch (block.type) {
    case 'heading':
      return (
        <AppText variant="quote" role="heading" maxScale={2} style={styles.heading}>
          {block.text}
        </AppText>
      );
    case 'paragraph':
      return <ArticleParagraph spans={block.spans} {...citationProps} />;
    case 'list':
      return (
        <View style={styles.list}>
          {block.items.map((spans, index) => (
            <View key={index} style={styles.listItem}>
              <AppText variant="article" color={theme.primary} aria-hidden>
                •
              </AppText>
              <ArticleParagraph spans={spans} {...citationProps} />
            </View>
          ))}
        </View>
      );
    case 'button':
      return (
        <Button
          label={block.label}
          variant="secondary"
          trailingIcon="chevron-forward"
          onPress={() => router.navigate(block.route)}
        />
      );
  }
}

const styles = StyleSheet.create({
  heading: { fontFamily: FONTS.serifSemiBold, marginTop: SPACING.gap, marginBottom: -SPACING.tiny },
  list: { gap: SPACING.tiny },
  listItem: { flexDirection: 'row', gap: SPACING.gap, paddingLeft: SPACING.tiny },
});
