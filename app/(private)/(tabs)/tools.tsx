import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ToolCard } from '@/components/tools/ToolCard';
import { Badge } from '@/components/ui/Badge';
import { ListCard } from '@/components/ui/Card';
import { FeatureTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { TopLevelHeader } from '@/components/ui/TopLevelHeader';
import { SPACING } from '@/constants/layout';
import { TOOLS, type Tool } from '@/content/tools';
import { usePermissionSlipSummary } from '@/hooks/usePermissionSlipSummary';

const FREE_TOOLS: Tool[] = [
  TOOLS.breathing,
  TOOLS.drawer,
  TOOLS.defusion,
  {
    title: 'DBT skills',
    description: 'TIPP, STOP and more',
    icon: 'grounding',
    route: '/skills',
    isPrivate: true,
  },
];

export default function ToolsScreen(): ReactElement {
  const permissionSlipSummary = usePermissionSlipSummary();

  return (
    <Screen header={<TopLevelHeader title="Tools" subtitle="Start anywhere." />}>
      <SectionHeading title="For right now" trailing={<Badge label="Always free" tint="green" />} />
      <View style={styles.grid}>
        {FREE_TOOLS.map((tool) => (
          <ToolCard key={tool.route} tool={tool} />
        ))}
      </View>
      <SectionHeading title="For next time" />
      <ListCard>
        <ListRow
          title="Plans"
          subtitle="A few steps for each trigger"
          leading={<FeatureTile name="plans" />}
          onPress={() => router.navigate('/plans')}
        />
        <ListRow
          title="Permission Slips"
          subtitle={permissionSlipSummary}
          leading={<FeatureTile name="slips" />}
          onPress={() => router.navigate('/slips')}
        />
        <ListRow
          title="Safety plan"
          subtitle="For the hardest nights"
          leading={<FeatureTile name="safety" />}
          onPress={() => router.navigate('/safety-plan')}
        />
      </ListCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
});
