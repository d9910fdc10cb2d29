import type { ComponentType, ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { PALETTE } from '../../illustrationPalette';
import { Stroke } from '../../Stroke';

function KnittedScarf({ colour }: { colour: string }): ReactElement {
  return (
    <>
      <Stroke
        d="M41.5 72q18.5 8 37 0l1 7.5q-19.5 10-39 0zM68 81l8-2 4 16-8.5 2z"
        colour={colour}
        fill={colour}
        width={1.5}
      />
      <Path d="M67.9 84.6q5-.8 9.4-3.1l.7 2.8q-4.5 2.2-9.5 3z" fill={PALETTE.shadow} />
    </>
  );
}

function Fringe({ colour }: { colour: string }): ReactElement {
  return <Stroke d="M72 98l.7 3M74.7 97.4l.7 3M77.4 96.8l.7 3M80 96.1l.7 3" colour={colour} width={1.6} />;
}

export function GreenScarf(): ReactElement {
  return <KnittedScarf colour={PALETTE.green} />;
}

function BerryScarf(): ReactElement {
  return (
    <>
      <Fringe colour={PALETTE.redDark} />
      <KnittedScarf colour={PALETTE.redDark} />
      <Stroke d="M70.7 93.5l8.4-2" colour={PALETTE.pink} width={1.6} />
    </>
  );
}

function SunflowerScarf(): ReactElement {
  return (
    <>
      <Fringe colour={PALETTE.gold} />
      <KnittedScarf colour={PALETTE.gold} />
      <Stroke
        d="M42.5 77l2 3.2 3.5-1.7 2.5 3.7 3.5-2.2 3 3 3-2.6 3 2.6 3-3 3.5 2.2 2.5-3.7 3.5 1.7 2-3.2M71.5 92l2.3 1.6 1.2-2.5 2.3 1.6 .9-2.3"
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
        d="M46 74l-1.5 8M53 76l-.8 8.4M60 76v9.2M67 76l.8 8.4M74 74l1.5 8M69.2 90l9.4-2.3M70.2 94.6l9.5-2.3"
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
      <Path d="M40.7 71H48l-1 12.2q-4-1.2-7.4-3.2zM70 94.4l9.9-2.4 1 3.7-10 2.3z" fill={PALETTE.red} />
      <Path d="M48 73h6l-.5 11.8q-3.5-.5-6.5-1.6z" fill={PALETTE.orange} />
      <Path d="M54 74h6v11.3q-3.5 0-6.5-.5zM69.2 90.9l9.9-2.4.8 3.5-9.9 2.4z" fill={PALETTE.gold} />
      <Path d="M60 74h6l.5 10.8q-3 .5-6.5.5zM68.4 87.4l9.8-2.5.9 3.6-9.9 2.4z" fill={PALETTE.greenLight} />
      <Path d="M66 73h6l1 10.2q-3 1.1-6.5 1.6z" fill={PALETTE.blue} />
    </>
  );
}

function Bandana(): ReactElement {
  return (
    <>
      <Path d="M78 77q6-5 12-2-4 6-12 3 8 1 9 9-8-1-9-10z" fill={PALETTE.tealDark} />
      <Stroke d="M42 72h36l1 6q-7 11-19 18-12-7-19-18z" colour={PALETTE.teal} fill={PALETTE.teal} width={2} />
      <Stroke d="M41.5 76q18.5 9 37 0" colour={PALETTE.tealDark} width={2.4} />
      <Stroke
        d="M50 83.5h.1M56.5 85.5h.1M63.5 85.5h.1M70 83.5h.1M60 91h.1"
        colour={PALETTE.white}
        width={2.2}
      />
    </>
  );
}

function BowTie(): ReactElement {
  return (
    <>
      <Stroke d="M43.5 75.5q16.5 11 33 0" colour={PALETTE.navy} width={3} />
      <Stroke d="M60 83l-12-5.5v12zM60 83l12-5.5v12z" colour={PALETTE.blue} fill={PALETTE.blue} width={3} />
      <Stroke
        d="M49.5 80.5h.1M49.5 86.5h.1M53.5 83.3h.1M70.5 80.5h.1M70.5 86.5h.1M66.5 83.3h.1"
        colour={PALETTE.white}
        width={1.6}
      />
      <Rect transform="translate(56.5 79)" width={7} height={8} rx={2.6} fill={PALETTE.navy} />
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
        d="M60 89.2l1.4 3 3.3.4-2.4 2.3.6 3.2-2.9-1.6-2.9 1.6.6-3.2-2.4-2.3 3.3-.4z"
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
