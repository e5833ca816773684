import { Circle, Path, Rect } from 'react-native-svg';

import { palette } from '../palette';
import { Minaret, Mosque } from '../shapes/architecture';
import { Backdrop } from '../shapes/landscape';
import { Layer, Repeat, Symmetry, type ShapeProps } from '../shapes/Layer';
import { Shadow, TiledWall, TileStar } from '../shapes/ornaments';
import { Stroke } from '../shapes/Stroke';

function Newspaper({ color, ...placement }: ShapeProps) {
  return (
    <Layer {...placement}>
      <Rect x={-47} y={-61} width={100} height={128} rx={2} fill={palette.brown} opacity={0.2} />
      <Rect x={-50} y={-64} width={100} height={128} rx={2} fill={color} />
      <TileStar x={-33} y={-48} radius={8} color={palette.terracotta} />
      <Stroke d="M-17-48h55" color={palette.navy} width={8} />
      <Stroke d="M-41-35h82" color={palette.navy} width={1.2} />
      <Rect x={-41} y={-28} width={48} height={42} fill={palette.aqua} />
      <Mosque x={-20} y={14} scale={0.28} color={palette.cobalt} />
      <Minaret x={1} y={14} scale={0.28} color={palette.cobalt} />
      <Repeat y={-26} count={6} stepY={7.6}>
        <Stroke d="M14 0h27" color={palette.ochre} />
      </Repeat>
      <Stroke d="M-40 24h58" color={palette.navy} width={4} />
      <Repeat y={35} count={3} stepY={8}>
        <Stroke d="M-41 0h37M4 0h37" color={palette.ochre} />
      </Repeat>
    </Layer>
  );
}

export function PressScene() {
  return (
    <>
      <TiledWall color={palette.blue} />
      <Backdrop y={168} color={palette.sand} />
      <Shadow x={110} y={180} radius={76} />
      <Layer x={110} y={180} color={palette.navy}>
        <Path d="M-52 0v-128h14V0ZM38 0v-128h14V0ZM-64 0v-8h36v8ZM28 0v-8h36v8Z" />
        <Rect x={-5} y={-150} width={10} height={76} fill={palette.amber} />
        <Repeat y={-108} count={4} stepY={8}>
          <Stroke d="M-7 2 7-2" color={palette.gold} width={2.5} />
        </Repeat>
        <Path d="M-60-114v-16q60-18 120 0v16Z" />
        <TileStar y={-126} radius={8} color={palette.gold} />
        <Stroke d="M-36-151h72" color={palette.gold} width={4} />
        <Symmetry>
          <Circle cx={38} cy={-151} r={6.5} fill={palette.coral} />
        </Symmetry>
        <Path d="M-34-62v-8l22-8h24l22 8v8Z" fill={palette.coral} />
        <Rect x={-68} y={-46} width={136} height={12} rx={3} fill={palette.wood} />
        <Path d="M-28-53h56l4 12v26h-64v-26Z" fill={palette.white} />
        <Stroke d="M-22-41h44" color={palette.navy} width={4} />
        <Stroke d="M-23-31h19M4-31h19M-23-24h19M4-24h19" color={palette.ochre} />
      </Layer>
      <Newspaper x={324} y={108} rotation={10} scale={0.95} color={palette.cream} />
      <Newspaper x={256} y={106} rotation={-6} scale={1.1} color={palette.white} />
    </>
  );
}
