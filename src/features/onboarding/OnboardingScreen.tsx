import { type ReactElement, useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { DEFAULT_AREAS } from '../../domain/areas/Area';
import { AreasStep } from './AreasStep';
import { RemindersStep } from './RemindersStep';
import { WelcomeStep } from './WelcomeStep';

export function OnboardingScreen(): ReactElement {
  const [stepIndex, setStepIndex] = useState(0);
  const [areas, setAreas] = useState(DEFAULT_AREAS);
  const showNextStep = (): void => setStepIndex(stepIndex + 1);
  const showPreviousStep = (): void => setStepIndex(stepIndex - 1);

  useEffect(() => {
    if (Platform.OS !== 'android' || stepIndex === 0) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStepIndex(stepIndex - 1);
      return true;
    });
    return () => subscription.remove();
  }, [stepIndex]);

  switch (stepIndex) {
    case 0:
      return <WelcomeStep onContinue={showNextStep} />;
    case 1:
      return (
        <AreasStep areas={areas} onChange={setAreas} onBack={showPreviousStep} onContinue={showNextStep} />
      );
    default:
      return <RemindersStep areas={areas} onBack={showPreviousStep} />;
  }
}
