import { Path, Rect } from 'react-native-svg';

import { palette } from '../palette';
import { Arch } from '../shapes/architecture';
import { Backdrop, Cloud, Cypress, Hills, Sun, Waves } from '../shapes/landscape';
import { Layer, Repeat, Symmetry, type Placement } from '../shapes/Layer';
import { Stroke } from '../shapes/Stroke';

function Tower(placement: Placement) {
  return (
    <Layer {...placement}>
      <Path
        d="M-24 0l2-72-5-6v-18h10v7h5v-7h9.500v7h5v-7H12v7h5v-7h10v18l-5 6L24 0Z"
        fill={palette.cream}
      />
      <Path d="M10 0v-72h12L24 0Z" fill={palette.sand} />
      <Path d="M-22-74h44v4h-44ZM-23-34h46v4h-46Z" fill={palette.coral} />
      <Arch y={-44} width={8} height={17} color={palette.brown} />
      <Stroke d="M-16-20h8M-2-12h8M-16-62h5" color={palette.ochre} width={3} />
    </Layer>
  );
}

function Pennant(placement: Placement) {
  return (
    <Layer {...placement}>
      <Stroke d="M0 0v-30" color={palette.brown} />
      <Path d="M1-30q12-3 28 4-8 1-11 4l9 5q-14-3-26 0Z" fill={palette.terracotta} />
    </Layer>
  );
}

export function FortressScene() {
  return (
    <>
      <Backdrop color={palette.aqua} />
      <Sun x={52} y={46} />
      <Cloud x={344} y={44} />
      <Hills y={128} color={palette.jade} />
      <Pennant x={200} y={42} />
      <Pennant x={96} y={84} scale={0.7} />
      <Pennant x={304} y={84} scale={0.7} />
      <Tower x={200} y={146} scale={1.2} />
      <Rect x={96} y={112} width={208} height={54} fill={palette.ochre} />
      <Repeat x={116} y={104} count={11} stepX={16}>
        <Rect width={9} height={9} fill={palette.ochre} />
      </Repeat>
      <Path d="M96 122h208v3H96ZM96 144h208v3H96Z" fill={palette.coral} />
      <Arch x={200} y={166} width={42} height={50} color={palette.cream} />
      <Arch x={200} y={166} width={30} height={42} color={palette.brown} />
      <Tower x={96} y={166} scale={0.95} />
      <Tower x={304} y={166} scale={0.95} />
      <Path d="M0 150q60 14 200 12t200-14v52H0Z" fill={palette.emerald} />
      <Path d="M186 162h28l12 22h-52Z" fill={palette.sand} />
      <Symmetry x={200} y={168}>
        <Cypress x={150} color={palette.pine} />
        <Cypress x={174} scale={1.3} color={palette.pine} />
      </Symmetry>
      <Waves y={180} color={palette.turquoise} />
      <Waves y={192} offset={40} color={palette.blue} />
    </>
  );
}
