/** Buildings and their parts. The origin of each is the centre of its base. */
import { Circle, Path, Rect } from 'react-native-svg';

import { Layer, Repeat, Symmetry, type ShapeProps } from './Layer';

interface BuildingProps extends ShapeProps {
  roofColor?: string;
  windowColor?: string;
}

interface ArchProps {
  x?: number;
  y?: number;
  width: number;
  height: number;
  color: string;
}

/** A filled pointed arch. `height` must be at least 0.6 × `width`. */
export function Arch({ x = 0, y = 0, width, height, color }: ArchProps) {
  const radius = width / 2;
  const rise = width * 0.6;
  const leftCurve = `c0 ${-rise * 0.55} ${radius * 0.55} ${-rise * 0.8} ${radius} ${-rise}`;
  const rightCurve = `c${radius * 0.45} ${rise * 0.2} ${radius} ${rise * 0.45} ${radius} ${rise}`;
  return (
    <Path d={`M${x - radius} ${y}v${rise - height}${leftCurve}${rightCurve}V${y}Z`} fill={color} />
  );
}

export function Dome(props: ShapeProps) {
  return (
    <Layer {...props}>
      <Path d="M-36 1C-36-18-20-32-1.5-33L0-47l1.5 14C20-32 36-18 36 1Z" />
      <Circle cy={-37} r={2.4} />
    </Layer>
  );
}

export function Minaret({ color, roofColor = color, ...placement }: BuildingProps) {
  return (
    <Symmetry {...placement} color={color}>
      <Path d="M-1 0v-106h4.200v14H6v4l-2.4 4v16H6.500v4L4 -60v36l2 5V0Z" />
      <Path d="M-4-105 0-134l4 29Z" fill={roofColor} />
    </Symmetry>
  );
}

export function Mosque({
  color,
  roofColor = color,
  windowColor = color,
  ...placement
}: BuildingProps) {
  return (
    <Layer {...placement} color={color}>
      <Dome y={-52} scale={0.92} color={roofColor} />
      <Symmetry>
        <Dome x={37} y={-33} scale={0.5} color={roofColor} />
        <Dome x={59} y={-20} scale={0.34} color={roofColor} />
      </Symmetry>
      <Path d="M-73 0v-20h17v-13h21v-19h70v19h21v13h17V0Z" />
      <Repeat x={-27} y={-40} count={7} stepX={9}>
        <Arch width={4} height={8} color={windowColor} />
      </Repeat>
      <Repeat x={-42} y={-14} count={7} stepX={14}>
        <Arch width={6} height={12} color={windowColor} />
      </Repeat>
    </Layer>
  );
}

export function GalataTower({
  color,
  roofColor = color,
  windowColor = color,
  ...placement
}: BuildingProps) {
  return (
    <Layer {...placement} color={color}>
      <Path d="M-15 0l1-66-4-4v-5h5v-13h26v13h5v5l-4 4 1 66Z" />
      <Path d="M-16-87-1-117l1-9 1 9 15 30Z" fill={roofColor} />
      <Repeat x={-8} count={3} stepX={8}>
        <Arch y={-77} width={3.5} height={7} color={windowColor} />
        <Arch y={-55} width={5} height={10} color={windowColor} />
      </Repeat>
      <Rect x={-1.5} y={-42} width={3} height={7} rx={1.5} fill={windowColor} />
    </Layer>
  );
}

export function Cottage({
  color,
  roofColor = color,
  windowColor = color,
  ...placement
}: BuildingProps) {
  return (
    <Layer {...placement} color={color}>
      <Rect x={-17} y={-27} width={34} height={27} />
      <Path d="M-21-26l11-11h15v-5h5v5l11 11Z" fill={roofColor} />
      <Path d="M-12-21h6v8h-6ZM-3-21h6v8h-6ZM6-21h6v8H6Z" fill={windowColor} />
    </Layer>
  );
}

/** A row of rooftops, 400 wide. Its origin is the left end of its base. */
export function Rooftops(props: ShapeProps) {
  return (
    <Layer {...props}>
      <Path d="M0 0v-36h14l10-7 10 7v6h20v-8h26v8h12v-14l12-7 12 7v16h18v-7h24v5h22v-8l11-6 11 6v10h26v-8h24v6h20v-9l12-7 12 7v9h22v-6h20v-8l11-7 11 7v12h20v-4h21V0Z" />
    </Layer>
  );
}
