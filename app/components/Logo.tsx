import {type ReactElement, useId} from 'react';
import Svg, {Defs, LinearGradient, Path, Rect, Stop} from 'react-native-svg';
import {LIGHT_COLORS, LOGO_GRADIENT} from '../theme/colors';

export function Logo({size}: {size: number}): ReactElement {
  const gradientId = useId();
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={LOGO_GRADIENT.start} />
          <Stop offset="1" stopColor={LOGO_GRADIENT.end} />
        </LinearGradient>
      </Defs>
      <Rect width="96" height="96" rx="24" fill={`url(#${gradientId})`} />
      <Path
        d="M25 76V45a25 25 0 1 1 25 25H38l-9.6 7.6A2.1 2.1 0 0 1 25 76z"
        fill={LIGHT_COLORS.onPrimary}
      />
      <Path
        d="M37 46c4.3-7 8.7-7 13-1s8.7 6 13-1"
        fill="none"
        stroke={LIGHT_COLORS.primary}
        strokeWidth="5"
        strokeLinecap="round"
      />
    </Svg>
  );
}
