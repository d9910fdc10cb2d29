import { isHiddenFromAccessibility, render, screen } from '@testing-library/react-native';
import { Avatar } from './avatar/Avatar';
import { CoinIcon } from './CoinIcon';
import { Landscape } from './landscape/Landscape';
import { BellIllustration } from './spot/BellIllustration';
import { BlankPageIllustration } from './spot/BlankPageIllustration';
import { CameraIllustration } from './spot/CameraIllustration';
import { ChecklistIllustration } from './spot/ChecklistIllustration';

const ILLUSTRATIONS = {
  Avatar: <Avatar cosmetics={{}} size={120} />,
  CoinIcon: <CoinIcon />,
  Landscape: <Landscape timeOfDay="morning" width={390} height={230} backgroundColour="#FAFAFA" />,
  BellIllustration: <BellIllustration size={160} />,
  BlankPageIllustration: <BlankPageIllustration size={160} />,
  CameraIllustration: <CameraIllustration size={160} />,
  ChecklistIllustration: <ChecklistIllustration size={160} />,
};

describe('DecorativeSvg', () => {
  it.each(Object.entries(ILLUSTRATIONS))('hides %s from screen readers', async (_name, illustration) => {
    await render(illustration);

    expect(screen.container.queryAll((node) => !isHiddenFromAccessibility(node))).toEqual([]);
  });
});
