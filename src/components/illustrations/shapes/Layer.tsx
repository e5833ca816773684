import type { ReactNode } from 'react';
import { G } from 'react-native-svg';

export interface Placement {
  x?: number;
  y?: number;
  scale?: number;
  /** Clockwise, in degrees. */
  rotation?: number;
  isMirrored?: boolean;
}

export interface ShapeProps extends Placement {
  color: string;
}

interface LayerProps extends Placement {
  /** The fill that `children` inherit. */
  color?: string;
  children: ReactNode;
}

/** Moves the origin of `children` to (`x`, `y`), and rotates and scales them around it. */
export function Layer({
  x = 0,
  y = 0,
  scale = 1,
  rotation = 0,
  isMirrored,
  color,
  children,
}: LayerProps) {
  const scaleX = isMirrored ? -scale : scale;
  return (
    <G
      transform={`translate(${x} ${y}) rotate(${rotation}) scale(${scaleX} ${scale})`}
      fill={color}
    >
      {children}
    </G>
  );
}

/** Draws `children` and their reflection across x = 0. */
export function Symmetry({ children, ...layerProps }: LayerProps) {
  return (
    <Layer {...layerProps}>
      {children}
      <Layer isMirrored>{children}</Layer>
    </Layer>
  );
}

interface RepeatProps extends LayerProps {
  count: number;
  stepX?: number;
  stepY?: number;
  /** The rotation between copies, in degrees. */
  stepAngle?: number;
}

/** Draws `count` copies of `children`, each offset or rotated from the previous one. */
export function Repeat({
  count,
  stepX = 0,
  stepY = 0,
  stepAngle = 0,
  children,
  ...layerProps
}: RepeatProps) {
  return (
    <Layer {...layerProps}>
      {Array.from({ length: count }, (_, index) => (
        <Layer key={index} x={index * stepX} y={index * stepY} rotation={index * stepAngle}>
          {children}
        </Layer>
      ))}
    </Layer>
  );
}
