import { type ReactElement, useEffect } from 'react';
import type { Lifecycle } from '../../platform/Lifecycle';
import type { LaunchFailure } from '../../services/launch/launchApp';
import { Avatar } from '../../ui/illustrations/avatar/Avatar';
import { Button } from '../../ui/primitives/Button';
import { EmptyState } from '../../ui/primitives/EmptyState';
import { Screen } from '../../ui/primitives/Screen';
import { ScreenScrollView } from '../../ui/primitives/ScreenScrollView';

const AVATAR_SIZE = 140;

type Failure = LaunchFailure | 'renderError';

const FAILURE_TEXTS: Record<Failure, { title: string; message: string }> = {
  newerSchema: {
    title: 'Update Inktrail to open your planner',
    message: 'It was saved by a newer version of the app. Nothing has been changed or deleted.',
  },
  unreadableDatabase: {
    title: 'Your planner would not open',
    message:
      'Nothing has been changed or deleted. Free up some storage or restart your phone, then try again. Keep the app installed, as removing it would erase your tasks.',
  },
  renderError: {
    title: 'Something went wrong',
    message: 'Everything you saved is safe on this phone.',
  },
};

interface RecoveryScreenProps {
  failure: Failure;
  lifecycle: Lifecycle;
  onRetry: () => void;
}

export function RecoveryScreen({ failure, lifecycle, onRetry }: RecoveryScreenProps): ReactElement {
  useEffect(() => lifecycle.hideSplashScreen(), [lifecycle]);
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          {...FAILURE_TEXTS[failure]}
          illustration={<Avatar cosmetics={{}} expression="puzzled" size={AVATAR_SIZE} />}
          actions={<Button label="Try again" icon="refresh-cw" onPress={onRetry} />}
        />
      </ScreenScrollView>
    </Screen>
  );
}
