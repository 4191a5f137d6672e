import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorNotice } from '@/components/ui/Notice';
import { SPACING } from '@/constants/layout';
import { buildContactUrl } from '@/domain/crisisLines';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import type { CrisisContact } from '@/types/crisis';

interface CrisisLineCardProps {
  name: string;
  description: string;
  contacts: CrisisContact[];
  url?: string;
  isPrimary?: boolean;
}

function formatContactLabel({ channel, number, keyword }: CrisisContact): string {
  if (channel === 'call') {
    return `Call ${number}`;
  }
  return keyword === undefined ? `Text ${number}` : `Text ${keyword} to ${number}`;
}

export function CrisisLineCard({
  name,
  description,
  contacts,
  url,
  isPrimary = false,
}: CrisisLineCardProps): ReactElement {
  const { clipboard, linkOpener } = useServices();
  const [copiedNumber, setCopiedNumber] = useState<string | null>(null);
  const [hasLinkFailed, setHasLinkFailed] = useState(false);
  const numbers = [...new Set(contacts.map((contact) => contact.number))];

  const copy = useAsyncAction(async (number: string) => {
    await clipboard.copyText(number);
    setCopiedNumber(number);
  });

  // No pending guard: a call prompt that never settles must not disable the other links.
  function openLink(linkUrl: string): void {
    linkOpener.openUrl(linkUrl).catch(() => setHasLinkFailed(true));
  }

  return (
    <Card style={styles.card}>
      <View>
        <AppText variant="heading">{name}</AppText>
        <AppText variant="small" isMuted>
          {description}
        </AppText>
      </View>
      <View style={styles.contacts}>
        {contacts.map((contact, index) => (
          <View key={contact.channel} style={styles.contact}>
            <Button
              label={formatContactLabel(contact)}
              icon={contact.channel === 'call' ? 'call' : 'chatbubble-outline'}
              variant={isPrimary && index === 0 ? 'primary' : 'secondary'}
              onPress={() => openLink(buildContactUrl(contact, Platform.OS))}
            />
          </View>
        ))}
      </View>
      {hasLinkFailed || copy.hasFailed ? (
        <ErrorNotice
          message={`If nothing happened, you can use ${numbers.join(' or ')} from any phone.`}
        />
      ) : null}
      <View style={styles.links}>
        {numbers.map((number) => (
          <Button
            key={number}
            label={number === copiedNumber ? 'Copied' : `Copy ${number}`}
            icon={number === copiedNumber ? 'checkmark' : 'copy-outline'}
            variant="text"
            isCompact
            onPress={() => copy.run(number)}
          />
        ))}
        {url ? (
          <Button
            label="Website"
            accessibilityLabel={`Website of ${name}`}
            icon="globe-outline"
            variant="text"
            isCompact
            onPress={() => openLink(url)}
          />
        ) : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.tiny },
  contacts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap, marginTop: SPACING.tiny },
  contact: { flexGrow: 1, flexShrink: 1 },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -SPACING.gap,
    marginTop: -SPACING.tiny,
  },
});
