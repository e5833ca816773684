import { Path, Rect } from 'react-native-svg';

import { palette } from '../palette';
import { GalataTower, Rooftops } from '../shapes/architecture';
import { Backdrop, Cloud, Sun } from '../shapes/landscape';
import { Layer, Repeat, Symmetry, type ShapeProps } from '../shapes/Layer';
import { Tulip } from '../shapes/ornaments';
import { Stroke } from '../shapes/Stroke';

function CatHead({ color, ...placement }: ShapeProps) {
  return (
    <Symmetry {...placement} color={color}>
      <Path d="M-1-18q6 0 10 1l14-13q4 12 1 22C32 10 16 20-1 20Z" />
      <Path d="M14-16l7-7 .5 12Z" fill={palette.peach} />
      <Path d="M0 2C10 2 15 12 11 18q-6 2-11 2Z" fill={palette.white} />
      <Path d="M0 4.5h3.5L0 8.5Z" fill={palette.terracotta} />
      <Stroke d="M7-2q4.5 4 9 0" color={palette.brown} width={1.7} />
      <Stroke d="M0 9c0 4 4 5 6 2" color={palette.brown} width={1.1} />
      <Stroke d="M18 7l15-2M18 11l14 3" color={palette.white} width={1.1} />
    </Symmetry>
  );
}

export function CatsScene() {
  return (
    <>
      <Backdrop color={palette.sky} />
      <Sun x={222} y={52} />
      <Cloud x={330} y={42} />
      <Rooftops y={152} color={palette.aqua} />
      <GalataTower x={352} y={134} scale={0.65} color={palette.aqua} windowColor={palette.sky} />
      <Backdrop y={134} color={palette.turquoise} />
      <Backdrop y={156} color={palette.ochre} />
      <Rect y={154} width={400} height={11} fill={palette.cream} />
      <Repeat x={8} y={170} count={8} stepX={50}>
        <Path d="M0 0h44v12H0ZM-25 17h44v13h-44Z" fill={palette.sand} />
      </Repeat>
      <Layer x={140} y={156}>
        <Stroke d="M-22-8c-28 0-26 22-14 28s6 14-2 14" color={palette.coral} width={9} />
        <Path
          d="M-17-72C-22-54-38-38-34-14Q-32 0-20 0h40Q32 0 34-14C38-38 22-54 17-72Z"
          fill={palette.coral}
        />
        <Path d="M-12-66h24Q18-42 0-26-18-42-12-66Z" fill={palette.white} />
        <Symmetry>
          <Stroke d="M31-34l-9 3M33-24l-9 2M26-44l-6 3" color={palette.terracotta} width={3} />
          <Stroke d="M17-26 16-6M0-20V-4" color={palette.terracotta} width={1.5} />
          <Rect x={1} y={-9} width={16} height={10} rx={5} fill={palette.white} />
        </Symmetry>
        <CatHead y={-82} scale={1.15} rotation={-6} color={palette.coral} />
      </Layer>
      <Layer x={268} y={156}>
        <Path d="M-40 0c-6-30 16-48 44-48S52-28 48-10Q46 0 34 0Z" fill={palette.sand} />
        <Path d="M0-48c20-1 36 8 44 20C28-16 4-24 0-48Z" fill={palette.wood} />
        <Stroke d="M45-14C48 2 20-2 2-4" color={palette.wood} width={10} />
        <Rect x={-58} y={-9} width={26} height={10} rx={5} fill={palette.white} />
        <CatHead x={-32} y={-22} rotation={-12} color={palette.ochre} />
      </Layer>
      <Layer x={46} y={155}>
        <Tulip x={-4} y={-22} rotation={-18} scale={0.75} color={palette.amber} />
        <Tulip x={3} y={-22} rotation={10} scale={0.9} color={palette.terracotta} />
        <Path d="M-18-28h36v7h-3L12 0h-24l-3-21h-3Z" fill={palette.cobalt} />
      </Layer>
    </>
  );
}
