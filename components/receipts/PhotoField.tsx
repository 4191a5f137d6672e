import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ErrorNotice } from '@/components/ui/Notice';
import type { PhotoFieldState } from '@/hooks/usePhotoField';

import { ReceiptPhoto } from './ReceiptPhoto';

interface PhotoFieldProps {
  field: PhotoFieldState;
}

export function PhotoField({ field }: PhotoFieldProps): ReactElement {
  const { previewUri, picking, removePhoto } = field;
  const hasPhoto = previewUri !== null;

  return (
    <>
      {hasPhoto ? <ReceiptPhoto uri={previewUri} variant="preview" /> : null}
      <ButtonRow>
        <Button
          label={hasPhoto ? 'Change' : 'Add a photo'}
          accessibilityLabel={hasPhoto ? 'Change photo' : undefined}
          variant="secondary"
          icon="image-outline"
          isCompact={hasPhoto}
          isLoading={picking.isPending}
          onPress={picking.run}
        />
        {hasPhoto ? (
          <Button
            label="Remove"
            accessibilityLabel="Remove photo"
            variant="secondary"
            icon="close"
            isCompact
            onPress={removePhoto}
          />
        ) : null}
      </ButtonRow>
      {picking.hasFailed ? (
        <ErrorNotice message="That photo didn’t open. You can pick another, or save without it." />
      ) : (
        <AppText variant="small" isMuted isCentered>
          A photo is optional. Leeward keeps its own copy, without location data.
        </AppText>
      )}
    </>
  );
}
