import { Circle, Ellipse, Path, Rect } from 'react-native-svg';

import { palette } from '../palette';
import { Arch } from '../shapes/architecture';
import { Backdrop, Cloud, Hills, Sun } from '../shapes/landscape';
import { Layer, Repeat, Symmetry, type ShapeProps } from '../shapes/Layer';
import { TileStar } from '../shapes/ornaments';
import { Stroke } from '../shapes/Stroke';

function Camel({ color, ...placement }: ShapeProps) {
  return (
    <Layer {...placement} color={palette.brown}>
      <Stroke
        d="M-22-38l-7 20 1 18M-15-36l3 18-3 18M10-38l-1 20-4 18M15-40l7 20 3 20"
        color={palette.brown}
        width={4}
      />
      <Stroke d="M-28-48q-7 6-6 16" color={palette.brown} />
      <Path d="M-29-42c-2-14 8-16 14-24 6-7 14-7 20 0 6 8 12 14 20 12s4-14 9-21l-1-5 5 3 8 1 8 5q1 5-4 5h-7c0 16-6 27-22 28-10 10-44 12-50-4Z" />
      <Path d="M-19-63q13-17 28 0v22h-28Z" fill={color} />
      <TileStar x={-5} y={-54} radius={6} color={palette.cream} />
      <Stroke d="M-18-41H8" color={palette.gold} width={2.5} />
    </Layer>
  );
}

export function CaravanScene() {
  return (
    <>
      <Backdrop color={palette.peach} />
      <Sun x={140} y={72} scale={1.5} />
      <Cloud x={44} y={44} scale={0.8} color={palette.cream} />
      <Hills y={134} color={palette.coral} />
      <Hills y={150} color={palette.amber} isMirrored />
      <Layer x={320} y={160}>
        <Rect x={-72} y={-46} width={144} height={46} fill={palette.cream} />
        <Repeat x={-70} y={-52} count={12} stepX={12}>
          <Rect width={7} height={7} fill={palette.cream} />
        </Repeat>
        <Symmetry color={palette.ochre}>
          <Path d="M58 0v-56l9-8 9 8V0Z" />
          <Arch x={43} y={-22} width={6} height={13} color={palette.brick} />
        </Symmetry>
        <Rect x={-28} y={-80} width={56} height={80} fill={palette.white} />
        <Stroke d="M-23-1v-74h46v74" color={palette.turquoise} width={2.5} />
        <Arch width={36} height={66} color={palette.ochre} />
        <Arch width={22} height={38} color={palette.brown} />
        <TileStar y={-49} radius={5} color={palette.cream} />
      </Layer>

      <Hills y={184} color={palette.gold} />
      <Stroke d="M86 116q14 22 34 16M190 116q4 24 23 25" color={palette.brick} width={1.2} />
      <Camel x={44} y={176} scale={0.88} color={palette.emerald} />
      <Camel x={142} y={182} color={palette.terracotta} />
      <Layer x={222} y={188}>
        <Stroke d="M-3-10l-3 10M4-10 7 0M18-56V0" color={palette.brown} width={2.5} />
        <Path d="M-6-48H6l5 40h-22Z" fill={palette.cobalt} />
        <Stroke d="M3-43l13 8M-3-44l-6-3" color={palette.cobalt} width={5} />
        <Circle cy={-53} r={6} fill={palette.wood} />
        <Ellipse cy={-59} rx={8} ry={5} fill={palette.white} />
      </Layer>
    </>
  );
}
