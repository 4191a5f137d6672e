import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { ErrorNotice } from '@/components/ui/Notice';
import { COOLDOWNS, type Cooldown } from '@/content/cooldowns';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useHaptics } from '@/hooks/useHaptics';
import { useSnackbar } from '@/hooks/useSnackbar';

export const COOLDOWN_PROMPT = {
  title: 'Park it for how long?',
  subtitle: 'While it’s parked you can read it or delete it, but you can’t copy it.',
};

interface CooldownOptionsProps {
  /** Parks the draft and closes the sheet. A rejection is shown above the options. */
  onSelect: (cooldownMs: number) => Promise<void>;
}

export function CooldownOptions({ onSelect }: CooldownOptionsProps): ReactElement {
  const playHaptic = useHaptics();
  const showSnackbar = useSnackbar();
  const parking = useAsyncAction(async ({ durationMs, label }: Cooldown) => {
    playHaptic('selection');
    await onSelect(durationMs);
    showSnackbar(`Parked for ${label}`);
  });

  return (
    <>
      {parking.hasFailed ? <ErrorNotice /> : null}
      <ListCard>
        {COOLDOWNS.map((cooldown) => (
          <ListRow
            key={cooldown.durationMs}
            title={cooldown.label}
            subtitle={cooldown.description}
            leading={<IconTile icon={cooldown.icon} tint={cooldown.tint} />}
            onPress={() => parking.run(cooldown)}
          />
        ))}
      </ListCard>
    </>
  );
}
