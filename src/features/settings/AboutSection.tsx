import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { RootNavigation } from '../../navigation/routes';
import { ListGroup } from '../../ui/primitives/ListGroup';
import { ListRow } from '../../ui/primitives/ListRow';
import { SectionLabel } from '../../ui/primitives/SectionLabel';
import { useServiceContext } from '../session';

export function AboutSection(): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const { device } = useServiceContext();
  return (
    <>
      <SectionLabel label="About" />
      <ListGroup>
        <ListRow icon="shield" label="Privacy" onPress={() => navigation.navigate('Privacy')} />
        <ListRow icon="file-text" label="Terms" onPress={() => navigation.navigate('Terms')} />
        <ListRow icon="info" label="Version" value={device.getAppVersion()} />
      </ListGroup>
    </>
  );
}
