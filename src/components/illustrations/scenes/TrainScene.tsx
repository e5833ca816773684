import { Circle, Path, Rect } from 'react-native-svg';

import { palette } from '../palette';
import { Backdrop, Cloud, Hills, Sun } from '../shapes/landscape';
import { Layer, Repeat, type Placement } from '../shapes/Layer';
import { Stroke } from '../shapes/Stroke';

function Wheel(placement: Placement) {
  return (
    <Layer {...placement}>
      <Circle r={13} fill={palette.terracotta} stroke={palette.brown} strokeWidth={3} />
      <Repeat count={4} stepAngle={45}>
        <Stroke d="M-9 0H9" color={palette.cream} width={1.2} />
      </Repeat>
    </Layer>
  );
}

export function TrainScene() {
  return (
    <>
      <Backdrop color={palette.peach} />
      <Sun x={350} y={52} />
      <Path d="M0 96l50-34 56 40 54-26 70 44 90-32 80 34v78H0Z" fill={palette.coral} />
      <Hills y={122} color={palette.sage} isMirrored />
      <Hills y={186} color={palette.jade} />
      <Cloud x={262} y={52} scale={0.55} />
      <Cloud x={216} y={42} scale={0.9} />
      <Cloud x={140} y={36} scale={1.15} />
      <Stroke d="M0 128h210" color={palette.brown} width={3} />
      <Repeat x={-8} y={92} count={2} stepX={94}>
        <Rect width={86} height={40} rx={3} fill={palette.emerald} />
        <Rect x={-2} y={-5} width={90} height={8} rx={4} fill={palette.pine} />
        <Repeat x={7} y={9} count={4} stepX={19.5}>
          <Rect width={13} height={14} rx={2} fill={palette.cream} />
        </Repeat>
        <Stroke d="M2 29h82" color={palette.gold} width={1.5} />
        <Repeat x={18} y={44} count={2} stepX={50}>
          <Wheel scale={0.55} />
        </Repeat>
      </Repeat>
      <Layer x={182} y={144} color={palette.navy}>
        <Path d="M96-50l-5-32h22l-5 32ZM0-12v-58h42v58Z" />
        <Rect x={54} y={-64} width={16} height={20} rx={8} fill={palette.gold} />
        <Rect x={30} y={-53} width={94} height={36} rx={14} />
        <Rect x={-5} y={-75} width={52} height={7} rx={3.5} fill={palette.terracotta} />
        <Rect x={10} y={-61} width={22} height={19} rx={3} fill={palette.gold} />
        <Stroke d="M50-52v32M84-52v32M92-81h20M125-40v6" color={palette.gold} width={3} />
        <Path d="M0-21h122l16 19h-20v-11H0Z" fill={palette.brick} />
        <Repeat x={20} y={-14} count={3} stepX={30}>
          <Wheel />
        </Repeat>
        <Wheel x={107} y={-8} scale={0.55} />
        <Stroke d="M24-10h60" color={palette.gold} width={3} />
      </Layer>
      <Repeat y={146} count={6} stepX={70}>
        <Path d="M-1 0h72v54H60V38a25 25 0 0 0-50 0v16H-1Z" fill={palette.cream} />
      </Repeat>
      <Rect y={144} width={400} height={5} fill={palette.wood} />
    </>
  );
}
