import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

interface MissingContentScreenProps {
  title: string;
}

export function MissingContentScreen({ title }: MissingContentScreenProps): ReactElement {
  return (
    <Screen header={<Header title="Learn" />}>
      <EmptyState
        icon="learn"
        title={title}
        message="The link may be old or incomplete."
        action={<Button label="See all articles" onPress={() => router.dismissTo('/learn')} />}
      />
    </Screen>
  );
}
