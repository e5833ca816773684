import { Circle, Ellipse, Path } from 'react-native-svg';

import { palette } from '../palette';
import { Rooftops } from '../shapes/architecture';
import { Backdrop, NightSky } from '../shapes/landscape';
import { Layer, Repeat, Symmetry, type ShapeProps } from '../shapes/Layer';
import { TileStar } from '../shapes/ornaments';
import { Stroke } from '../shapes/Stroke';

function Firework({ color, ...placement }: ShapeProps) {
  return (
    <Repeat {...placement} count={10} stepAngle={36}>
      <Stroke d="M0-8v-9M0-22v-1" color={color} />
    </Repeat>
  );
}

function Dancer({ color, ...placement }: ShapeProps) {
  return (
    <Layer {...placement} color={color}>
      <Stroke d="M-5-20V0h-4M5-22l8 8-1 9 4 1" color={palette.cream} width={5} />
      <Stroke d="M-23-64l6 10 10-4H7l10 4 6-10" color={palette.cream} width={5} />
      <Path d="M-8-62H8L7-44l12 26Q0-10-19-18l12-26Z" />
      <Stroke d="M-7-43H7M-16-22q16 6 32 0" color={palette.white} width={2.5} />
      <Path d="M-11-60c-2-28 24-28 22 0Z" fill={palette.brown} />
      <Circle cy={-70} r={7.5} fill={palette.peach} />
      <Stroke d="M-3-71v.5M3-71v.5M-2-67q2 2 4 0" color={palette.brown} width={1.3} />
      <Path d="M-9-74c0-12 18-12 18 0Z" />
    </Layer>
  );
}

export function FestivalScene() {
  return (
    <>
      <NightSky />
      <Firework x={56} y={68} color={palette.gold} />
      <Firework x={338} y={64} scale={0.9} color={palette.coral} />
      <Firework x={266} y={70} scale={0.55} color={palette.aqua} />
      <Rooftops y={176} color={palette.cobalt} />
      <Backdrop y={168} color={palette.emerald} />
      <Symmetry x={200}>
        <Stroke d="M0 6q100 44 200 0" color={palette.cream} width={1.2} />
        {[
          palette.terracotta,
          palette.gold,
          palette.turquoise,
          palette.white,
          palette.coral,
          palette.sage,
          palette.gold,
        ].map((color, index) => {
          const x = 22 + index * 26;
          return (
            <Layer
              key={x}
              x={x}
              y={6 + (x * (200 - x)) / 455}
              rotation={(100 - x) / 4.2}
              color={color}
            >
              <Path d="M-8 0H8L0 17Z" />
            </Layer>
          );
        })}
      </Symmetry>
      <Dancer x={62} y={184} color={palette.terracotta} />
      <Dancer x={108} y={184} color={palette.amber} />
      <Dancer x={292} y={184} color={palette.turquoise} />
      <Dancer x={338} y={184} color={palette.coral} />
      <Layer x={200} y={186}>
        <Stroke d="M-10-34-14 0h-7M10-34 14 0h7" color={palette.turquoise} width={8} />
        <Stroke d="M-14-88l-26 4-8-20M14-88l22 6 6 16" color={palette.cream} width={7} />
        <Path d="M-16-94h32l3 56h-38Z" fill={palette.turquoise} />
        <Circle cy={-106} r={11} fill={palette.peach} />
        <Path d="M-12-109c-2-16 26-16 24 0q-12-7-24 0Z" fill={palette.brown} />
        <Stroke d="M-4-108v1M4-108v1M-5-102q3 1 5-1 2 2 5 1" color={palette.brown} />
        <Stroke d="M-53-100l22-22" color={palette.ochre} width={3} />
        <Circle cx={-31} cy={-122} r={5} fill={palette.ochre} />
        <Circle cx={-48} cy={-105} r={4.5} fill={palette.peach} />
        <Circle cx={42} cy={-64} r={4.5} fill={palette.peach} />
        <Stroke d="M-12-92l22 16" color={palette.gold} width={3} />
        <Layer x={2} y={-46} scale={0.58} rotation={10}>
          <Path d="M-18-50h46a26 50 0 0 1 0 100h-46Z" fill={palette.terracotta} />
          <Stroke
            d="M-4-44l40 2L6-24l44 8L10 0l40 16-44 8 30 18-40 2"
            color={palette.gold}
            width={2.5}
          />
          <Ellipse
            cx={-18}
            rx={30}
            ry={49}
            fill={palette.white}
            stroke={palette.amber}
            strokeWidth={6}
          />
          <TileStar x={-18} radius={14} color={palette.terracotta} />
        </Layer>
      </Layer>
    </>
  );
}
