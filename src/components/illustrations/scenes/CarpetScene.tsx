import { Path, Rect } from 'react-native-svg';

import { palette } from '../palette';
import { Layer, Repeat, Symmetry, type ShapeProps } from '../shapes/Layer';
import { TiledWall, TileStar } from '../shapes/ornaments';
import { Stroke } from '../shapes/Stroke';

/** A stepped kilim diamond. */
function Medallion({ stepCount, ...props }: ShapeProps & { stepCount: number }) {
  const outline = `M-1 ${-stepCount * 6}${'h6v6'.repeat(stepCount)}${'v6h-6'.repeat(stepCount)}Z`;
  return (
    <Symmetry {...props}>
      <Path d={outline} />
    </Symmetry>
  );
}

export function CarpetScene() {
  return (
    <>
      <TiledWall color={palette.pine} opacity={0.05} />
      <Layer x={200} y={100} rotation={-3}>
        <Repeat y={-72} count={19} stepY={8}>
          <Stroke d="M-178 0h356" color={palette.cream} width={2.5} />
        </Repeat>
        <Rect x={-164} y={-78} width={328} height={156} rx={3} fill={palette.navy} />
        <Rect
          x={-144}
          y={-59}
          width={288}
          height={118}
          fill={palette.terracotta}
          stroke={palette.gold}
          strokeWidth={3}
        />
        <Repeat y={-69} count={2} stepY={138}>
          <Repeat x={-153} count={18} stepX={18}>
            <Path d="M-6 0 0-5 6 0 0 5Z" fill={palette.cream} />
          </Repeat>
        </Repeat>
        <Symmetry>
          <Repeat x={154} y={-51} count={7} stepY={17}>
            <Path d="M-5 0 0-6 5 0 0 6Z" fill={palette.cream} />
          </Repeat>
          <Medallion x={96} stepCount={7} color={palette.gold} />
          <Medallion x={96} stepCount={6} color={palette.emerald} />
          <Medallion x={96} stepCount={3} color={palette.cream} />
          <TileStar x={96} radius={7} color={palette.terracotta} />
          <Repeat x={54} y={-38} count={2} stepY={76}>
            <Path d="M-11-12h22L3 0l8 12h-22l8-12Z" fill={palette.cream} />
            <Path d="M-5 0 0-5 5 0 0 5Z" fill={palette.navy} />
          </Repeat>
          <TileStar x={128} y={-43} radius={8} color={palette.navy} />
          <TileStar x={128} y={43} radius={8} color={palette.navy} />
        </Symmetry>
        <Medallion stepCount={9} color={palette.cream} />
        <Medallion stepCount={8} color={palette.cobalt} />
        <Medallion stepCount={5} color={palette.amber} />
        <TileStar radius={16} color={palette.brick} />
        <TileStar radius={7} color={palette.cream} />
      </Layer>
    </>
  );
}
