import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/Card';
import { FeatureTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { suggestTool } from '@/domain/toolSuggestion';
import { useAppStore } from '@/hooks/useAppStore';
import { useIsUnlocked } from '@/hooks/useIsUnlocked';
import type { Category } from '@/types/episode';

interface ToolSuggestionProps {
  category: Category;
  onOpen: (route: string) => void;
}

export function ToolSuggestion({ category, onOpen }: ToolSuggestionProps): ReactElement {
  const profile = useAppStore('profile', (state) => state.profile);
  const isUnlocked = useIsUnlocked();
  const { title, description, icon, route } = suggestTool(category, isUnlocked ? profile : null);

  return (
    <ListCard>
      <ListRow
        title={title}
        subtitle={description}
        leading={<FeatureTile name={icon} />}
        onPress={() => onOpen(route)}
      />
    </ListCard>
  );
}
