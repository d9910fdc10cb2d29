import type { ComponentType, ReactElement } from 'react';
import { Circle, G } from 'react-native-svg';
import { PALETTE } from '../../illustrationPalette';
import { Stroke } from '../../Stroke';

interface SymmetricGlassesProps {
  leftLensPath: string;
  /** The bridge and both arms. */
  framePath: string;
  frameColour: string;
  lensColour: string;
}

function SymmetricGlasses({
  leftLensPath,
  framePath,
  frameColour,
  lensColour,
}: SymmetricGlassesProps): ReactElement {
  const lens = <Stroke d={leftLensPath} colour={frameColour} fill={lensColour} width={2} />;
  return (
    <>
      <Stroke d={framePath} colour={frameColour} width={2} />
      {lens}
      <G transform="translate(120 0) scale(-1 1)">{lens}</G>
    </>
  );
}

function RoundGlasses(): ReactElement {
  return (
    <SymmetricGlasses
      leftLensPath="M37 52a9 9 0 1 0 18 0 9 9 0 1 0-18 0z"
      framePath="M55 51q5-3 10 0M37 50.5l-8-2M83 50.5l8-2"
      frameColour={PALETTE.ink}
      lensColour={PALETTE.clearLens}
    />
  );
}

function SquareGlasses(): ReactElement {
  return (
    <SymmetricGlasses
      leftLensPath="M38 45h15q3 0 3 3v7q0 4.5-4.5 4.5h-12Q35 59.5 35 55v-7q0-3 3-3z"
      framePath="M56 50q4-2 8 0M35 49l-6-1M85 49l6-1"
      frameColour={PALETTE.blue}
      lensColour={PALETTE.clearLens}
    />
  );
}

function Sunglasses(): ReactElement {
  return (
    <>
      <SymmetricGlasses
        leftLensPath="M35 45.5q11-1.5 21 .5c.5 9-3 14-11 14s-10.5-6-10-14.5z"
        framePath="M56 48.5q4-2 8 0M35 47.5h-6M85 47.5h6"
        frameColour={PALETTE.ink}
        lensColour={PALETTE.darkLens}
      />
      <Stroke d="M39 52l4-4M41 55l7-7M68 52l4-4M70 55l7-7" colour={PALETTE.highlight} width={1.3} />
    </>
  );
}

function HeartGlasses(): ReactElement {
  return (
    <SymmetricGlasses
      leftLensPath="M46 45c-4-6-12-3-12 4 0 6 7 11 12 14 5-3 11.5-8 11.5-14 0-7-7.5-10-11.5-4z"
      framePath="M57.5 49q2.5-1.5 5 0M34 49l-5-1M86 49l5-1"
      frameColour={PALETTE.magenta}
      lensColour={PALETTE.pinkLens}
    />
  );
}

function StarGlasses(): ReactElement {
  return (
    <SymmetricGlasses
      leftLensPath="M45.5 39l4.7 6.8 7.8 2.4-5 6.5.3 8.3-7.8-2.7-7.8 2.7.3-8.3-5-6.5 7.8-2.4z"
      framePath="M58 48.2h4M33 48.2h-4M87 48.2h4"
      frameColour={PALETTE.gold}
      lensColour={PALETTE.purpleLens}
    />
  );
}

function Monocle(): ReactElement {
  return (
    <>
      <Stroke d="M82 57c7 8 8 24-4 21" colour={PALETTE.goldDark} width={1.3} />
      <Circle cx={74} cy={52} r={9.5} fill={PALETTE.clearLens} stroke={PALETTE.brownDark} strokeWidth={3.2} />
      <Circle cx={74} cy={52} r={9.5} fill="none" stroke={PALETTE.gold} strokeWidth={1.8} />
    </>
  );
}

export const GLASSES: Record<string, ComponentType> = {
  'glasses-round': RoundGlasses,
  'glasses-square': SquareGlasses,
  'glasses-sunglasses': Sunglasses,
  'glasses-heart': HeartGlasses,
  'glasses-monocle': Monocle,
  'glasses-star': StarGlasses,
};
