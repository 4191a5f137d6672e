import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

interface CloudProps {
  transform: string;
  color: string;
}

/** About 96 wide and 50 high. The origin is the middle of its base. */
export function Cloud({ transform, color }: CloudProps): ReactElement {
  return (
    <Path
      d="M-31 0a17 17 0 0 1-2-33.9a26 26 0 0 1 49-6a14 14 0 0 1 19 11A14.5 14.5 0 0 1 33 0z"
      transform={transform}
      fill={color}
    />
  );
}
