import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useAppTheme } from '../../theme';

export default function Logo(): ReactElement {
  const { palette } = useAppTheme();

  return (
    <Svg width={88} height={88} viewBox="0 0 88 88" aria-hidden>
      <Rect width={88} height={88} rx={22} fill={palette.highlight} />
      <G fill="none" stroke={palette.onHighlight} strokeWidth={4}>
        <Circle cx={30} cy={30} r={9} />
        <Circle cx={30} cy={58} r={9} />
        <Circle cx={58} cy={58} r={9} />
      </G>
      <Circle cx={58} cy={30} r={13} fill={palette.accent} />
      <Path
        d="M52 30.5l4.2 4.2 8-8.7"
        fill="none"
        stroke={palette.highlight}
        strokeWidth={3.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
