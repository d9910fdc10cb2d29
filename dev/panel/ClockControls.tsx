import { lightFormat } from 'date-fns/lightFormat';
import { type ReactElement, useSyncExternalStore } from 'react';
import { advanceClock, devClock, resetClock, subscribeToClock } from '../devClock';
import { ControlGroup } from './ControlGroup';
import { DevButton } from './DevButton';

function formatCurrentTime(): string {
  return lightFormat(devClock.getNow(), 'yyyy-MM-dd HH:mm');
}

export function ClockControls(): ReactElement {
  const currentTime = useSyncExternalStore(subscribeToClock, formatCurrentTime);

  return (
    <ControlGroup label={`Clock: ${currentTime}`}>
      <DevButton label="+1 hour" onPress={() => advanceClock({ hours: 1 })} />
      <DevButton label="+1 day" onPress={() => advanceClock({ days: 1 })} />
      <DevButton label="+1 month" onPress={() => advanceClock({ months: 1 })} />
      <DevButton label="Reset" onPress={resetClock} />
    </ControlGroup>
  );
}
