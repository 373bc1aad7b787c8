// The Hereabouts mark: one lit cell of a grid, shaped as a speech bubble.
import { useId } from 'react';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../core/theme';

const GRID = 'M17 0v64M47 0v64M0 17h64M0 43h64';
const BUBBLE = 'M23 17h18a6 6 0 0 1 6 6v14a6 6 0 0 1-6 6H27l-10 8V23a6 6 0 0 1 6-6z';

export function Logo({ size }: { size: number }) {
  const { logo, onAction } = useTheme().colors;
  const glow = useId();

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Defs>
        <LinearGradient id={glow} x1={0} y1={0} x2={1} y2={1}>
          <Stop offset={0} stopColor={logo[0]} />
          <Stop offset={1} stopColor={logo[1]} />
        </LinearGradient>
      </Defs>
      <Rect width={64} height={64} rx={15} fill={`url(#${glow})`} />
      <Path d={GRID} stroke={onAction} strokeOpacity={0.35} strokeWidth={1.5} />
      <Path d={BUBBLE} fill={onAction} />
    </Svg>
  );
}
