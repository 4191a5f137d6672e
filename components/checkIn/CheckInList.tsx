import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';

import { MoodFace } from '@/components/art/MoodFace';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { MOOD_LABELS } from '@/content/moods';
import type { CheckIn } from '@/types/checkIn';
import { formatCount } from '@/utils/text';

interface CheckInListProps {
  /** The check-ins of one month, oldest first. */
  checkIns: CheckIn[];
  onSelect: (checkIn: CheckIn) => void;
}

export function CheckInList({ checkIns, onSelect }: CheckInListProps): ReactElement {
  if (checkIns.length === 0) {
    return (
      <AppText variant="small" isMuted isCentered>
        Nothing in this month, and that’s fine.
      </AppText>
    );
  }
  return (
    <>
      <SectionHeading title={formatCount(checkIns.length, 'check-in')} />
      <ListCard>
        {[...checkIns].reverse().map((checkIn) => (
          <ListRow
            key={checkIn.id}
            title={`${format(parseISO(checkIn.date), 'EEE, MMM d')} · ${MOOD_LABELS[checkIn.mood]}`}
            subtitle={checkIn.note ?? undefined}
            leading={<MoodFace mood={checkIn.mood} size={38} />}
            onPress={() => onSelect(checkIn)}
          />
        ))}
      </ListCard>
    </>
  );
}
