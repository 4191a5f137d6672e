import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

interface SailboatProps {
  transform: string;
}

export function Sailboat({ transform }: SailboatProps): ReactElement {
  return (
    <G transform={transform}>
      <Path d="M2-62C20-46 30-26 32-8H2z" fill="#FFF6EA" />
      <Path d="M-3-50C-14-38-22-22-25-8h22z" fill="#9FDCC9" />
      <Path d="M-32-3h68c-4 11-12 16-22 16h-26c-10 0-17-5-20-16z" fill="#152434" />
    </G>
  );
}
