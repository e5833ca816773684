import { Circle, Path, Rect } from 'react-native-svg';

import { palette } from '../palette';
import { Backdrop } from '../shapes/landscape';
import { Layer, Repeat, Symmetry } from '../shapes/Layer';
import { Rosette, TiledWall, TileStar, Tulip } from '../shapes/ornaments';
import { Stroke } from '../shapes/Stroke';

export function ManuscriptScene() {
  return (
    <>
      <TiledWall color={palette.brick} opacity={0.06} />
      <Backdrop y={166} color={palette.brown} />
      <Symmetry x={194}>
        <Path d="M-1 48h116v128H12l-13 4Z" fill={palette.emerald} />
        <Path d="M0 48Q40 34 109 44v126q-69-8-109 4Z" fill={palette.sand} />
        <Path d="M0 44Q36 24 103 34v130q-67-10-103 8Z" fill={palette.cream} />
        <Path
          d="M14 49q32-12 77-6v109q-45-5-77 4Z"
          fill="none"
          stroke={palette.amber}
          strokeWidth={2}
        />
      </Symmetry>
      <Stroke d="M194 45v126" color={palette.ochre} width={1.5} />
      <Tulip x={142} y={142} scale={1.3} color={palette.terracotta} />
      <Rosette x={116} y={60} scale={0.6} color={palette.blue} />
      <Rosette x={168} y={62} scale={0.6} color={palette.blue} />
      <Path d="M215 56q28-9 63-6v24q-35-3-63 5Z" fill={palette.cobalt} />
      <Repeat x={228} y={65} count={3} stepX={19} stepY={-1.6}>
        <TileStar radius={7} color={palette.gold} />
      </Repeat>
      <Repeat x={217} y={92} count={5} stepY={13}>
        <Stroke
          d="M0 0q26-7 60-5"
          color={palette.wood}
          width={2.5}
          dashPattern={[14, 5, 6, 5, 20, 5]}
        />
      </Repeat>
      <Path d="M190 171h9v22l-4.5-5-4.5 5Z" fill={palette.gold} />
      <Layer x={348} y={182}>
        <Path
          d="M0-40C-12-76 4-116 30-134c6 26 0 44-8 54l-8 2 4 5Q12-54 0-40Z"
          fill={palette.white}
        />
        <Stroke d="M-2-28Q4-80 24-118" color={palette.ochre} width={1.6} />
        <Path d="M-10-34h20v8C28-20 26 0 14 0h-28C-26 0-28-20-10-26Z" fill={palette.turquoise} />
        <Stroke d="M-11-34h22" color={palette.gold} width={4} />
        <TileStar y={-13} radius={7} color={palette.cream} />
      </Layer>
      <Layer x={42} y={182}>
        <Circle cy={-86} r={24} fill={palette.gold} opacity={0.2} />
        <Path d="M0-100c10 14 8 24 0 24s-10-10 0-24Z" fill={palette.gold} />
        <Rect x={-7} y={-73} width={14} height={50} rx={2} fill={palette.white} />
        <Path d="M-14-26h28l-10 8v8L20 0h-40l16-10v-8Z" fill={palette.amber} />
      </Layer>
    </>
  );
}
