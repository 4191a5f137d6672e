import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LighthouseArt } from '@/components/art/LighthouseArt';
import { ArtHeader } from '@/components/ui/ArtHeader';
import { IconButton } from '@/components/ui/IconButton';
import { SosButton } from '@/components/ui/SosButton';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { goBack } from '@/utils/navigation';

export function PaywallHeader(): ReactElement {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompactLayout();
  const artHeightRatio = isCompact ? 0.19 : 0.27;

  return (
    <ArtHeader art={<LighthouseArt />} height={height * artHeightRatio - insets.top}>
      <IconButton label="Close" icon="close" onPress={goBack} />
      <SosButton />
    </ArtHeader>
  );
}
