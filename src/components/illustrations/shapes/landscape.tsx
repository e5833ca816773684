import { Circle, Ellipse, Path, Rect } from 'react-native-svg';

import { palette } from '../palette';
import { Layer, Symmetry, type Placement, type ShapeProps } from './Layer';
import { Stroke } from './Stroke';

interface BandProps {
  y: number;
  color: string;
}

/** Fills the scene from `y` to its bottom edge: a sky, a wall or a floor. */
export function Backdrop({ y = 0, color }: { y?: number; color: string }) {
  return <Rect y={y} width={400} height={200 - y} fill={color} />;
}

export function Hills({ y, color, isMirrored }: BandProps & { isMirrored?: boolean }) {
  return (
    <Layer x={200} y={y} color={color} isMirrored={isMirrored}>
      <Path d="M-200-6C-150-26-100-18-50-3S40 8 90-4s80-10 110 0V200H-200Z" />
    </Layer>
  );
}

export function Waves({ y, color, offset = 0 }: BandProps & { offset?: number }) {
  return (
    <Path d={`M${-offset} ${y}q20-6 40 0${'t40 0'.repeat(11)}V200H${-offset}Z`} fill={color} />
  );
}

export function Sun({ color = palette.gold, ...placement }: Partial<ShapeProps>) {
  return (
    <Layer {...placement} color={color}>
      <Circle r={34} fill={palette.cream} opacity={0.55} />
      <Circle r={24} />
    </Layer>
  );
}

export function Crescent(placement: Placement) {
  return (
    <Layer {...placement} color={palette.gold}>
      <Path d="M6-17A18 18 0 1 0 16 8 13.5 13.5 0 0 1 6-17Z" />
    </Layer>
  );
}

const STAR_POSITIONS = [
  [18, 62],
  [52, 88],
  [104, 44],
  [140, 22],
  [172, 40],
  [232, 34],
  [262, 18],
  [296, 42],
  [362, 84],
  [376, 46],
] as const;

export function NightSky() {
  return (
    <>
      <Backdrop color={palette.navy} />
      {STAR_POSITIONS.map(([x, y], index) => (
        <Layer key={x} x={x} y={y} scale={index % 3 === 0 ? 1 : 0.6} color={palette.cream}>
          <Path d="M0-4Q.5-.5 4 0 .5.5 0 4-.5.5-4 0-.5-.5 0-4Z" />
        </Layer>
      ))}
    </>
  );
}

export function Cloud({ color = palette.white, ...placement }: Partial<ShapeProps>) {
  return (
    <Layer {...placement} color={color}>
      <Path d="M-26 0a6.5 6.5 0 0 1 2-13 14 14 0 0 1 26-4 10 10 0 0 1 15 5h7a6 6 0 0 1 0 12Z" />
    </Layer>
  );
}

export function Birds({ color, ...placement }: ShapeProps) {
  return (
    <Layer {...placement}>
      <Stroke
        d="M0 0q6-4 9 3 3-7 9-3M24-11q4-3 7 2 3-5 7-2M30 7q3-2 5 2 2-4 5-2"
        color={color}
        width={1.8}
      />
    </Layer>
  );
}

export function Cypress(props: ShapeProps) {
  return (
    <Layer {...props}>
      <Path d="M0-54C6-42 10-24 9-14 8-7 5-4 1.2-4V0h-2.400v-4C-5-4-8-7-9-14-10-24-6-42 0-54Z" />
    </Layer>
  );
}

export function Spruce(props: ShapeProps) {
  return (
    <Symmetry {...props}>
      <Path d="M-.5-48 9-32H5l9 13H8L18-5H2v5H-.5Z" />
    </Symmetry>
  );
}

export function Tree({ color, ...placement }: ShapeProps) {
  return (
    <Layer {...placement} color={color}>
      <Circle cy={-44} r={17} />
      <Ellipse cy={-30} rx={26} ry={14} />
      <Stroke d="M0 0v-34m0 14 9-9M0-24l-7-7" color={palette.brown} width={3} />
    </Layer>
  );
}
