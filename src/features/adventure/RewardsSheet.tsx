import type { ReactElement } from 'react';
import {
  COINS_PER_CHECKPOINT,
  COINS_PER_COMPLETION,
  STEPS_PER_NODE,
  XP_PER_LEVEL,
  XP_PER_WEIGHT,
} from '../../domain/rewards/Progress';
import { formatCount } from '../../domain/text/formatCount';
import { Sheet } from '../../ui/overlays/Sheet';
import { ListGroup } from '../../ui/primitives/ListGroup';
import { ListRow } from '../../ui/primitives/ListRow';

interface RewardsSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function RewardsSheet({ isOpen, onClose }: RewardsSheetProps): ReactElement {
  return (
    <Sheet title="How rewards work" isOpen={isOpen} onClose={onClose}>
      <ListGroup tabIndex={0}>
        <ListRow
          icon="star"
          label="XP and levels"
          subtitle={`A task earns ${XP_PER_WEIGHT} XP for each point of its weight. Every ${XP_PER_LEVEL} XP is a new level.`}
        />
        <ListRow
          icon="flag"
          label="Steps and checkpoints"
          subtitle={`Every ${STEPS_PER_NODE} tasks move you one step. Each flag you reach gives ${COINS_PER_CHECKPOINT} coins.`}
        />
        <ListRow
          icon="shopping-bag"
          label="Coins"
          subtitle={`A task earns ${formatCount(COINS_PER_COMPLETION, 'coin')} to spend in the Wardrobe. Coins are never for sale.`}
        />
        <ListRow
          icon="map"
          label="Boards and laps"
          subtitle="Finish a board to move on to the next. After the last one, a new lap begins."
        />
        <ListRow
          icon="rotate-ccw"
          label="Unticking"
          subtitle="Unticking a task takes back what it earned. Checkpoint coins stay yours."
        />
      </ListGroup>
    </Sheet>
  );
}
