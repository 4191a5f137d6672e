import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, LinearGradient, Path, Stop, Svg } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { Circle } from '@/components/ui/Circle';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useTheme } from '@/hooks/useTheme';

const PEAK_Y = 36;
const TROUGH_Y = 120;
const CURVE_PATH = `M0 96C30 90 44 ${PEAK_Y} 77 ${PEAK_Y}C150 ${PEAK_Y} 170 ${TROUGH_Y} 273 ${TROUGH_Y}H350`;
const LABEL_HEIGHT = 24;
const CURVE_HEIGHT = 170;

interface CurvePointProps {
  label: string;
  intensity: number;
  color: string;
  centerY: number;
  size: number;
}

function CurvePoint({ label, intensity, color, centerY, size }: CurvePointProps): ReactElement {
  const theme = useTheme();
  return (
    <View style={[styles.point, { paddingTop: centerY - size / 2 }]}>
      <Circle size={size} color={color}>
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
  const isShortScreen = useIsShortScreen();
  const heightScale = isShortScreen ? 0.45 : 1;
  const pointSize = isShortScreen ? 38 : 56;

  return (
    <View
      accessible
      role="img"
      aria-label={`From ${intensityBefore} before to ${intensityAfter} after`}
      style={[styles.container, { height: CURVE_HEIGHT * heightScale + LABEL_HEIGHT }]}
    >
      <Svg
        width="100%"
        height={CURVE_HEIGHT * heightScale}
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
      <CurvePoint
        label="Before"
        intensity={intensityBefore}
        color={theme.sos}
        centerY={PEAK_Y * heightScale}
        size={pointSize}
      />
      <CurvePoint
        label="After"
        intensity={intensityAfter}
        color={theme.primary}
        centerY={TROUGH_Y * heightScale}
        size={pointSize}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', justifyContent: 'space-between' },
  point: { width: '44%', alignItems: 'center', justifyContent: 'space-between' },
});
