import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface CircleProps {
  size: number;
  color: string;
  children?: ReactNode;
}

export function Circle({ size, color, children }: CircleProps): ReactElement {
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, borderRadius: size / 2, backgroundColor: color },
      ]}
    >
      {children}
    </View>
  );
}

/** A circle inside two translucent rings. size is the outer diameter, and color is #RRGGBB. */
export function RingedCircle({ size, color, children }: CircleProps): ReactElement {
  return (
    <Circle size={size} color={`${color}14`}>
      <Circle size={size * 0.75} color={`${color}26`}>
        <Circle size={size * 0.5} color={color}>
          {children}
        </Circle>
      </Circle>
    </Circle>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center' },
});
