import { Circle, Ellipse, Path, Rect } from 'react-native-svg';

import { palette } from '../palette';
import { Backdrop, Cloud, Hills, Spruce, Sun } from '../shapes/landscape';
import { Layer, Repeat, type Placement } from '../shapes/Layer';
import { Rosette } from '../shapes/ornaments';
import { Stroke } from '../shapes/Stroke';

function Sheep(placement: Placement) {
  return (
    <Layer {...placement} color={palette.white}>
      <Stroke d="M-6-6v6M6-6v6" color={palette.brown} />
      <Rect x={-13} y={-18} width={26} height={14} rx={7} />
      <Circle cx={-4} cy={-16} r={5} />
      <Circle cx={4} cy={-16} r={5} />
      <Ellipse cx={14} cy={-15} rx={5} ry={4} fill={palette.brown} />
    </Layer>
  );
}

function Chalet(placement: Placement) {
  return (
    <Layer {...placement}>
      <Rect x={-22} y={-14} width={44} height={14} fill={palette.cream} />
      <Path d="M-25-13v-22L0-53l25 18v22Z" fill={palette.wood} />
      <Stroke d="M-31-32 0-54l31 22" color={palette.brick} width={5} />
      <Path d="M-17-31h10v10h-10ZM7-31h10v10H7Z" fill={palette.gold} />
      <Path d="M-5 0v-12H5V0ZM-27-16h54v3h-54Z" fill={palette.brown} />
    </Layer>
  );
}

export function HighlandsScene() {
  return (
    <>
      <Backdrop color={palette.sky} />
      <Sun x={338} y={40} scale={0.85} />
      <Path d="M0 92l56-48 44 36 62-62 68 68 46-38 64 50 60-30v132H0Z" fill={palette.blue} />
      <Path
        d="M162 18l68 68-20 50-36-60ZM56 44l44 36-30 40ZM276 48l64 50-44 30Z"
        fill={palette.cobalt}
      />
      <Path
        d="M162 18l28 28-14-3-8 11-10-12-22 2ZM56 44l19 15-12-1-7 8-6-8-11 1ZM276 48l20 16-13-2-7 8-6-8-12 1Z"
        fill={palette.white}
      />
      <Cloud x={104} y={40} scale={0.7} />
      <Cloud x={250} y={116} scale={1.3} isMirrored />
      <Hills y={120} color={palette.emerald} />
      <Repeat x={310} y={128} count={4} stepX={24}>
        <Spruce scale={0.75} color={palette.pine} />
      </Repeat>
      <Hills y={146} color={palette.jade} isMirrored />
      <Chalet x={300} y={152} scale={0.7} />
      <Hills y={174} color={palette.sage} />
      <Chalet x={112} y={168} scale={1.15} />
      <Spruce x={26} y={182} scale={1.8} color={palette.pine} />
      <Spruce x={58} y={188} scale={1.15} color={palette.emerald} />
      <Sheep x={196} y={178} />
      <Sheep x={246} y={188} scale={1.1} isMirrored />
      <Repeat x={316} y={182} count={3} stepX={28}>
        <Rosette scale={0.4} color={palette.white} />
        <Rosette x={13} y={10} scale={0.35} color={palette.gold} centerColor={palette.terracotta} />
      </Repeat>
    </>
  );
}
