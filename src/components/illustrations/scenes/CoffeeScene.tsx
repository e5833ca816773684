import { Ellipse, Path, Rect } from 'react-native-svg';

import { palette } from '../palette';
import { Backdrop } from '../shapes/landscape';
import { Layer } from '../shapes/Layer';
import { Rosette, Steam, TiledWall, TileStar, Tulip } from '../shapes/ornaments';
import { Stroke } from '../shapes/Stroke';

export function CoffeeScene() {
  return (
    <>
      <TiledWall color={palette.cobalt} />
      <Backdrop y={156} color={palette.sand} />
      <Ellipse cx={212} cy={175} rx={168} ry={17} fill={palette.amber} />
      <Ellipse cx={212} cy={172} rx={160} ry={14} fill={palette.gold} />
      <Layer x={118} y={172}>
        <Stroke d="M-22-68l-26-16" color={palette.amber} width={4} />
        <Stroke d="M-48-84l-44-28" color={palette.ochre} width={9} />
        <Path
          d="M-30-86h70C28-78 22-70 22-62c0 16 18 32 16 52q-1 10-10 10h-56q-9 0-10-10c-2-20 16-36 16-52q0-12-8-24Z"
          fill={palette.coral}
        />
        <Path
          d="M18-86h22C28-78 22-70 22-62c0 16 18 32 16 52q-1 10-10 10H14C32-20 0-54 18-86Z"
          fill={palette.terracotta}
        />
        <Ellipse
          cx={2}
          cy={-86}
          rx={32}
          ry={5}
          fill={palette.brown}
          stroke={palette.peach}
          strokeWidth={2}
        />
        <Stroke d="M-22-58h44M-34-16h68" color={palette.gold} width={2.5} />
        <TileStar x={-2} y={-36} radius={11} color={palette.cream} />
        <Steam y={-100} />
      </Layer>
      <Layer x={224} y={180}>
        <Path d="M-52-11H52Q44 0 24 0h-48Q-44 0-52-11Z" fill={palette.white} />
        <Stroke d="M-52-11H52" color={palette.turquoise} width={3} />
        <Stroke d="M33-58c26-6 24 28-4 28" color={palette.white} width={6} />
        <Path d="M-36-68h72C36-38 30-20 17-12h-34C-30-20-36-38-36-68Z" fill={palette.white} />
        <Ellipse
          cy={-68}
          rx={34.5}
          ry={7}
          fill={palette.brown}
          stroke={palette.white}
          strokeWidth={3}
        />
        <Ellipse cx={-4} cy={-68} rx={20} ry={3} fill={palette.wood} />
        <Tulip y={-16} scale={0.6} color={palette.terracotta} />
        <Rosette x={-21} y={-44} scale={0.7} color={palette.blue} />
        <Rosette x={21} y={-44} scale={0.7} color={palette.blue} />
        <Steam y={-84} scale={1.2} />
      </Layer>
      <Layer x={326} y={176}>
        <Rect x={-21} y={-31} width={20} height={19} rx={4} fill={palette.peach} />
        <Rect x={1} y={-31} width={20} height={19} rx={4} fill={palette.sage} />
        <Rect x={-10} y={-50} width={20} height={19} rx={4} fill={palette.coral} />
        <Stroke d="M-5-46H5M-16-27h10M6-27h10" color={palette.white} />
        <Path d="M-30-16h60Q24-5 8-4l5 4h-26l5-4Q-24-5-30-16Z" fill={palette.turquoise} />
      </Layer>
    </>
  );
}
