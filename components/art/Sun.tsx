import type { ReactElement } from 'react';
import { Circle, G } from 'react-native-svg';

interface SunProps {
  x: number;
  y: number;
  radius: number;
}

export function Sun({ x, y, radius }: SunProps): ReactElement {
  return (
    <G fill="#FFC48C">
      <Circle cx={x} cy={y} r={radius * 1.9} opacity={0.07} />
      <Circle cx={x} cy={y} r={radius * 1.42} opacity={0.13} />
      <Circle cx={x} cy={y} r={radius} />
    </G>
  );
}
