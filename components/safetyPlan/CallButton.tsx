import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { parsePhoneNumber } from '@/domain/phoneNumber';
import { useServices } from '@/hooks/useServices';

interface CallButtonProps {
  name: string;
  phoneNumber: string;
}

export function CallButton({ name, phoneNumber }: CallButtonProps): ReactElement {
  const { linkOpener } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  const parsedNumber = parsePhoneNumber(phoneNumber);

  // An imported file can hold a number that the form would reject.
  if (!parsedNumber.isValid) {
    return <AppText selectable>{phoneNumber}</AppText>;
  }

  return (
    <>
      <Button
        label={`Call ${phoneNumber}`}
        accessibilityLabel={`Call ${phoneNumber}, ${name}`}
        icon="call"
        onPress={() => linkOpener.openUrl(parsedNumber.url).catch(() => setHasFailed(true))}
      />
      {hasFailed ? (
        <ErrorNotice message={`If nothing happened, you can dial ${phoneNumber} from any phone.`} />
      ) : null}
    </>
  );
}
