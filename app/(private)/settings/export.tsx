import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackupIntroCard } from '@/components/backup/BackupIntroCard';
import { ExportFooter } from '@/components/backup/ExportFooter';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { OptionCard } from '@/components/ui/OptionCard';
import { ResourceView } from '@/components/ui/ResourceView';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/layout';
import { countEntries, countPhotos } from '@/domain/backup/recordCounts';
import { useAppStore } from '@/hooks/useAppStore';
import { useReload } from '@/hooks/useReload';
import type { ExportFormat } from '@/services/backup/exportBackup';
import type { RecordCount } from '@/types/backup';
import { formatCount } from '@/utils/text';

function describeFullBackup(counts: RecordCount[]): string {
  if (countEntries(counts) === 0) {
    return 'A ZIP file with your profile and plans. No entries yet.';
  }
  const entries = formatCount(countEntries(counts), 'entry', 'entries');
  return countPhotos(counts) === 0
    ? `A ZIP file with your profile, plans and ${entries}.`
    : `A ZIP file with your profile, plans, ${entries} and ${formatCount(countPhotos(counts), 'photo')}.`;
}

export default function ExportScreen(): ReactElement {
  const { counts, loadCounts } = useAppStore('backup', (state) => state);
  const [format, setFormat] = useState<ExportFormat>('zip');
  useReload(loadCounts);

  return (
    <Screen
      header={<Header title="Export and back up" />}
      footer={<ExportFooter format={format} />}
    >
      <BackupIntroCard
        title="Your entries are yours"
        message="They stay out of iCloud and Google backups. A file is how you keep a copy or move to a new phone."
      />
      <ResourceView resource={counts} onRetry={loadCounts}>
        {(data) => (
          <View role="radiogroup" aria-label="File type" style={styles.options}>
            <OptionCard
              role="radio"
              label="Full backup"
              description={describeFullBackup(data)}
              icon="archive-outline"
              tint="green"
              isSelected={format === 'zip'}
              onPress={() => setFormat('zip')}
            />
            <OptionCard
              role="radio"
              label="Text only"
              description="A JSON file that other apps can read. No photos."
              icon="document-text-outline"
              tint="purple"
              isSelected={format === 'json'}
              onPress={() => setFormat('json')}
            />
          </View>
        )}
      </ResourceView>
      <Notice
        icon="lock-open-outline"
        message="The file has no password, and it includes your Drawer drafts. Keep it somewhere private."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.gap },
});
