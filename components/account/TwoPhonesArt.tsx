import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

import { Sailboat } from '../art/Sailboat';

interface PhoneProps {
  transform: string;
}

function Phone({ transform }: PhoneProps): ReactElement {
  return (
    <G transform={transform}>
      <Rect x={-31} y={-56} width={62} height={112} rx={12} fill="#2E4A66" />
      <Circle cy={8} r={25} fill="#FFC48C" opacity={0.16} />
      <Circle cy={8} r={16} fill="#FFC48C" />
      <Path d="M-31 16q15.5-6 31 0t31 0v28h-62z" fill="#2F7F7C" />
      <Path d="M-31 32q15.5 6 31 0t31 0v12q0 12-12 12h-38q-12 0-12-12z" fill="#7CC7B2" />
      <Rect
        x={-31}
        y={-56}
        width={62}
        height={112}
        rx={12}
        fill="none"
        stroke="#152434"
        strokeWidth={4}
      />
      <Rect x={-9} y={-50} width={18} height={5} rx={2.5} fill="#152434" />
    </G>
  );
}

export function TwoPhonesArt(): ReactElement {
  const { blue } = useTheme().tints;
  return (
    <View style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="0 0 350 150" aria-hidden>
        <Rect width={350} height={150} rx={16} fill={blue.background} />
        <Circle cx={175} cy={88} r={50} fill={blue.fill} opacity={0.6} />
        <Path d="M0 104q44-10 87.5 0t87.5 0t87.5 0t87.5 0v30H0z" fill="#7FAEE0" />
        <Sailboat transform="translate(174 99) scale(0.8)" />
        <Path
          d="M0 124q44 10 87.5 0t87.5 0t87.5 0t87.5 0v10q0 16-16 16H16q-16 0-16-16z"
          fill="#3E73B0"
        />
        <Phone transform="translate(68 75) rotate(-7)" />
        <Phone transform="translate(282 75) rotate(7)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: 350 / 150 },
});
