import { Circle, Ellipse, Path } from 'react-native-svg';

import { palette } from '../palette';
import { Backdrop } from '../shapes/landscape';
import { Layer, Repeat, type ShapeProps } from '../shapes/Layer';
import { TiledWall, TileStar } from '../shapes/ornaments';
import { Stroke } from '../shapes/Stroke';

function Notes({ color, ...placement }: ShapeProps) {
  return (
    <Layer {...placement} color={color}>
      <Path d="M3 0v-24l20-5v24h-2.500v-17l-15 4V0Z" />
      <Ellipse rx={5.5} ry={4.4} />
      <Ellipse cx={17.5} cy={-5} rx={5.5} ry={4.4} />
    </Layer>
  );
}

export function MusicScene() {
  return (
    <>
      <TiledWall color={palette.emerald} />

      <Backdrop y={170} color={palette.terracotta} />
      <Repeat x={10} y={186} count={20} stepX={20}>
        <Path d="M-7 0 0-7 7 0 0 7Z" fill={palette.cream} />
      </Repeat>
      <Layer x={326} y={174}>
        <Path
          d="M-28-72h56C28-50 18-42 9-36 8-20 12-10 19 0h-38C-12-10-8-20-9-36-18-42-28-50-28-72Z"
          fill={palette.cobalt}
        />
        <Ellipse
          cy={-72}
          rx={27}
          ry={6}
          fill={palette.cream}
          stroke={palette.gold}
          strokeWidth={2.5}
        />
        <TileStar y={-52} radius={8} color={palette.gold} />
        <Stroke d="M-9-34H9M-15-6h30" color={palette.gold} width={2.5} />
      </Layer>
      <Layer x={122} y={132} rotation={-25}>
        <Path d="M78 0C40 18 24 48-14 46S-56 14-54 0Z" fill={palette.brick} />
        <Path
          d="M76-5C44-12 24-40-12-40c-28 0-44 18-44 38s16 38 44 38C24 36 44 10 76 4Z"
          fill={palette.sand}
          stroke={palette.wood}
          strokeWidth={3}
        />
        <Path d="M46-1 70-6h124l32 2v9H70Z" fill={palette.brown} />
        <Repeat x={82} count={11} stepX={10.5}>
          <Stroke d="M0-5v9" color={palette.gold} width={1.2} />
        </Repeat>
        <Repeat x={202} count={3} stepX={9}>
          <Stroke d="M0-6v-7M2 6v7" color={palette.cream} width={3.5} />
        </Repeat>
        <TileStar x={10} y={-1} radius={14} color={palette.terracotta} />
        <Circle cx={10} cy={-1} r={7} fill={palette.brown} />
        <Stroke d="M-28-11V9" color={palette.brown} width={4} />
        <Stroke d="M-54-5l252 2M-54-1h252M-54 3l252-1" color={palette.wood} width={0.7} />
      </Layer>
      <Stroke d="M292 60v14" color={palette.gold} width={1.2} />
      <Path d="M292 70l5 16h-10Z" fill={palette.coral} />
      <Notes x={52} y={66} rotation={-10} color={palette.gold} />
      <Notes x={150} y={54} scale={0.8} rotation={6} color={palette.cream} />
      <Notes x={232} y={146} scale={0.8} color={palette.gold} />
    </>
  );
}
