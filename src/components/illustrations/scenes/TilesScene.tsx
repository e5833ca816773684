import { Circle, Path, Rect } from 'react-native-svg';

import { palette } from '../palette';
import { Backdrop } from '../shapes/landscape';
import { Repeat, Symmetry } from '../shapes/Layer';
import { Rosette, TileStar, Tulip } from '../shapes/ornaments';
import { Stroke } from '../shapes/Stroke';

export function TilesScene() {
  return (
    <>
      <Backdrop color={palette.white} />
      <Symmetry x={200}>
        <Rect x={104} width={96} height={200} fill={palette.cobalt} />
        <Repeat x={154} y={20} count={3} stepY={80}>
          <TileStar radius={38} color={palette.white} />
          <TileStar radius={31} color={palette.turquoise} />
          <Rosette scale={1.8} color={palette.white} centerColor={palette.terracotta} />
          <Repeat x={-32} y={40} count={2} stepX={64}>
            <Rosette scale={0.75} color={palette.coral} />
          </Repeat>
        </Repeat>
        <Rect x={96} width={10} height={200} fill={palette.turquoise} />
        <Repeat x={101} y={10} count={13} stepY={15}>
          <Circle r={2.4} fill={palette.white} />
        </Repeat>
        <Path d="M0 0h96v62C92 24 36 30 0 4Z" fill={palette.cobalt} />
        <Rosette
          x={78}
          y={16}
          scale={0.85}
          color={palette.white}
          centerColor={palette.terracotta}
        />
        <Stroke d="M0 164C20 140 34 110 40 66M4 168q40-10 62-22" color={palette.emerald} />
        <Rosette x={41} y={60} scale={1.5} color={palette.blue} centerColor={palette.terracotta} />
        <Tulip
          x={26}
          y={148}
          rotation={36}
          scale={1.1}
          color={palette.terracotta}
          leafColor={palette.jade}
        />
        <Rosette
          x={72}
          y={144}
          scale={1.25}
          color={palette.cobalt}
          centerColor={palette.terracotta}
        />
        <Path d="M14 184c20 8 52 8 72-14-24 2-46 2-72 14Z" fill={palette.turquoise} />
      </Symmetry>
      <Stroke d="M200 160v-50" color={palette.emerald} width={3} />
      <Tulip x={200} y={124} scale={1.45} color={palette.terracotta} />
      <Path
        d="M184 152h32l-7 10c20 10 14 24 0 28l5 5h-28l5-5c-14-4-20-18 0-28Z"
        fill={palette.cobalt}
      />
      <Rosette x={200} y={176} scale={0.8} color={palette.white} centerColor={palette.terracotta} />
    </>
  );
}
