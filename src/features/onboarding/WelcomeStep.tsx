import type { ReactElement } from 'react';
import { Avatar } from '../../ui/illustrations/avatar/Avatar';
import { ListGroup } from '../../ui/primitives/ListGroup';
import { ListRow } from '../../ui/primitives/ListRow';
import { RestoreFromExportButton } from '../backup';
import { OnboardingPage } from './OnboardingPage';

export function WelcomeStep({ onContinue }: { onContinue: () => void }): ReactElement {
  return (
    <OnboardingPage
      stepIndex={0}
      title="Welcome to Inktrail"
      message="The planner that reads your paper lists."
      renderIllustration={(size) => <Avatar cosmetics={{}} expression="happy" size={size} />}
      primaryAction={{ label: 'Get started', onPress: onContinue }}
      secondaryButton={<RestoreFromExportButton />}
    >
      <ListGroup>
        <ListRow icon="camera" label="Turn a photo into tasks" />
        <ListRow icon="map" label="Walk a trail as you finish them" />
        <ListRow icon="lock" label="No account, works offline" />
      </ListGroup>
    </OnboardingPage>
  );
}
