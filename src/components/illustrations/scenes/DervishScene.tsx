import { Ellipse, Path } from 'react-native-svg';

import { palette } from '../palette';
import { Arch } from '../shapes/architecture';
import { Backdrop } from '../shapes/landscape';
import { Layer, Repeat, type Placement } from '../shapes/Layer';
import { Shadow, TileStar } from '../shapes/ornaments';
import { Stroke } from '../shapes/Stroke';

function Dervish(placement: Placement) {
  return (
    <Layer {...placement} color={palette.white}>
      <Shadow x={0} y={0} radius={40} />
      <Stroke d="M-3-22v20h-6M9-22l5 14 5 2" color={palette.brown} width={5} />
      <Path d="M-10-76C-20-56-46-46-70-36c10 16 30 12 44 18s34 0 48-2 36-4 48-26C44-52 22-58 10-76Z" />
      <Path
        d="M-5-70Q-18-44-44-24l14 5Q-10-44-5-70ZM5-70q6 28 17 50l16-3Q16-44 5-70Z"
        fill={palette.sky}
      />
      <Stroke d="M-48-124l-7-4M48-110l8 4" color={palette.peach} width={4.5} />
      <Stroke d="M-46-122q18 18 40 18H8q20-2 38-7" color={palette.white} width={8.5} />
      <Path d="M-14-107h28l-4 32h-20Z" />
      <Stroke d="M-9-76H9" color={palette.navy} width={4} />
      <Layer y={-108} rotation={-16}>
        <Ellipse cy={-8} rx={7.5} ry={9} fill={palette.peach} />
        <Path d="M-8-12l2-26q6-4 12 0l2 26Z" fill={palette.wood} />
      </Layer>
    </Layer>
  );
}

export function DervishScene() {
  return (
    <>
      <Backdrop color={palette.pine} />
      <Repeat x={62} y={170} count={2} stepX={276}>
        <Arch width={84} height={124} color={palette.emerald} />
      </Repeat>
      <TileStar x={200} y={96} radius={86} color={palette.emerald} />
      <TileStar x={200} y={96} radius={74} color={palette.jade} />
      <Backdrop y={162} color={palette.ochre} />
      <Ellipse cx={200} cy={182} rx={170} ry={14} fill={palette.sand} />
      <Dervish x={62} y={176} scale={0.7} />
      <Dervish x={338} y={176} scale={0.7} />
      <Dervish x={200} y={186} scale={1.1} />
    </>
  );
}
