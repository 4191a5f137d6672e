import { useState, type ReactElement } from 'react';

import { PlusOffer, PlusOfferScreen } from '@/components/subscription/PlusOffer';
import { Button } from '@/components/ui/Button';
import { ActionChip, ChipGroup } from '@/components/ui/Chip';
import { DeleteSheet } from '@/components/ui/DeleteSheet';
import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { Header } from '@/components/ui/Header';
import { ErrorNotice } from '@/components/ui/Notice';
import { QuoteCard } from '@/components/ui/QuoteCard';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { TextField } from '@/components/ui/TextField';
import { TEXT_LIMITS } from '@/constants/limits';
import { SLIP_PREFIX, SLIP_SUGGESTIONS } from '@/content/permissionSlips';
import { getSlipTextError, normalizeSlipText } from '@/domain/permissionSlip';
import { useAccess } from '@/hooks/useAccess';
import { useAppStore } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSnackbar } from '@/hooks/useSnackbar';
import { useTextStyle } from '@/hooks/useTextStyle';
import type { PermissionSlip } from '@/types/permissionSlip';
import { goBack } from '@/utils/navigation';

import { UsedCountStepper } from './UsedCountStepper';

interface SlipFormProps {
  slip: PermissionSlip;
  isNew?: boolean;
}

export function SlipForm({ slip, isNew = false }: SlipFormProps): ReactElement {
  const { fontFamily, fontSize } = useTextStyle('quote');
  const hasAccess = useAccess(isNew ? 'createCollectionItem' : 'editCollectionItem');
  const { saveSlip, deleteSlip } = useAppStore('permissionSlip', (state) => state);
  const showSnackbar = useSnackbar();
  const [text, setText] = useState(slip.text);
  const [usedCount, setUsedCount] = useState(slip.usedCount);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);
  const hasChanges = text !== slip.text || usedCount !== slip.usedCount;
  // An edit that began with access can be finished without it.
  const isEditable = hasAccess || hasChanges;
  const guard = useLeaveGuard(hasChanges);
  const error = getSlipTextError(text);

  function closeForm(message: string): void {
    guard.allowLeave();
    goBack();
    showSnackbar(message);
  }

  const save = useAsyncAction(async () => {
    setHasSubmitted(true);
    if (error === null) {
      await saveSlip({ ...slip, text: normalizeSlipText(text), usedCount });
      closeForm('Slip saved');
    }
  });

  async function handleDelete(): Promise<void> {
    await deleteSlip(slip.id);
    closeForm('Slip deleted');
  }

  const header = <Header title={isNew ? 'Write a slip' : 'Your slip'} leading="close" />;
  if (isNew && !isEditable) {
    return <PlusOfferScreen name="slips" header={header} />;
  }

  const footer = (
    <>
      {save.hasFailed ? <ErrorNotice /> : null}
      <Button label="Save slip" onPress={save.run} isLoading={save.isPending} />
    </>
  );

  return (
    <Screen header={header} footer={isEditable ? footer : null}>
      {isEditable ? (
        <TextField
          label={SLIP_PREFIX}
          placeholder="take my time"
          multiline
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
          autoCapitalize="none"
          value={text}
          onChangeText={setText}
          limit={TEXT_LIMITS.line}
          isCounterAlwaysVisible
          error={hasSubmitted ? error : null}
          style={{ fontFamily, fontSize }}
        />
      ) : (
        <>
          <QuoteCard caption={SLIP_PREFIX} text={slip.text} tint="purple" />
          <PlusOffer name="slips" />
        </>
      )}
      {isEditable && !isNew ? (
        <UsedCountStepper usedCount={usedCount} onChange={setUsedCount} />
      ) : null}
      {isEditable && isNew && ['', ...SLIP_SUGGESTIONS].includes(text.trim()) ? (
        <>
          <SectionHeading title="Or start from one of these" />
          <ChipGroup label="Suggestions">
            {SLIP_SUGGESTIONS.map((suggestion) => (
              <ActionChip key={suggestion} label={suggestion} onPress={() => setText(suggestion)} />
            ))}
          </ChipGroup>
        </>
      ) : null}
      {isNew ? null : (
        <Button
          label="Delete"
          icon="trash-outline"
          variant="text"
          onPress={() => setIsDeleting(true)}
        />
      )}
      {isDeleting ? (
        <DeleteSheet
          title="Delete this slip?"
          message="The slip and its count are erased. The permission still stands."
          confirmLabel="Delete slip"
          onConfirm={handleDelete}
          onClose={() => setIsDeleting(false)}
        />
      ) : null}
      <DiscardSheet guard={guard} />
    </Screen>
  );
}
