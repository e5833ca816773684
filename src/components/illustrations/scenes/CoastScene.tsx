import { Path, Rect } from 'react-native-svg';

import { palette } from '../palette';
import { Backdrop, Birds, Cloud, Cypress, Sun, Tree, Waves } from '../shapes/landscape';
import { Layer, Repeat } from '../shapes/Layer';
import { Stroke } from '../shapes/Stroke';

export function CoastScene() {
  return (
    <>
      <Backdrop color={palette.sky} />
      <Sun x={344} y={44} />
      <Cloud x={190} y={34} scale={0.85} />
      <Path d="M60 120l80-52 40 26 26-12 60 38ZM330 120l40-18 30 8v10Z" fill={palette.aqua} />
      <Backdrop y={116} color={palette.turquoise} />
      <Path d="M0 44l54 4 36 16 16 40 22 18 14 34-142 20Z" fill={palette.ochre} />
      <Path d="M76 60l14 4 16 40 22 18 14 34-40 4-8-44Z" fill={palette.wood} />
      <Path d="M0 36c40-6 76 10 94 30C60 56 30 64 0 58Z" fill={palette.emerald} />
      <Cypress x={20} y={44} scale={0.65} color={palette.pine} />
      <Tree x={58} y={52} scale={0.65} color={palette.jade} />
      <Layer x={44} y={130}>
        <Rect x={-22} y={-36} width={44} height={36} fill={palette.brown} />
        <Path d="M-28-35 0-53l28 18ZM-27 0h54v5h-54Z" fill={palette.cream} />
        <Repeat x={-24} count={4} stepX={14}>
          <Rect y={-36} width={6} height={36} fill={palette.cream} />
        </Repeat>
      </Layer>
      <Layer x={262} y={152}>
        <Stroke d="M-24-12v-98M26-12v-80M54-18l24-6" color={palette.brown} />
        <Path
          d="M-27-106Q-38-56-60-24h33ZM-21-106Q8-70 18-24h-39ZM29-88Q58-60 70-26l-41 2Z"
          fill={palette.white}
        />
        <Path d="M-24-111l-14 4 14 4Z" fill={palette.terracotta} />
        <Path d="M-62-20q60 10 122 0L42 6h-90Z" fill={palette.wood} />
        <Stroke d="M-58-14q58 9 114 0" color={palette.cream} />
      </Layer>
      <Waves y={154} color={palette.turquoise} />
      <Stroke d="M150 132h24M340 134h34M228 166h50m10 0h14M340 178h30" color={palette.sky} />
      <Path d="M0 146c110 0 160 6 170 20s60 14 90 34H0Z" fill={palette.aqua} />
      <Path d="M0 148c90-2 140 4 146 20s50 16 70 32H0Z" fill={palette.cream} />
      <Layer x={84} y={194} rotation={-10} scale={0.85}>
        <Stroke d="M0 0v-30" color={palette.brown} />
        <Path d="M-26-26q26-32 52 0Z" fill={palette.terracotta} />
        <Path d="M-9-26Q-7-38 0-42q7 4 9 16Z" fill={palette.white} />
      </Layer>
      <Birds x={112} y={46} color={palette.cobalt} />
    </>
  );
}
