import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '@/lib/theme';

import { palette } from './palette';
import { Dome, GalataTower, Minaret, Mosque, Rooftops } from './shapes/architecture';
import { Layer, Repeat } from './shapes/Layer';

/** Wider than any phone, so that `slice` crops the sides and never the minarets. */
const VIEW_BOX = '-400 0 1200 170';
const WAVE_PATH = `M-400 160q50-13 100 0${'t100 0'.repeat(11)}v12H-400Z`;

interface SkylineProps {
  /** The colour of the surface below the picture. It fills the closing wave. */
  groundColor: string;
  height: number;
}

/** The Istanbul skyline on a transparent sky, for use over the brand gradient. */
export function Skyline({ groundColor, height }: SkylineProps) {
  const { isDark } = useTheme();
  const color = isDark ? palette.forest : palette.pine;
  const buildingColors = { color, windowColor: isDark ? palette.amber : palette.emerald };
  return (
    <View aria-hidden style={{ width: '100%', height }}>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX} preserveAspectRatio="xMidYMax slice">
        <Circle cx={298} cy={50} r={34} fill={palette.gold} />
        <Repeat x={-400} count={3} stepX={400}>
          <Rooftops y={169} color={color} />
        </Repeat>
        <Repeat x={-50} y={146} count={2} stepX={510}>
          <Dome scale={0.9} y={-5} color={color} />
          <Minaret x={-40} scale={0.7} color={color} />
        </Repeat>
        <Layer y={144}>
          <GalataTower x={78} scale={1.02} {...buildingColors} />
          <Minaret x={158} {...buildingColors} />
          <Mosque x={235} {...buildingColors} />
          <Minaret x={312} {...buildingColors} />
        </Layer>
        <Path d={WAVE_PATH} fill={groundColor} />
      </Svg>
    </View>
  );
}
