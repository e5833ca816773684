import { Circle, Path, Rect } from 'react-native-svg';

import { palette } from '../palette';
import { Backdrop, Birds, Cypress, Hills, Sun } from '../shapes/landscape';
import { Layer, Symmetry, type Placement } from '../shapes/Layer';
import { Stroke } from '../shapes/Stroke';

function Pillar(placement: Placement) {
  return (
    <Layer {...placement}>
      <Path d="M-17 0l2-90h-17l-1-28 64-2 1 30H17L19 0Z" fill={palette.cream} />
      <Path d="M31-120l8 4 1 28H26L28 0h-9l-2-90h15Z" fill={palette.ochre} />
      <Stroke
        d="M-16-32h33M-16-26h33M-24-104l6-5 6 5 6-5 6 5 6-5 6 5 6-5 6 5"
        color={palette.ochre}
      />
      <Path
        d="M-12-68l5-4v-5l4 5 1 6h9q5-2 5-10 5 10-2 15v10H7v-6H-1l-2 6h-3v-13Z"
        fill={palette.wood}
      />
    </Layer>
  );
}

function Column({ height, ...placement }: Placement & { height: number }) {
  return (
    <Layer {...placement} color={palette.white}>
      <Path d={`M-14 0v-6h4l1 ${6 - height}h18L10-6h4v6Z`} />
      <Stroke d={`M-4-10V${8 - height}M4-10V${8 - height}`} color={palette.sand} />
      <Symmetry y={-height}>
        <Rect x={-1} y={-5} width={12} height={6} />
        <Circle cx={11} r={5} />
        <Circle cx={11} r={1.8} fill={palette.ochre} />
      </Symmetry>
    </Layer>
  );
}

export function RuinsScene() {
  return (
    <>
      <Backdrop color={palette.aqua} />
      <Sun x={204} y={50} scale={0.9} />
      <Birds x={28} y={34} color={palette.cobalt} />
      <Hills y={128} color={palette.coral} />
      <Hills y={156} color={palette.terracotta} isMirrored />
      <Cypress x={378} y={166} scale={1.3} color={palette.pine} />
      <Pillar x={52} y={170} scale={0.72} />
      <Path d="M238 66V52h2l50-24 22 11-5 7 12 6h16l-4 14Z" fill={palette.cream} />
      <Stroke d="M242 55h88" color={palette.ochre} />
      <Column x={256} y={162} height={91} />
      <Column x={312} y={162} height={91} />
      <Path d="M342 162v-36l7 5 5-8 8 6v33ZM232 162h138v7h8v9H224v-9h8Z" fill={palette.cream} />
      <Hills y={182} color={palette.sand} />
      <Pillar x={130} y={180} scale={1.1} />
      <Path d="M14 190l5-12 15-3 9 7 1 8ZM46 192l3-8 12-2 6 10Z" fill={palette.ochre} />
      <Path
        d="M186 190l-8-14 9 8 2-14 3 14 8-7-6 13ZM330 194l-7-11 8 6 2-11 3 11 7-6-5 11Z"
        fill={palette.emerald}
      />
    </>
  );
}
