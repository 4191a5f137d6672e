import { useId, type ReactElement, type ReactNode } from 'react';
import { Circle, ClipPath, Defs, G, Rect, Svg } from 'react-native-svg';

interface RoundSceneProps {
  size: number;
  skyColor: string;
  children: ReactNode;
}

/** Clips children to a disc of sky in a 200 by 200 coordinate system. */
export function RoundScene({ size, skyColor, children }: RoundSceneProps): ReactElement {
  const clipId = useId();
  return (
    <Svg width={size} height={size} viewBox="0 0 200 200" aria-hidden>
      <Defs>
        <ClipPath id={clipId}>
          <Circle cx={100} cy={100} r={100} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>
        <Rect width={200} height={200} fill={skyColor} />
        {children}
      </G>
    </Svg>
  );
}
