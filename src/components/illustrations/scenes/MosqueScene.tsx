import { Circle, Path, Rect } from 'react-native-svg';

import { palette } from '../palette';
import { Arch, Dome, Minaret, Mosque } from '../shapes/architecture';
import { Backdrop, Crescent, Cypress, NightSky } from '../shapes/landscape';
import { Repeat, Symmetry } from '../shapes/Layer';

export function MosqueScene() {
  return (
    <>
      <NightSky />
      <Crescent x={54} y={44} />
      <Circle cx={200} cy={150} r={116} fill={palette.cobalt} opacity={0.55} />
      <Symmetry x={200} y={176}>
        <Minaret x={82} scale={1.05} color={palette.ochre} roofColor={palette.turquoise} />
        <Minaret x={116} scale={1.22} color={palette.cream} roofColor={palette.turquoise} />
      </Symmetry>
      <Mosque
        x={200}
        y={160}
        scale={1.36}
        color={palette.cream}
        roofColor={palette.turquoise}
        windowColor={palette.amber}
      />
      <Rect x={92} y={148} width={216} height={30} fill={palette.sand} />
      <Repeat x={104} count={9} stepX={24}>
        <Dome y={148} scale={0.27} color={palette.blue} />
        <Arch y={178} width={15} height={24} color={palette.brick} />
      </Repeat>
      <Rect x={181} y={132} width={38} height={46} fill={palette.white} />
      <Arch x={200} y={178} width={24} height={39} color={palette.amber} />
      <Backdrop y={176} color={palette.pine} />
      <Path d="M188 176h24l18 24h-60Z" fill={palette.sand} />
      <Symmetry x={200} y={184}>
        <Cypress x={146} scale={1.15} color={palette.jade} />
        <Cypress x={174} scale={1.6} color={palette.emerald} />
      </Symmetry>
    </>
  );
}
