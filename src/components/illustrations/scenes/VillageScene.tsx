import { Circle, Path, Rect } from 'react-native-svg';

import { palette } from '../palette';
import { Cottage, Minaret } from '../shapes/architecture';
import { Backdrop, Cloud, Cypress, Hills, Sun, Tree } from '../shapes/landscape';
import { Layer, Repeat, type Placement } from '../shapes/Layer';
import { TileStar } from '../shapes/ornaments';
import { Stroke } from '../shapes/Stroke';

function Donkey(placement: Placement) {
  return (
    <Layer {...placement} color={palette.wood}>
      <Stroke d="M-17-26l2 25M12-26l-2 25M-31-42q-9 4-8 20" color={palette.brown} width={4} />
      <Stroke d="M-26-30l-2 29M19-30l3 29" color={palette.wood} width={6} />
      <Rect x={-33} y={-50} width={59} height={29} rx={14} />
      <Stroke d="M11-50l14-17" color={palette.brown} width={5} />
      <Path d="M8-46l18-22q8-4 13 3l11 15-10 9-9-6-6 15ZM26-65q-12-14-7-24 10 7 12 22ZM31-66q-2-17 5-23 5 10 0 25Z" />
      <Circle cx={46} cy={-46} r={7.5} fill={palette.cream} />
      <Circle cx={35} cy={-58} r={1.7} fill={palette.brown} />
      <Circle cx={49} cy={-47} r={1.1} fill={palette.brown} />
      <Path d="M-18-52H8v24h-26Z" fill={palette.terracotta} />
      <TileStar x={-5} y={-41} radius={7} color={palette.gold} />
      <Stroke d="M-17-28H7" color={palette.cobalt} width={4} />
    </Layer>
  );
}

export function VillageScene() {
  return (
    <>
      <Backdrop color={palette.sky} />
      <Sun x={60} y={46} />
      <Cloud x={166} y={42} />
      <Hills y={112} color={palette.sage} isMirrored />
      <Minaret x={306} y={112} scale={0.65} color={palette.white} roofColor={palette.cobalt} />
      <Cottage
        x={274}
        y={116}
        color={palette.cream}
        roofColor={palette.terracotta}
        windowColor={palette.cobalt}
      />
      <Cypress x={378} y={116} scale={1.2} color={palette.emerald} />
      <Cottage
        x={338}
        y={116}
        scale={1.05}
        color={palette.white}
        roofColor={palette.brick}
        windowColor={palette.cobalt}
      />
      <Hills y={132} color={palette.jade} />
      <Cottage
        x={236}
        y={144}
        scale={1.2}
        color={palette.white}
        roofColor={palette.terracotta}
        windowColor={palette.brown}
      />
      <Cottage
        x={302}
        y={148}
        scale={1.1}
        color={palette.peach}
        roofColor={palette.brick}
        windowColor={palette.brown}
      />
      <Tree x={36} y={146} scale={1.1} color={palette.emerald} />
      <Hills y={158} color={palette.gold} isMirrored />
      <Path d="M0 178c110-14 210 6 262-20h18c-20 26-80 38-130 42H0Z" fill={palette.cream} />
      <Donkey x={124} y={186} scale={1.2} />
      <Repeat x={306} y={200} count={5} stepX={19}>
        <Stroke d="M0 0v-38" color={palette.wood} width={1.4} />
        <Repeat y={-16} count={3} stepY={-7}>
          <Path d="M0 0q-6-1-6-8 6 1 6 8 0-7 6-8 0 7-6 8Z" fill={palette.amber} />
        </Repeat>
      </Repeat>
    </>
  );
}
