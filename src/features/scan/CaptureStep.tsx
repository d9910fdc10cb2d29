import type { ReactElement } from 'react';
import { Screen } from '../../ui/primitives/Screen';
import { useIsScreenFocused } from '../../ui/primitives/useIsScreenFocused';
import { useTheme } from '../../ui/theme/useTheme';
import { CameraDeniedState } from './CameraDeniedState';
import { useCameraPermission } from './useCameraPermission';
import { Viewfinder, type ViewfinderProps } from './Viewfinder';

export function CaptureStep(props: ViewfinderProps): ReactElement {
  const { colours } = useTheme();
  const { permission, requestPermission } = useCameraPermission(props.onError);
  // A tapped reminder can open a task over this screen, and the camera must stop meanwhile.
  const isFocused = useIsScreenFocused();

  if (permission !== null && permission !== 'granted') {
    return (
      <CameraDeniedState
        onRequestPermission={permission === 'blocked' ? undefined : requestPermission}
        onPickPhoto={props.onPickPhoto}
      />
    );
  }
  return (
    <Screen edges={[]} statusBarStyle="light" style={{ backgroundColor: colours.cameraBackground }}>
      {permission === 'granted' && isFocused && <Viewfinder {...props} />}
    </Screen>
  );
}
