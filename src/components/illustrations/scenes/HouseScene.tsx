import { Circle, Path, Rect } from 'react-native-svg';

import { palette } from '../palette';
import { Arch } from '../shapes/architecture';
import { Backdrop, Cloud, Cypress, Hills, Sun } from '../shapes/landscape';
import { Layer, Repeat, Symmetry, type Placement, type ShapeProps } from '../shapes/Layer';
import { Tulip } from '../shapes/ornaments';
import { Stroke } from '../shapes/Stroke';

function Mansion({ color, ...placement }: ShapeProps) {
  return (
    <Layer {...placement}>
      <Rect x={-46} y={-54} width={92} height={54} fill={palette.cream} />
      <Rect x={-46} y={-12} width={92} height={12} fill={palette.ochre} />
      <Rect x={22} y={-140} width={10} height={22} fill={palette.brick} />
      <Rect x={-58} y={-108} width={116} height={54} fill={color} />
      <Rect x={-24} y={-108} width={48} height={54} fill={palette.white} opacity={0.3} />
      <Path d="M-72-106l46-28h52l46 28Z" fill={palette.terracotta} />
      <Stroke
        d="M-71-106H71M-58-54H58M-56-54l10 15M56-54 46-39M-24-104v50M24-104v50"
        color={palette.brown}
        width={3}
      />
      {[-41, -11, 11, 41].map((x) => (
        <Layer key={x} x={x} y={-96}>
          <Rect
            x={-7}
            width={14}
            height={28}
            fill={palette.navy}
            stroke={palette.white}
            strokeWidth={2}
          />
          <Stroke d="M0 0v28M-7 11H7" color={palette.white} width={1.2} />
        </Layer>
      ))}
      <Arch width={28} height={44} color={palette.wood} />
      <Stroke d="M0-42V-1M-4-19v1M4-19v1" color={palette.brown} width={1.6} />
      <Symmetry>
        <Rect x={24} y={-37} width={12} height={16} rx={1} fill={palette.navy} />
      </Symmetry>
    </Layer>
  );
}

function NazarBead(placement: Placement) {
  return (
    <Layer {...placement}>
      <Stroke d="M0 0v-46" color={palette.brown} width={1} />
      <Circle r={14} fill={palette.cobalt} />
      <Circle r={9} fill={palette.white} />
      <Circle r={6} fill={palette.aqua} />
      <Circle r={3} fill={palette.navy} />
    </Layer>
  );
}

export function HouseScene() {
  return (
    <>
      <Backdrop color={palette.sky} />
      <Sun x={36} y={40} scale={0.8} />
      <Cloud x={108} y={36} scale={0.8} />
      <Hills y={140} color={palette.sage} />
      <Cypress x={306} y={180} scale={1.3} color={palette.emerald} />
      <Mansion x={76} y={180} scale={0.76} color={palette.turquoise} />
      <Backdrop y={178} color={palette.sand} />
      <Mansion x={208} y={182} scale={1.12} color={palette.amber} />
      <Path d="M193 182h30l16 18h-62Z" fill={palette.ochre} />
      <NazarBead x={332} y={88} scale={1.2} />
      <NazarBead x={372} y={76} scale={0.8} />
      <Path
        d="M400 0H306c-16 10-10 32 8 30 4 18 28 20 38 8 12 12 36 14 48 2Z"
        fill={palette.emerald}
      />
      <Path d="M400 0h-64c-2 16 14 24 26 16 8 12 28 12 38 4Z" fill={palette.jade} />
      <Repeat x={338} y={184} count={3} stepX={20}>
        <Tulip scale={0.5} color={palette.terracotta} />
      </Repeat>
    </>
  );
}
