import { Circle, Ellipse, Path } from 'react-native-svg';

import { palette } from '../palette';
import { Arch } from '../shapes/architecture';
import { Backdrop } from '../shapes/landscape';
import { Layer, Repeat, Symmetry } from '../shapes/Layer';
import { Lantern, Shadow, Steam, TiledWall, TileStar } from '../shapes/ornaments';
import { Stroke } from '../shapes/Stroke';

export function HamamScene() {
  return (
    <>
      <TiledWall color={palette.turquoise} opacity={0.12} />
      <Repeat x={70} y={164} count={2} stepX={260}>
        <Arch width={88} height={112} color={palette.cream} />
        <Arch width={74} height={102} color={palette.blue} />
      </Repeat>
      <Arch x={200} y={164} width={140} height={154} color={palette.cream} />
      <Arch x={200} y={164} width={124} height={143} color={palette.cobalt} />
      <Symmetry x={200}>
        <TileStar x={20} y={56} radius={5} color={palette.gold} />
        <TileStar x={40} y={76} radius={4} color={palette.gold} />
      </Symmetry>
      <TileStar x={200} y={42} radius={6} color={palette.gold} />
      <Lantern x={70} y={96} scale={0.8} color={palette.terracotta} />
      <Lantern x={330} y={96} scale={0.8} color={palette.jade} />
      <Backdrop y={162} color={palette.sky} />
      <Stroke
        d="M0 180h400M60 163l-30 37M340 163l30 37M140 163l-12 37M260 163l12 37"
        color={palette.aqua}
        width={1.2}
      />
      <Arch x={200} y={136} width={50} height={66} color={palette.sky} />
      <Circle cx={194} cy={102} r={8} fill={palette.gold} />
      <Stroke d="M209 110v24" color={palette.turquoise} width={4} />
      <Stroke d="M194 102h8q7 0 7 8M194 102V91m-5 0h10" color={palette.amber} width={4.5} />
      <Shadow x={200} y={184} radius={42} />
      <Path
        d="M148 134h104c0 22-14 34-34 38l10 12h-56l10-12c-20-4-34-16-34-38Z"
        fill={palette.white}
      />
      <Ellipse
        cx={200}
        cy={134}
        rx={51}
        ry={7}
        fill={palette.aqua}
        stroke={palette.white}
        strokeWidth={4}
      />
      <Stroke d="M209 128v6" color={palette.turquoise} width={4} />
      <Stroke
        d="M166 148q4 12 16 17M184 150l7 16M200 151v16M216 150l-7 16M234 148q-4 12-16 17"
        color={palette.aqua}
      />
      <Steam x={160} y={120} />
      <Steam x={240} y={120} />
      <Layer x={40} y={188}>
        <Path d="M4 0v-34h5V0ZM63 0v-34h5V0ZM-2-38h76v7H-2Z" fill={palette.wood} />
        <Path d="M16-36q0-5 5-5h30q5 0 5 5v25H16Z" fill={palette.terracotta} />
        <Stroke d="M17-23h38M17-17h38" color={palette.cream} />
        <Repeat x={18} count={7} stepX={6}>
          <Stroke d="M0-11v5" color={palette.terracotta} width={1.5} />
        </Repeat>
      </Layer>
      <Layer x={322} y={186} color={palette.white}>
        <Circle cx={-14} cy={-26} r={11} />
        <Circle cx={2} cy={-31} r={13} />
        <Circle cx={17} cy={-24} r={9} />
        <Circle cx={20} cy={-48} r={4} />
        <Circle cx={-14} cy={-50} r={3} />
        <Path d="M-32-22h64Q28 0 10 0h-20Q-28 0-32-22Z" fill={palette.coral} />
        <Stroke d="M-32-22h64" color={palette.terracotta} width={3} />
      </Layer>
    </>
  );
}
