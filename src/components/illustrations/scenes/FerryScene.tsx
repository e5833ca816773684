import { Circle, Path, Rect } from 'react-native-svg';

import { palette } from '../palette';
import { GalataTower, Minaret, Mosque, Rooftops } from '../shapes/architecture';
import { Backdrop, Birds, Cloud, Sun, Waves } from '../shapes/landscape';
import { Repeat } from '../shapes/Layer';
import { Stroke } from '../shapes/Stroke';

export function FerryScene() {
  return (
    <>
      <Backdrop color={palette.sky} />
      <Sun x={338} y={46} />
      <Cloud x={56} y={44} />
      <Rooftops y={152} color={palette.aqua} />
      <Mosque x={42} y={126} scale={0.5} color={palette.aqua} />
      <Minaret x={76} y={126} scale={0.5} color={palette.aqua} />
      <GalataTower x={372} y={138} scale={0.5} color={palette.aqua} />
      <Backdrop y={140} color={palette.turquoise} />
      <Cloud x={170} y={48} scale={0.7} />
      <Stroke d="M254 76l-4-34M92 126V96" color={palette.navy} />
      <Path d="M91 96H72v13h19Z" fill={palette.terracotta} />
      <Path d="M251 43l-14 5 15 3Z" fill={palette.terracotta} />
      <Path d="M184 92l-3-38h24l5 38Z" fill={palette.amber} />
      <Path d="M181 54h24l1 8h-24.400Z" fill={palette.navy} />
      <Path d="M228 92V76h34l6 16ZM116 90h164l10 22h12l12 24H100v-24h16Z" fill={palette.white} />
      <Path d="M236 80h8v7h-8Zm12 0h11l3 7h-14Z" fill={palette.cobalt} />
      <Stroke d="M224 75h42M110 90h174M96 112h210" color={palette.emerald} width={3.5} />
      <Repeat x={126} y={96} count={9} stepX={17}>
        <Rect width={11} height={10} rx={2} fill={palette.cobalt} />
      </Repeat>
      <Repeat x={109} y={118} count={11} stepX={17}>
        <Rect width={11} height={10} rx={2} fill={palette.cobalt} />
      </Repeat>
      <Path d="M78 130q150 8 262-6l-22 46H96Q80 154 78 130Z" fill={palette.white} />
      <Path d="M84 151h243l-9 19H96Z" fill={palette.navy} />
      <Stroke d="M80 134q150 4 256-5" color={palette.amber} width={2.5} />
      <Repeat x={128} y={143} count={4} stepX={50}>
        <Circle r={3.6} fill="none" stroke={palette.terracotta} strokeWidth={2.4} />
      </Repeat>
      <Waves y={163} color={palette.blue} />
      <Stroke d="M30 174h36m10 0h10M296 174h50" color={palette.aqua} />
      <Waves y={186} offset={40} color={palette.cobalt} />
      <Birds x={92} y={62} color={palette.cobalt} />
    </>
  );
}
