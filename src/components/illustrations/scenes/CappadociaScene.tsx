import { Path, Rect } from 'react-native-svg';

import { palette } from '../palette';
import { Arch } from '../shapes/architecture';
import { Backdrop, Cloud, Hills, Sun } from '../shapes/landscape';
import { Layer, type Placement, type ShapeProps } from '../shapes/Layer';
import { Stroke } from '../shapes/Stroke';

function Balloon({ color, ...placement }: ShapeProps) {
  return (
    <Layer {...placement} color={color}>
      <Stroke d="M-7 34l3 10M7 34 4 44" color={palette.brown} width={1} />
      <Path d="M-7 35C-16 22-30 14-30-3a30 30 0 0 1 60 0C30 14 16 22 7 35Z" />
      <Path d="M-4 35C-22 4-26-31 0-33 26-31 22 4 4 35Z" fill={palette.white} />
      <Path d="M-1.5 35C-8 4-10-30 0-33 10-30 8 4 1.5 35Z" />
      <Rect x={-5.5} y={42} width={11} height={8} rx={2} fill={palette.brown} />
    </Layer>
  );
}

function FairyChimney(placement: Placement) {
  return (
    <Layer {...placement}>
      <Path d="M-32 0C-18-24-12-54-8-80H8C12-54 18-24 32 0Z" fill={palette.cream} />
      <Path d="M2-80h6C12-54 18-24 32 0H14Q4-40 2-80Z" fill={palette.ochre} />
      <Path d="M-16-79Q-8-96 0-100 8-94 16-79q-16 6-32 0Z" fill={palette.brick} />
      <Arch x={-6} y={-8} width={10} height={18} color={palette.brown} />
      <Arch x={-2} y={-42} width={6} height={10} color={palette.brown} />
    </Layer>
  );
}

export function CappadociaScene() {
  return (
    <>
      <Backdrop color={palette.peach} />
      <Sun x={230} y={128} scale={1.4} />
      <Cloud x={40} y={50} color={palette.cream} />
      <Cloud x={330} y={90} scale={0.8} color={palette.cream} />
      <Path d="M0 124h50l16 14h60l14-8h40l16 16h70l20-22h64l14 10h36v66H0Z" fill={palette.coral} />
      <Hills y={168} color={palette.terracotta} />
      <FairyChimney x={96} y={182} scale={0.85} />
      <FairyChimney x={46} y={194} scale={1.2} />
      <FairyChimney x={142} y={192} scale={0.6} />
      <FairyChimney x={306} y={190} scale={0.72} />
      <FairyChimney x={356} y={196} scale={1.05} />
      <Hills y={196} color={palette.ochre} isMirrored />
      <Balloon x={184} y={58} scale={1.3} color={palette.terracotta} />
      <Balloon x={272} y={48} scale={0.8} color={palette.emerald} />
      <Balloon x={112} y={40} scale={0.52} color={palette.blue} />
      <Balloon x={346} y={30} scale={0.42} color={palette.amber} />
    </>
  );
}
