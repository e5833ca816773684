import { Circle, Ellipse, Path } from 'react-native-svg';

import { palette } from '../palette';
import { Layer, Repeat, type ShapeProps } from '../shapes/Layer';
import { Rosette, TiledWall } from '../shapes/ornaments';
import { Stroke } from '../shapes/Stroke';

function Plate({ color, ...placement }: ShapeProps) {
  return (
    <Layer {...placement}>
      <Circle cx={2} cy={3} r={40} fill={palette.brown} opacity={0.2} />
      <Circle r={40} fill={palette.white} />
      <Circle r={35} fill="none" stroke={color} strokeWidth={3} />
    </Layer>
  );
}

export function MealScene() {
  return (
    <>
      <TiledWall color={palette.turquoise} opacity={0.12} />
      <Layer x={200} y={100}>
        <Circle cx={3} cy={4} r={58} fill={palette.brown} opacity={0.2} />
        <Stroke d="M-54-13h-14v26h14M54-13h14v26H54" color={palette.gold} width={5} />
        <Circle r={58} fill={palette.brick} />
        <Circle r={51} fill={palette.terracotta} />
        <Repeat count={3} stepAngle={120}>
          <Path d="M-16-28c2-16 24-20 32-8S14-6 0-7s-18-8-16-21Z" fill={palette.white} />
          <Circle cx={1} cy={-24} r={9} fill={palette.amber} />
          <Circle cy={39} r={7} fill={palette.brick} />
          <Stroke d="M-2 24l4-6M17 42l5-3" color={palette.sage} width={3.5} />
        </Repeat>
      </Layer>
      <Plate x={74} y={58} scale={1.15} color={palette.cobalt} />
      <Layer x={74} y={58}>
        <Circle r={24} fill="none" stroke={palette.wood} strokeWidth={15} />
        <Repeat count={10} stepAngle={36}>
          <Stroke d="M-5-18q8-3 9-12" color={palette.brick} width={1.3} />
          <Stroke d="M-5-27l1.5-1M6-21l1-1.5" color={palette.cream} width={1.5} />
        </Repeat>
      </Layer>
      <Plate x={100} y={154} scale={0.8} color={palette.emerald} />
      <Repeat x={100} y={154} count={3} stepAngle={120}>
        <Ellipse cy={-12} rx={8} ry={6} fill={palette.brown} />
        <Ellipse cy={13} rx={8} ry={6} fill={palette.jade} />
      </Repeat>
      <Plate x={322} y={140} scale={1.2} color={palette.cobalt} />
      <Repeat x={322} y={140} count={8} stepAngle={45}>
        <Path d="M0-3-7.5-21 0-37 7.5-21Z" fill={palette.amber} />
        <Circle cy={-21} r={3} fill={palette.jade} />
      </Repeat>
      <Plate x={304} y={44} scale={0.85} color={palette.emerald} />
      <Repeat x={304} y={44} count={3} stepAngle={120}>
        <Circle cy={14} r={8} fill={palette.mint} stroke={palette.emerald} strokeWidth={2} />
        <Circle cy={-14} r={11} fill={palette.terracotta} />
        <Rosette y={-14} scale={0.7} color={palette.coral} centerColor={palette.terracotta} />
      </Repeat>
      <Repeat x={32} y={142} count={2} stepX={338} stepY={-82}>
        <Circle r={19} fill={palette.white} />
        <Rosette scale={1.65} color={palette.terracotta} />
        <Circle r={10} fill={palette.brick} stroke={palette.cream} strokeWidth={3} />
      </Repeat>
    </>
  );
}
