import { useId, type ReactNode } from 'react';
import Svg, { Circle, Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { getCoverGradient } from '@/src/components/GeneratedCover';
import { VIDEO_COLORS } from '@/src/theme/videoColors';

type GlowProps = { cx: number; cy: number; r: number; color: string; opacity: number };

function Glow({ color, opacity, ...circle }: GlowProps): ReactNode {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset="0" stopColor={color} stopOpacity={opacity} />
          <Stop offset="0.55" stopColor={color} stopOpacity={0.35 * opacity} />
          <Stop offset="1" stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle {...circle} fill={`url(#${gradientId})`} />
    </>
  );
}

type Props = { ideaId: string; width: number; height: number };

/** Two glows in the colours of the idea's generated cover. */
export function VideoBackground({ ideaId, width, height }: Props): ReactNode {
  const [startColor, endColor] = getCoverGradient(ideaId);
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
      <Rect width={width} height={height} fill={VIDEO_COLORS.background} />
      <Glow cx={0.8 * width} cy={0.42 * height} r={width} color={endColor} opacity={0.5} />
      <Glow
        cx={0.15 * width}
        cy={0.08 * height}
        r={0.9 * width}
        color={startColor}
        opacity={0.55}
      />
    </Svg>
  );
}
