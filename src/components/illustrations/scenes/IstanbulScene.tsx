import { Path } from 'react-native-svg';

import { palette } from '../palette';
import { Cottage, GalataTower, Minaret, Mosque, Rooftops } from '../shapes/architecture';
import { Backdrop, Birds, Cloud, Cypress, Sun, Waves } from '../shapes/landscape';
import { Layer } from '../shapes/Layer';
import { Stroke } from '../shapes/Stroke';

export function IstanbulScene() {
  return (
    <>
      <Backdrop color={palette.peach} />
      <Sun x={262} y={62} scale={1.25} />
      <Cloud x={114} y={40} scale={0.8} color={palette.cream} />
      <Cloud x={362} y={50} scale={0.7} color={palette.cream} />
      <Rooftops y={160} color={palette.coral} />
      <Stroke
        d="M290 139h110M338 156V96M286 138q34-8 52-40 22 34 62 38M314 139v-13m12 13v-23m26 23v-24m14 24v-14m14 14v-8"
        color={palette.brick}
        width={1.8}
      />
      <Minaret x={148} y={152} scale={0.9} color={palette.cream} roofColor={palette.cobalt} />
      <Minaret x={282} y={152} scale={0.9} color={palette.cream} roofColor={palette.cobalt} />
      <Mosque
        x={215}
        y={152}
        scale={0.92}
        color={palette.cream}
        roofColor={palette.cobalt}
        windowColor={palette.cobalt}
      />
      <GalataTower
        x={66}
        y={140}
        color={palette.cream}
        roofColor={palette.cobalt}
        windowColor={palette.brick}
      />
      <Path d="M0 126q70-14 140 26h150l16 10H0Z" fill={palette.emerald} />
      <Cypress x={14} y={132} scale={0.7} color={palette.pine} />
      <Cottage
        x={30}
        y={160}
        color={palette.gold}
        roofColor={palette.brick}
        windowColor={palette.brown}
      />
      <Cottage
        x={68}
        y={160}
        scale={0.85}
        color={palette.white}
        roofColor={palette.terracotta}
        windowColor={palette.cobalt}
      />
      <Cottage
        x={102}
        y={160}
        scale={0.9}
        color={palette.terracotta}
        roofColor={palette.brick}
        windowColor={palette.cream}
      />
      <Cypress x={132} y={158} scale={0.7} color={palette.pine} />
      <Backdrop y={156} color={palette.turquoise} />
      <Layer x={330} y={176}>
        <Path d="M0-36v26h-19ZM3-30l14 20H3Z" fill={palette.white} />
        <Path d="M-22-8h44l-7 10h-30Z" fill={palette.terracotta} />
      </Layer>
      <Stroke d="M196 164h44m14 0h14M60 165h30" color={palette.aqua} />
      <Waves y={177} color={palette.blue} />
      <Waves y={191} offset={40} color={palette.cobalt} />
      <Birds x={172} y={34} color={palette.brick} />
    </>
  );
}
