import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, LinearGradient, Path, Stop, Svg } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { Circle } from '@/components/ui/Circle';
import { useTheme } from '@/hooks/useTheme';

const CURVE_PATH = 'M0 96C30 90 44 36 77 36C150 36 170 120 273 120H350';
const CURVE_HEIGHT = 170;

interface CurvePointProps {
  label: string;
  intensity: number;
  color: string;
  top: number;
}

function CurvePoint({ label, intensity, color, top }: CurvePointProps): ReactElement {
  const theme = useTheme();
  return (
    <View style={[styles.point, { paddingTop: top }]}>
      <Circle size={56} color={color}>
        <AppText variant="title" color={theme.onSos} maxScale={1.2}>
          {intensity}
        </AppText>
      </Circle>
      <AppText variant="smallStrong" maxScale={1.5} isMuted>
        {label}
      </AppText>
    </View>
  );
}

interface IntensityCurveProps {
  intensityBefore: number;
  intensityAfter: number;
}

export function IntensityCurve({
  intensityBefore,
  intensityAfter,
}: IntensityCurveProps): ReactElement {
  const theme = useTheme();
  const gradientId = useId();

  return (
    <View
      accessible
      role="img"
      aria-label={`From ${intensityBefore} before to ${intensityAfter} after`}
      style={styles.container}
    >
      <Svg
        width="100%"
        height={CURVE_HEIGHT}
        viewBox={`0 0 350 ${CURVE_HEIGHT}`}
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={theme.primary} stopOpacity={0.3} />
            <Stop offset={1} stopColor={theme.primary} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Path d={`${CURVE_PATH}V${CURVE_HEIGHT}H0Z`} fill={`url(#${gradientId})`} />
        <Path d={CURVE_PATH} fill="none" stroke={theme.primary} strokeWidth={3} />
      </Svg>
      <CurvePoint label="Before" intensity={intensityBefore} color={theme.sos} top={8} />
      <CurvePoint label="After" intensity={intensityAfter} color={theme.primary} top={92} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', justifyContent: 'space-between', height: 196 },
  point: { width: '44%', alignItems: 'center', justifyContent: 'space-between' },
});
