import { Circle, Ellipse, Path } from 'react-native-svg';

import { createStarPath } from '@/lib/starPath';

import { palette } from '../palette';
import { Backdrop } from './landscape';
import { Layer, Repeat, Symmetry, type Placement, type ShapeProps } from './Layer';
import { Stroke } from './Stroke';

const WALL_PATH = Array.from({ length: 32 }, (_, index) =>
  createStarPath(25 + (index % 8) * 50, 25 + Math.floor(index / 8) * 50, 25)
).join('');

interface TileStarProps {
  x?: number;
  y?: number;
  radius: number;
  color: string;
}

export function TileStar({ x = 0, y = 0, radius, color }: TileStarProps) {
  return <Path d={createStarPath(x, y, radius)} fill={color} />;
}

/** The backdrop of indoor scenes: `color` with a faint star-and-cross pattern. */
export function TiledWall({ color, opacity = 0.07 }: { color: string; opacity?: number }) {
  return (
    <>
      <Backdrop color={color} />
      <Path d={WALL_PATH} fill={palette.white} opacity={opacity} />
    </>
  );
}

export function Shadow({ x, y, radius }: { x: number; y: number; radius: number }) {
  return <Ellipse cx={x} cy={y} rx={radius} ry={4.5} fill={palette.brown} opacity={0.18} />;
}

export function Steam(placement: Placement) {
  return (
    <Layer {...placement}>
      <Stroke d="M-7 0c-7-8 7-12 0-21M7-2c-8-11 8-16 0-28" color={`${palette.white}99`} width={3} />
    </Layer>
  );
}

/** An Ottoman tulip. Its origin is the base of the stem. */
export function Tulip({
  color,
  leafColor = palette.emerald,
  ...placement
}: ShapeProps & { leafColor?: string }) {
  return (
    <Symmetry {...placement} color={leafColor}>
      <Path d="M-1 0v-36h2v30C3-18 9-24 17-27 13-19 14-6 1 0Z" />
      <Path d="M-.5-33C13-34 9-50 13-61 8-59 5-55 4-52L0-65l-.5 1Z" fill={color} />
    </Symmetry>
  );
}

export function Rosette({
  color,
  centerColor = palette.gold,
  ...placement
}: ShapeProps & { centerColor?: string }) {
  return (
    <Layer {...placement} color={color}>
      <Repeat count={3} stepAngle={60}>
        <Path d="M0 0C-7-6-3-10 0-11 3-10 7-6 0 0-7 6-3 10 0 11 3 10 7 6 0 0Z" />
      </Repeat>
      <Circle r={3} fill={centerColor} />
    </Layer>
  );
}

/** A mosaic lamp on a chain that rises past the top of the scene. */
export function Lantern({ color, ...placement }: ShapeProps) {
  return (
    <Layer {...placement} color={palette.amber}>
      <Stroke d="M0-18v-120" color={palette.amber} width={1.2} />
      <Circle r={21} fill={palette.gold} opacity={0.18} />
      <Path d="M0-22l8 11H-8ZM0 21l6-10H-6Z" />
      <Ellipse rx={14} ry={13} fill={color} />
      <TileStar radius={7.5} color={palette.cream} />
      <Circle r={2.6} fill={color} />
    </Layer>
  );
}

/** A tulip-shaped glass of tea on its saucer. Its origin is the centre of the saucer's base. */
export function TeaGlass(placement: Placement) {
  return (
    <Layer {...placement}>
      <Path d="M-37-10h74Q32 0 18 0h-36Q-32 0-37-10Z" fill={palette.white} />
      <Repeat x={-22} y={-10} count={4} stepX={14.6}>
        <Path d="M-3.5 0h7l-1 7h-5Z" fill={palette.terracotta} />
      </Repeat>
      <Stroke d="M6-60l10-34" color={palette.gold} width={2.4} />
      <Path
        d="M-21-80h42C20-64 13-58 13-48s7 14 7 24c0 8-5 12-8 14h-24c-3-2-8-6-8-14 0-10 7-14 7-24s-7-16-8-32Z"
        fill={palette.sky}
      />
      <Path
        d="M-16.5-68h33C14-60 11-56 11-48c0 11 7 15 7 24q0 7-6 10h-24q-6-3-6-10c0-9 7-13 7-24 0-8-3-12-5.5-20Z"
        fill={palette.terracotta}
      />
      <Path
        d="M9-68h7.500C14-60 11-56 11-48c0 11 7 15 7 24q0 7-6 10H2C18-24 0-42 9-68Z"
        fill={palette.brick}
      />
      <Stroke d="M-9-36q-5 9-2 15" color={palette.peach} />
      <Stroke d="M-21-80h42" color={palette.gold} />
      <Steam x={-4} y={-88} scale={0.9} />
    </Layer>
  );
}
