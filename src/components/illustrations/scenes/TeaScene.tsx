import { Circle, Path } from 'react-native-svg';

import { palette } from '../palette';
import { Backdrop } from '../shapes/landscape';
import { Layer } from '../shapes/Layer';
import { Shadow, TeaGlass, TiledWall, TileStar } from '../shapes/ornaments';
import { Stroke } from '../shapes/Stroke';

export function TeaScene() {
  return (
    <>
      <TiledWall color={palette.emerald} />
      <Backdrop y={160} color={palette.sand} />
      <Shadow x={104} y={174} radius={52} />
      <Layer x={104} y={174}>
        <Stroke
          d="M-32-62c-38-8-38 40-10 42M-22-110c-28-6-28 28-6 28"
          color={palette.brown}
          width={6}
        />
        <Path
          d="M38-18c24-4 16-36 32-48l-10-2C48-60 50-46 36-44ZM24-82c18-2 12-22 24-32l-8-1c-8 5-6 16-18 16Z"
          fill={palette.coral}
        />
        <Path
          d="M-38 0C-52-20-44-54-28-70h56C44-54 52-20 38 0ZM-24-72c-10-14-5-32 5-44h38c10 12 15 30 5 44Z"
          fill={palette.coral}
        />
        <Path
          d="M18 0C32-20 28-54 16-70h12C44-54 52-20 38 0ZM12-72c7-14 5-32-2-44h9c10 12 15 30 5 44Z"
          fill={palette.terracotta}
        />
        <Path d="M-18-117q18-18 36 0Z" fill={palette.terracotta} />
        <Circle cy={-129} r={4.5} fill={palette.brown} />
        <Stroke d="M-28-71h56M-19-116h38" color={palette.gold} width={3.5} />
        <TileStar x={-4} y={-34} radius={15} color={palette.cream} />
        <TileStar x={-4} y={-34} radius={7} color={palette.terracotta} />
      </Layer>
      <Shadow x={322} y={172} radius={32} />
      <TeaGlass x={322} y={172} scale={0.95} />
      <Shadow x={230} y={184} radius={42} />
      <TeaGlass x={230} y={184} scale={1.25} />
      <Path d="M288 180h11v11h-11ZM302 183l10-3 3 10-10 3Z" fill={palette.white} />
    </>
  );
}
