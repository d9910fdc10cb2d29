import { type ReactElement, useState } from 'react';
import type { AreaFields } from '../../domain/areas/Area';
import { getAreaNameError } from '../../domain/areas/getAreaNameError';
import { Avatar } from '../../ui/illustrations/avatar/Avatar';
import { ListGroup } from '../../ui/primitives/ListGroup';
import { AreaNameRow } from './AreaNameRow';
import { OnboardingPage } from './OnboardingPage';

interface AreasStepProps {
  areas: readonly AreaFields[];
  onChange: (areas: readonly AreaFields[]) => void;
  onBack: () => void;
  onContinue: () => void;
}

export function AreasStep({ areas, onChange, onBack, onContinue }: AreasStepProps): ReactElement {
  const [showsErrors, setShowsErrors] = useState(false);
  const names = areas.map((area) => area.name);
  const errors = names.map((name, index) => getAreaNameError(name, names.slice(0, index)));

  function submitAreas(): void {
    if (errors.every((error) => error === null)) onContinue();
    else setShowsErrors(true);
  }

  return (
    <OnboardingPage
      stepIndex={1}
      title="Start with three areas"
      message="Every task lives in one. Keep these or rename them. You can add more later."
      renderIllustration={(size) => <Avatar cosmetics={{ hat: 'hat-ranger' }} size={size} />}
      primaryAction={{ label: 'Continue', onPress: submitAreas }}
      onBack={onBack}
    >
      <ListGroup>
        {areas.map((area, index) => (
          <AreaNameRow
            key={area.icon}
            area={area}
            label={`Area ${index + 1} name`}
            error={showsErrors ? errors[index] : null}
            onRename={(name) => onChange(areas.map((other) => (other === area ? { ...area, name } : other)))}
          />
        ))}
      </ListGroup>
    </OnboardingPage>
  );
}
