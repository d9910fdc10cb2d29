import type { ComponentType, ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';
import { PALETTE } from '../../illustrationPalette';
import { Sparkle } from '../../Sparkle';
import { Stroke } from '../../Stroke';

function Beanie(): ReactElement {
  return (
    <>
      <Path d="M39 30c0-13 9-20 21-20s21 7 21 20z" fill={PALETTE.blue} />
      <Stroke d="M53 14q-5 5-5.5 12M60 14v11M67 14q5 5 5.5 12" colour={PALETTE.shadow} width={1.3} />
      <Stroke d="M40.5 31.5q19.5-5 39 0" colour={PALETTE.blueLight} width={9} />
      <Circle cx={60} cy={8.5} r={5.2} fill={PALETTE.cream} stroke={PALETTE.creamDark} />
    </>
  );
}

function RangerHat(): ReactElement {
  return (
    <>
      <Ellipse cx={60} cy={29} rx={29} ry={6} fill={PALETTE.brownDark} />
      <Path d="M44 28c0-10 4-18 10-18q6 3 12 0c6 0 10 8 10 18q-16 5-32 0z" fill={PALETTE.brown} />
      <Path d="M70 25c-1-8 3-13 9-15 1 7-2 13-9 15z" fill={PALETTE.gold} />
      <Path d="M44.4 22.5q15.6 5 31.2 0L76 28q-16 5-32 0z" fill={PALETTE.greenDark} />
    </>
  );
}

function PaperBoatHat(): ReactElement {
  return (
    <>
      <Stroke d="M42 26L60 5l18 21z" colour={PALETTE.creamDark} fill={PALETTE.cream} width={1.4} />
      <Stroke d="M55.5 13h9M52 17h16M48.5 21h23" colour={PALETTE.blueLight} width={0.9} />
      <Stroke d="M32 20l28 5 28-5-10 13H42z" colour={PALETTE.creamDark} fill={PALETTE.white} width={1.4} />
      <Stroke d="M42 26.5l18 2.8 18-2.8" colour={PALETTE.red} width={0.9} />
    </>
  );
}

function Beret(): ReactElement {
  return (
    <G transform="rotate(-7 60 28)">
      <Stroke d="M60 14l1.5-5" colour={PALETTE.redDark} width={3} />
      <Stroke d="M44 29q16-3 33 2" colour={PALETTE.ink} width={5} />
      <Path
        d="M34 24c0-7 13-11.5 27-11.5S85 18 85 25c0 5-7 4-24 2.5C44 26 34 31 34 24z"
        fill={PALETTE.redDark}
      />
      <Stroke d="M41 21q5-4 13-4.5" colour={PALETTE.red} width={2} />
    </G>
  );
}

function PartyHat(): ReactElement {
  return (
    <G transform="rotate(8 60 29)">
      <Path d="M46 29L60 5l14 24q-14 5-28 0z" fill={PALETTE.teal} />
      <Path
        d="M54.2 15l9.3-4 2 3.5-14.5 6zM48 25.5l19.6-7.5 2 3.5-20.1 8.6-3.5-1.1z"
        fill={PALETTE.goldLight}
      />
      <Stroke d="M46 29q14 5 28 0" colour={PALETTE.magenta} width={4} />
      <Circle cx={60} cy={5} r={3.8} fill={PALETTE.magenta} />
    </G>
  );
}

function ToadstoolHat(): ReactElement {
  return (
    <>
      <Ellipse cx={60} cy={30.5} rx={26} ry={5} fill={PALETTE.creamDark} />
      <Path d="M31 27C33 14 45 6 60 6s27 8 29 21c.5 5-9 4.5-29 4.5S30.5 32 31 27z" fill={PALETTE.red} />
      <Stroke d="M49 17h.1M74 21h.1" colour={PALETTE.cream} width={8.5} />
      <Stroke d="M39.5 25h.1M60 25h.1M63 12.5h.1M83 26.5h.1" colour={PALETTE.cream} width={4.6} />
    </>
  );
}

function Daisy({ transform }: { transform: string }): ReactElement {
  return (
    <G transform={transform}>
      <Stroke
        d="M-2-3.5a2.7 2.7 0 1 1 4 0A2.7 2.7 0 1 1 4 0a2.7 2.7 0 1 1-2 3.5 2.7 2.7 0 1 1-4 0A2.7 2.7 0 1 1-4 0a2.7 2.7 0 1 1 2-3.5z"
        colour={PALETTE.creamDark}
        fill={PALETTE.white}
        width={0.7}
      />
      <Circle r={2.9} fill={PALETTE.gold} />
    </G>
  );
}

function DaisyChain(): ReactElement {
  return (
    <>
      <Stroke d="M33 36q27-17 54 0" colour={PALETTE.green} width={2.6} />
      <Path
        d="M50 29q-6-6-2-11 6 4 2 11zM70 29q6-6 2-11-6 4-2 11zM36 34q-7-1-9 6 7 1 9-6zM84 34q7-1 9 6-7 1-9-6z"
        fill={PALETTE.greenLight}
      />
      <Daisy transform="translate(41.5 31) scale(.8) rotate(20)" />
      <Daisy transform="translate(78.5 31) scale(.8) rotate(-20)" />
      <Daisy transform="translate(60 26.5)" />
    </>
  );
}

function WizardHat(): ReactElement {
  return (
    <>
      <Ellipse cx={60} cy={30} rx={28} ry={5.5} fill={PALETTE.purpleDark} />
      <Path d="M44 29C49 16 54 2 65 1q8 0 12 7-6-2-8 1 2 10 7 20-16 5-32 0z" fill={PALETTE.purple} />
      <Path d="M45.4 25.5q14.5 4.5 29 0L76 29q-16 5-32 0z" fill={PALETTE.gold} />
      <Sparkle x={58.5} y={18} radius={5.5} colour={PALETTE.goldLight} />
      <Stroke d="M63.5 9h.1M67 21h.1" colour={PALETTE.goldLight} width={2} />
    </>
  );
}

function Crown(): ReactElement {
  return (
    <>
      <Stroke
        d="M45 29l-3-15 10 7 8-12 8 12 10-7-3 15q-15 4-30 0z"
        colour={PALETTE.gold}
        fill={PALETTE.gold}
        width={2}
      />
      <Stroke d="M42 13h.1M60 7.5h.1M78 13h.1" colour={PALETTE.gold} width={5} />
      <Stroke d="M45 29.5q15 4 30 0" colour={PALETTE.goldDark} width={3.4} />
      <Circle cx={60} cy={23} r={3} fill={PALETTE.red} />
      <Stroke d="M49.5 25h.1M70.5 25h.1" colour={PALETTE.teal} width={3.2} />
    </>
  );
}

export const HATS: Record<string, ComponentType> = {
  'hat-beanie': Beanie,
  'hat-ranger': RangerHat,
  'hat-paper-boat': PaperBoatHat,
  'hat-beret': Beret,
  'hat-party': PartyHat,
  'hat-toadstool': ToadstoolHat,
  'hat-flowers': DaisyChain,
  'hat-wizard': WizardHat,
  'hat-crown': Crown,
};
