import { useState, type ReactElement } from 'react';

import { SectionHeading } from '@/components/ui/SectionHeading';
import { findCrisisRegion } from '@/domain/crisisLines';
import { useAppStore } from '@/hooks/useAppStore';
import { useCrisisRegion } from '@/hooks/useCrisisRegion';
import { ignoreRejection } from '@/utils/promises';

import { CrisisLines } from './CrisisLines';
import { RegionOptions } from './RegionOptions';

/** The crisis lines and their region picker. */
export function CrisisHelp(): ReactElement {
  const storedRegion = useCrisisRegion();
  const updateAnswers = useAppStore('profile', (state) => state.updateAnswers);
  const [isChoosingRegion, setIsChoosingRegion] = useState(false);
  // Held locally too, so that the chosen lines appear even when storage fails.
  const [chosenCode, setChosenCode] = useState<string | null>(null);
  const region = chosenCode === null ? storedRegion : findCrisisRegion(chosenCode, null);

  function handleSelect(crisisRegion: string): void {
    setChosenCode(crisisRegion);
    setIsChoosingRegion(false);
    ignoreRejection(updateAnswers({ crisisRegion }));
  }

  if (isChoosingRegion) {
    return (
      <>
        <SectionHeading title="Where are you?" />
        <RegionOptions selectedCode={region?.code ?? null} onSelect={handleSelect} />
      </>
    );
  }
  return <CrisisLines region={region} onChangeRegion={() => setIsChoosingRegion(true)} />;
}
