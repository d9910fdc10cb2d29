import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { ActionFooter } from '../../ui/primitives/ActionFooter';
import { EmptyState } from '../../ui/primitives/EmptyState';
import { Screen } from '../../ui/primitives/Screen';
import { ScreenHeader } from '../../ui/primitives/ScreenHeader';
import { ScreenScrollView } from '../../ui/primitives/ScreenScrollView';
import { useAnnouncement } from '../../ui/primitives/useAnnouncement';

interface ScanMessageProps {
  illustration: ReactNode;
  title: string;
  message: string;
  /** The buttons of the footer. */
  children: ReactNode;
}

/** The layout of each step that has neither the camera nor the lines. */
export function ScanMessage({ children, ...content }: ScanMessageProps): ReactElement {
  const navigation = useNavigation();
  useAnnouncement(content.title);
  return (
    <Screen>
      <ScreenHeader title="Scan" onClose={() => navigation.goBack()} />
      <ScreenScrollView contentContainerStyle={{ paddingBottom: 0 }}>
        <EmptyState {...content} />
      </ScreenScrollView>
      <ActionFooter>{children}</ActionFooter>
    </Screen>
  );
}
