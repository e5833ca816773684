import { Path, Rect } from 'react-native-svg';

import { palette } from '../palette';
import { Arch } from '../shapes/architecture';
import { Backdrop } from '../shapes/landscape';
import { Layer, Repeat } from '../shapes/Layer';
import { Lantern, TileStar } from '../shapes/ornaments';
import { Stroke } from '../shapes/Stroke';

const SPICE_COLORS = [palette.terracotta, palette.gold, palette.jade, palette.brick, palette.amber];

export function BazaarScene() {
  return (
    <>
      <Backdrop color={palette.sand} />
      <Repeat x={40} y={200} count={2} stepX={320}>
        <Arch width={104} height={178} color={palette.terracotta} />
        <Arch width={90} height={168} color={palette.navy} />
      </Repeat>
      <Lantern x={24} y={92} color={palette.terracotta} />
      <Lantern x={56} y={126} scale={1.05} color={palette.turquoise} />
      <Lantern x={344} y={94} color={palette.jade} />
      <Lantern x={378} y={126} scale={1.05} color={palette.coral} />
      <Rect x={100} y={40} width={200} height={140} fill={palette.pine} />
      <Stroke d="M100 50v130M300 50v130" color={palette.wood} width={5} />
      <Repeat x={120} y={72} count={2} stepX={160}>
        <Repeat count={4} stepY={8}>
          <Path d="M0-4q-10 2-9 12Q-3 6 0 1q3 5 9 7Q10-2 0-4Z" fill={palette.coral} />
        </Repeat>
      </Repeat>
      <Lantern x={200} y={88} scale={0.7} color={palette.terracotta} />
      <Path d="M106 18h188l16 32H90Z" fill={palette.white} />
      {Array.from({ length: 9 }, (_, index) => (
        <Path
          key={index}
          d={`M${106 + index * 20.9} 18h20.900L${114.5 + index * 24.45} 50a12.2 12.2 0 0 1-24.5 0Z`}
          fill={index % 2 === 0 ? palette.terracotta : palette.white}
        />
      ))}
      {SPICE_COLORS.map((color, index) => (
        <Layer key={color} x={124 + index * 38} y={152}>
          <Path d="M-17-12-3-39q3-4 6 0l14 27Z" fill={color} />
          <Path d="M-18-13h36Q17 0 8 0H-8Q-17 0-18-13Z" fill={palette.cream} />
        </Layer>
      ))}
      <Backdrop y={180} color={palette.ochre} />
      <Rect x={96} y={152} width={208} height={36} fill={palette.blue} />
      <Stroke d="M94 153h212" color={palette.wood} width={5} />
      <Repeat x={116} y={171} count={7} stepX={28}>
        <TileStar radius={9} color={palette.cream} />
      </Repeat>
    </>
  );
}
