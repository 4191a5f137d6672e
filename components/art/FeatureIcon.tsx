import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect, Svg } from 'react-native-svg';

import type { FeatureIconName } from '@/types/icons';

const SHAPES: Record<FeatureIconName, ReactElement> = {
  breathing: (
    <>
      <Path
        d="M4 34C14 34 14 15 24 15s10 19 20 19v3a4 4 0 0 1-4 4H8a4 4 0 0 1-4-4z"
        fill="#9FDCC9"
      />
      <Path
        d="M4 34C14 34 14 15 24 15s10 19 20 19"
        fill="none"
        stroke="#3E9C84"
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={17} cy={19.5} r={5.5} fill="#F0A35E" stroke="#FFFFFF" strokeWidth={2} />
    </>
  ),
  defusion: (
    <>
      <Circle cx={34} cy={15} r={8} fill="#FFC48C" />
      <Path d="M14 31a8 8 0 0 1-.5-16 10 10 0 0 1 19 2.2A7 7 0 0 1 32 31z" fill="#7FAEE0" />
      <Circle cx={14} cy={36.5} r={3} fill="#3F73B0" />
      <Circle cx={8} cy={41} r={1.9} fill="#3F73B0" />
    </>
  ),
  drawer: (
    <>
      <Rect
        x={13}
        y={7}
        width={22}
        height={20}
        rx={3}
        fill="#FFFFFF"
        transform="rotate(-7 24 17)"
      />
      <Path
        d="M18 14.5l11-1.4M18.6 19.2l7-.9"
        fill="none"
        stroke="#B3A2E3"
        strokeWidth={2.2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d="M7 23h34v13a5 5 0 0 1-5 5H12a5 5 0 0 1-5-5z" fill="#7B63BF" />
      <Rect x={5} y={21} width={38} height={5} rx={2.5} fill="#B3A2E3" />
      <Rect x={19} y={31} width={10} height={3.6} rx={1.8} fill="#FFC48C" />
    </>
  ),
  evidence: (
    <>
      <Path
        d="M24 10v28M16 39h16M11 16l26-4"
        fill="none"
        stroke="#3F73B0"
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path
        d="M11 16L6 28M11 16l5 12M37 12l-5 12M37 12l5 12"
        fill="none"
        stroke="#7FAEE0"
        strokeWidth={1.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d="M4 28h14a7 6 0 0 1-14 0z" fill="#F0A35E" />
      <Path d="M30 24h14a7 6 0 0 1-14 0z" fill="#7FAEE0" />
      <Circle cx={24} cy={13.8} r={3.4} fill="#FFC48C" />
    </>
  ),
  grounding: (
    <>
      <Ellipse cx={24} cy={35} rx={17} ry={6.5} fill="#3F73B0" />
      <Ellipse cx={23} cy={24.5} rx={12} ry={5.5} fill="#3E9C84" transform="rotate(-5 23 24)" />
      <Ellipse cx={25} cy={15} rx={7.5} ry={4.8} fill="#F0A35E" transform="rotate(6 25 15)" />
    </>
  ),
  learn: (
    <>
      <Path d="M4 14h40v22a3 3 0 0 1-3 3H7a3 3 0 0 1-3-3z" fill="#F0A35E" />
      <Path
        d="M24 13c-5-4-11-4-16-3v24c5-1 11-1 16 3 5-4 11-4 16-3V10c-5-1-11-1-16 3z"
        fill="#FFFFFF"
      />
      <Path
        d="M24 13v23M12.5 17c3-.2 5 .2 7 1.2M12.5 23c3-.2 5 .2 7 1.2"
        fill="none"
        stroke="#FFC48C"
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d="M30 10.2l5-.7V22l-2.5-2-2.5 2.5z" fill="#3E9C84" />
    </>
  ),
  log: (
    <>
      <Rect x={9} y={7} width={26} height={34} rx={5} fill="#3E9C84" />
      <Rect x={14} y={7} width={21} height={34} rx={4} fill="#FFFFFF" />
      <Path
        d="M19 16h11M19 22h8M19 28h5"
        fill="none"
        stroke="#9FDCC9"
        strokeWidth={2.4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d="M39.5 17.5l4 4L31 34l-5.4 1.4L27 30z" fill="#F0A35E" />
      <Path d="M27 30l4 4-5.4 1.4z" fill="#24384D" />
    </>
  ),
  patterns: (
    <>
      <Rect x={7} y={24} width={9} height={16} rx={3} fill="#7FAEE0" />
      <Rect x={19.5} y={9} width={9} height={31} rx={3} fill="#3E9C84" />
      <Rect x={32} y={18} width={9} height={22} rx={3} fill="#F0A35E" />
    </>
  ),
  plans: (
    <>
      <Circle cx={24} cy={24} r={18} fill="#3F73B0" />
      <Circle cx={24} cy={24} r={14} fill="#FFFFFF" />
      <Path d="M32 16l-4.8 11.2-6.4-6.4z" fill="#F0A35E" />
      <Path d="M16 32l4.8-11.2 6.4 6.4z" fill="#7FAEE0" />
      <Circle cx={24} cy={24} r={1.8} fill="#24384D" />
    </>
  ),
  receipts: (
    <>
      <Path
        d="M11 10a4 4 0 0 1 4-4h18a4 4 0 0 1 4 4v32l-4.3-3-4.4 3-4.3-3-4.3 3-4.4-3-4.3 3z"
        fill="#FFFFFF"
      />
      <Path
        d="M24 26c-9-5.5-8.5-13-3.8-13 1.9 0 3.1 1.2 3.8 2.5.7-1.3 1.9-2.5 3.8-2.5 4.7 0 5.2 7.5-3.8 13z"
        fill="#E58A93"
      />
      <Path
        d="M17 32h14"
        fill="none"
        stroke="#F2BFC4"
        strokeWidth={2.4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d="M40 7l1.3 3.2 3.2 1.3-3.2 1.3L40 16l-1.3-3.2-3.2-1.3 3.2-1.3z" fill="#F0A35E" />
    </>
  ),
  safety: (
    <>
      <Circle cx={24} cy={24} r={13} fill="none" stroke="#FFFFFF" strokeWidth={10} />
      <Circle
        cx={24}
        cy={24}
        r={13}
        fill="none"
        stroke="#E58A93"
        strokeWidth={10}
        strokeDasharray="10.21 10.21"
        transform="rotate(22.5 24 24)"
      />
      <Circle cx={24} cy={24} r={18} fill="none" stroke="#E58A93" strokeWidth={1} />
      <Circle cx={24} cy={24} r={8} fill="none" stroke="#E58A93" strokeWidth={1} />
    </>
  ),
  slips: (
    <>
      <G transform="rotate(-10 24 24)">
        <Path
          d="M8 13h32a3 3 0 0 1 3 3v4a4 4 0 0 0 0 8v4a3 3 0 0 1-3 3H8a3 3 0 0 1-3-3v-4a4 4 0 0 0 0-8v-4a3 3 0 0 1 3-3z"
          fill="#7B63BF"
        />
        <Path d="M33 15v18" stroke="#B3A2E3" strokeWidth={1.6} strokeDasharray="2.4 2.8" />
        <Path
          d="M15 24.5l4 4 8-9"
          fill="none"
          stroke="#FFFFFF"
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </G>
    </>
  ),
};

interface FeatureIconProps {
  name: FeatureIconName;
  size: number;
}

export function FeatureIcon({ name, size }: FeatureIconProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      {SHAPES[name]}
    </Svg>
  );
}
