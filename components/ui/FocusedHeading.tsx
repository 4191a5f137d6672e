import { useEffect, useRef, type ReactElement } from 'react';
import type { Text } from 'react-native';

import { useServices } from '@/hooks/useServices';

import { AppText, type AppTextProps } from './AppText';

interface FocusedHeadingProps extends AppTextProps {
  children: string;
}

/** A heading that takes screen-reader focus whenever its text changes. */
export function FocusedHeading({ children, ...textProps }: FocusedHeadingProps): ReactElement {
  const { screenReader } = useServices();
  const headingRef = useRef<Text>(null);

  useEffect(() => {
    if (headingRef.current !== null) {
      screenReader.moveFocus(headingRef.current);
    }
  }, [children, screenReader]);

  return (
    <AppText ref={headingRef} role="heading" {...textProps}>
      {children}
    </AppText>
  );
}
