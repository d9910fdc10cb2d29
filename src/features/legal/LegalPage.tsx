import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../ui/primitives/Icon';
import { IconTile } from '../../ui/primitives/IconTile';
import { Screen } from '../../ui/primitives/Screen';
import { ScreenHeader } from '../../ui/primitives/ScreenHeader';
import { ScreenScrollView } from '../../ui/primitives/ScreenScrollView';
import { Typography } from '../../ui/primitives/Typography';
import { spacing } from '../../ui/theme/spacing';

export interface LegalSection {
  icon: IconName;
  heading: string;
  text: string;
}

interface LegalPageProps {
  title: string;
  summary: string;
  sections: readonly LegalSection[];
}

export function LegalPage({ title, summary, sections }: LegalPageProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader title={title} onBack={() => navigation.goBack()} />
      {/* The page has no control, so a hardware keyboard needs to focus the scroll view itself. */}
      <ScreenScrollView tabIndex={0}>
        <Typography variant="title" style={styles.summary}>
          {summary}
        </Typography>
        {sections.map(({ icon, heading, text }) => (
          <View key={heading} style={styles.section}>
            <View style={styles.headingRow}>
              <IconTile icon={icon} />
              <Typography role="heading" variant="subheading" style={styles.heading}>
                {heading}
              </Typography>
            </View>
            <Typography tone="secondary">{text}</Typography>
          </View>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { paddingTop: spacing.lg, paddingHorizontal: spacing.xs },
  section: { gap: spacing.sm, paddingTop: spacing.xxl, paddingHorizontal: spacing.xs },
  headingRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  heading: { flex: 1 },
});
