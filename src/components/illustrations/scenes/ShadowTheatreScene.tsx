import { Circle, Path } from 'react-native-svg';

import { palette } from '../palette';
import { Backdrop } from '../shapes/landscape';
import { Layer, Repeat, Symmetry, type Placement } from '../shapes/Layer';
import { TileStar } from '../shapes/ornaments';
import { Stroke } from '../shapes/Stroke';

function Karagoz(placement: Placement) {
  return (
    <Layer {...placement}>
      <Stroke d="M-4-58l-62 70" color={palette.wood} />
      <Stroke d="M-10-22l-3 19M10-22l4 19" color={palette.cobalt} width={9} />
      <Path d="M-19-5h14l7-2-2 8h-19ZM8-5h14l7-3-2 9H8Z" fill={palette.brick} />
      <Path d="M-12-70h22l10 46q-22 8-42 0-2-30 10-46Z" fill={palette.terracotta} />
      <Stroke d="M-19-42h34" color={palette.gold} width={5} />
      <Stroke d="M2-62l20 8 14-14" color={palette.brick} width={8} />
      <Circle cx={39} cy={-72} r={5.5} fill={palette.coral} />
      <Path d="M-12-94h24l2 7q9 6 1 8v9h-27Z" fill={palette.coral} />
      <Path d="M-12-88h6q2 12 21 10c8 18-26 22-27 2Z" fill={palette.brown} />
      <Circle cx={6} cy={-87} r={3.6} fill={palette.white} />
      <Circle cx={7} cy={-87} r={2.2} fill={palette.brown} />
      <Path d="M-14-93c-18-8-18-24-4-26 16-2 32 10 32 26Z" fill={palette.terracotta} />
      <Stroke d="M-14-94h27" color={palette.emerald} width={6} />
    </Layer>
  );
}

function Hacivat(placement: Placement) {
  return (
    <Layer {...placement}>
      <Stroke d="M-4-58l-62 70" color={palette.wood} />
      <Stroke d="M-7-20l-2 17M8-20l3 17" color={palette.terracotta} width={8} />
      <Path d="M-15-5h14l7-2-2 8h-19ZM6-5h14l7-3-2 9H6Z" fill={palette.brown} />
      <Path d="M-10-72H9l10 54q-20 6-40 0Z" fill={palette.emerald} />
      <Stroke d="M-14-44h27M7-40l4 21" color={palette.gold} width={4} />
      <Stroke d="M-2-63l12 12 14-9" color={palette.jade} width={8} />
      <Circle cx={27} cy={-62} r={4.5} fill={palette.coral} />
      <Path d="M-10-95h21l8 12-7 2v10h-22Z" fill={palette.coral} />
      <Path d="M-10-90h5q2 12 17 11 8 2 14-3C22-64-8-64-10-78Z" fill={palette.brown} />
      <Circle cx={5} cy={-88} r={3.2} fill={palette.white} />
      <Circle cx={6} cy={-88} r={1.9} fill={palette.brown} />
      <Path d="M-12-95Q-8-112-2-122 8-110 12-95Z" fill={palette.emerald} />
      <Stroke d="M-11-96h22" color={palette.amber} width={6} />
    </Layer>
  );
}

export function ShadowTheatreScene() {
  return (
    <>
      <Backdrop color={palette.sand} />
      <Circle cx={200} cy={110} r={130} fill={palette.cream} />
      <Circle cx={200} cy={110} r={76} fill={palette.white} />
      <Karagoz x={146} y={170} scale={1.1} rotation={3} />
      <Hacivat x={256} y={170} scale={1.1} isMirrored />
      <Symmetry x={200}>
        <Path d="M200 0h-84q8 80 56 118-16 26-18 58h46Z" fill={palette.terracotta} />
        <Stroke
          d="M146 20q8 60 34 94M176 20q0 56 12 94M184 126l-6 48"
          color={palette.brick}
          width={3}
        />
        <Stroke d="M171 119h29" color={palette.gold} width={6} />
      </Symmetry>
      <Repeat count={8} stepX={50}>
        <Path d="M-1 0h52v12q-26 22-52 0Z" fill={palette.brick} />
        <Stroke d="M0 12q25 22 50 0" color={palette.gold} />
      </Repeat>
      <Backdrop y={173} color={palette.pine} />
      <Repeat x={20} y={187} count={13} stepX={30}>
        <TileStar radius={7} color={palette.gold} />
      </Repeat>
    </>
  );
}
