import type { ReactElement } from 'react';
import { PALETTE } from '../illustrationPalette';
import { Stroke } from '../Stroke';
import { RuledPage } from './RuledPage';

const PATHS = {
  checkboxes: 'M10 35l9.5-.5.5 9.5-9.5.5zM10.5 54.5l9.5.5-.5 9.5-9.5-.5zM10 75l10-.5v9.5l-9.5.5z',
  checkmark: 'M12.5 38.5l3 3.5 7-10',
  handwriting:
    'M11 22q4-12 5-6t4 3 4 0 4 0 4 0 4 0 5-1M27 42q3-9 4-4t4 2 4 0 4 0M49 41q2-4 4-1t4 0 4 0 5 0M27 61q2-4 4-1t4 0 3-4 2 4 4 0 4 0 6 0M27 82q3-9 4-4t4 2 4 0M45 81q2-4 4-1t4 0 4 0 4 0',
};

/** A `RuledPage` with a heading and three checklist items. */
export function HandwrittenPage(): ReactElement {
  return (
    <>
      <RuledPage />
      <Stroke d={PATHS.checkboxes} colour={PALETTE.navy} width={1.6} />
      <Stroke d={PATHS.handwriting} colour={PALETTE.navy} width={1.6} />
      <Stroke d={PATHS.checkmark} colour={PALETTE.red} width={2} />
    </>
  );
}
