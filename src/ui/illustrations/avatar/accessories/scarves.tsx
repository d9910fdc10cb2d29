import type { ComponentType, ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { PALETTE } from '../../illustrationPalette';
import { Stroke } from '../../Stroke';

function KnittedScarf({ colour }: { colour: string }): ReactElement {
  return (
    <>
      <Stroke
        d="M41.500 72q18.500 8 37 0l1 7.500q-19.500 10-39 0zM68 81l8-2 4 16-8.500 2z"
        colour={colour}
        fill={colour}
        width={1.5}
      />
      <Path d="M67.900 84.600q5-.8 9.400-3.100l.7 2.800q-4.500 2.200-9.500 3z" fill={PALETTE.shadow} />
    </>
  );
}

function Fringe({ colour }: { colour: string }): ReactElement {
  return (
    <Stroke
      d="M72 98l.7 3M74.700 97.400l.7 3M77.400 96.800l.7 3M80 96.100l.7 3"
      colour={colour}
      width={1.6}
    />
  );
}

export function GreenScarf(): ReactElement {
  return <KnittedScarf colour={PALETTE.green} />;
}

function BerryScarf(): ReactElement {
  return (
    <>
      <Fringe colour={PALETTE.redDark} />
      <KnittedScarf colour={PALETTE.redDark} />
      <Stroke d="M70.700 93.500l8.400-2" colour={PALETTE.pink} width={1.6} />
    </>
  );
}

function SunflowerScarf(): ReactElement {
  return (
    <>
      <Fringe colour={PALETTE.gold} />
      <KnittedScarf colour={PALETTE.gold} />
      <Stroke
        d="M42.500 77l2 3.200 3.500-1.700 2.500 3.700 3.500-2.200 3 3 3-2.600 3 2.600 3-3 3.500 2.200 2.500-3.700 3.500 1.700 2-3.200M71.500 92l2.300 1.600 1.200-2.500 2.300 1.600 .9-2.300"
        colour={PALETTE.brown}
        width={1.1}
      />
    </>
  );
}

function StripedScarf(): ReactElement {
  return (
    <>
      <Fringe colour={PALETTE.navy} />
      <KnittedScarf colour={PALETTE.navy} />
      <Path
        d="M46 74l-1.500 8M53 76l-.8 8.400M60 76v9.200M67 76l.8 8.400M74 74l1.500 8M69.200 90l9.400-2.300M70.200 94.600l9.500-2.300"
        stroke={PALETTE.white}
        strokeWidth={2.2}
      />
    </>
  );
}

function RainbowScarf(): ReactElement {
  return (
    <>
      <Fringe colour={PALETTE.red} />
      <KnittedScarf colour={PALETTE.purple} />
      <Path
        d="M40.700 71H48l-1 12.200q-4-1.200-7.400-3.200zM70 94.400l9.900-2.400 1 3.700-10 2.300z"
        fill={PALETTE.red}
      />
      <Path d="M48 73h6l-.5 11.800q-3.500-.5-6.500-1.600z" fill={PALETTE.orange} />
      <Path
        d="M54 74h6v11.300q-3.500 0-6.500-.5zM69.200 90.900l9.900-2.400.8 3.500-9.900 2.400z"
        fill={PALETTE.gold}
      />
      <Path
        d="M60 74h6l.5 10.800q-3 .5-6.500.5zM68.400 87.400l9.800-2.500.9 3.600-9.900 2.400z"
        fill={PALETTE.greenLight}
      />
      <Path d="M66 73h6l1 10.200q-3 1.100-6.500 1.600z" fill={PALETTE.blue} />
    </>
  );
}

function Bandana(): ReactElement {
  return (
    <>
      <Path d="M78 77q6-5 12-2-4 6-12 3 8 1 9 9-8-1-9-10z" fill={PALETTE.tealDark} />
      <Stroke d="M42 72h36l1 6q-7 11-19 18-12-7-19-18z" colour={PALETTE.teal} fill={PALETTE.teal} width={2} />
      <Stroke d="M41.500 76q18.500 9 37 0" colour={PALETTE.tealDark} width={2.4} />
      <Stroke
        d="M50 83.500h.1M56.500 85.500h.1M63.500 85.500h.1M70 83.500h.1M60 91h.1"
        colour={PALETTE.white}
        width={2.2}
      />
    </>
  );
}

function BowTie(): ReactElement {
  return (
    <>
      <Stroke d="M43.500 75.500q16.500 11 33 0" colour={PALETTE.navy} width={3} />
      <Stroke
        d="M60 83l-12-5.500v12zM60 83l12-5.500v12z"
        colour={PALETTE.blue}
        fill={PALETTE.blue}
        width={3}
      />
      <Stroke
        d="M49.500 80.500h.1M49.500 86.500h.1M53.500 83.300h.1M70.500 80.500h.1M70.500 86.500h.1M66.500 83.300h.1"
        colour={PALETTE.white}
        width={1.6}
      />
      <Rect x={56.5} y={79} width={7} height={8} rx={2.6} fill={PALETTE.navy} />
    </>
  );
}

function Medal(): ReactElement {
  return (
    <>
      <Stroke d="M46 73l14 16 14-16" colour={PALETTE.blue} width={6} />
      <Stroke d="M46 73l14 16 14-16" colour={PALETTE.white} width={1.5} />
      <Circle cx={60} cy={94} r={7.5} fill={PALETTE.gold} stroke={PALETTE.goldDark} strokeWidth={1.6} />
      <Path
        d="M60 89.200l1.400 3 3.300.4-2.400 2.300.6 3.200-2.900-1.600-2.900 1.600.6-3.200-2.400-2.300 3.300-.4z"
        fill={PALETTE.white}
      />
    </>
  );
}

export const SCARVES: Record<string, ComponentType> = {
  'scarf-berry': BerryScarf,
  'scarf-sunflower': SunflowerScarf,
  'scarf-bandana': Bandana,
  'scarf-striped': StripedScarf,
  'scarf-bow-tie': BowTie,
  'scarf-rainbow': RainbowScarf,
  'scarf-medal': Medal,
};
