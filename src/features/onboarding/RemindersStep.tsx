import type { ReactElement } from 'react';
import type { AreaFields } from '../../domain/areas/Area';
import { completeOnboarding } from '../../services/areas/completeOnboarding';
import { requestNotificationPermission } from '../../services/reminders/reminderPermissions';
import type { ServiceContext } from '../../services/ServiceContext';
import { BellIllustration } from '../../ui/illustrations/spot/BellIllustration';
import { Button } from '../../ui/primitives/Button';
import { ListGroup } from '../../ui/primitives/ListGroup';
import { ListRow } from '../../ui/primitives/ListRow';
import { useServiceAction } from '../session';
import { OnboardingPage } from './OnboardingPage';

interface RemindersStepProps {
  areas: readonly AreaFields[];
  onBack: () => void;
}

export function RemindersStep({ areas, onBack }: RemindersStepProps): ReactElement {
  const { runAction } = useServiceAction();

  async function finishWithReminders(context: ServiceContext): Promise<void> {
    await requestNotificationPermission(context).catch(context.logError);
    await completeOnboarding(context, areas);
  }

  return (
    <OnboardingPage
      stepIndex={2}
      title="A nudge at the right time"
      message="Allow notifications and Inktrail will remind you when a task is due."
      renderIllustration={(size) => <BellIllustration size={size} />}
      primaryAction={{ label: 'Turn on reminders', onPress: () => runAction(finishWithReminders) }}
      secondaryButton={
        <Button
          label="Not now"
          variant="text"
          onPress={() => runAction((context) => completeOnboarding(context, areas))}
        />
      }
      onBack={onBack}
    >
      <ListGroup>
        <ListRow icon="bell" label="Only for the tasks you choose" />
        <ListRow icon="check-circle" label="Mark done from the reminder" />
      </ListGroup>
    </OnboardingPage>
  );
}
