import type { OutcomeCounts } from '@/types/evidence';

export function FearAccuracyCard(_props: { outcomeCounts: OutcomeCounts }): null {
  return null;
}
