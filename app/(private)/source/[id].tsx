import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MissingContentScreen } from '@/components/learn/MissingContentScreen';
import { SourceBrowser } from '@/components/learn/SourceBrowser';
import { findSource } from '@/domain/articles';

/** Takes a source id instead of a URL, so that a link cannot load an arbitrary page in the app. */
export default function SourceScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const source = findSource(id);

  return source === null ? (
    <MissingContentScreen title="That source isn’t here" />
  ) : (
    <SourceBrowser key={id} url={source.url} />
  );
}
