import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Landscape } from '../../ui/illustrations/landscape/Landscape';
import { ActionFooter } from '../../ui/primitives/ActionFooter';
import { Button } from '../../ui/primitives/Button';
import { Screen } from '../../ui/primitives/Screen';
import { ScreenHeader } from '../../ui/primitives/ScreenHeader';
import { ScreenScrollView } from '../../ui/primitives/ScreenScrollView';
import { Typography } from '../../ui/primitives/Typography';
import { spacing } from '../../ui/theme/spacing';
import { useTheme } from '../../ui/theme/useTheme';
import { StepIndicator } from './StepIndicator';

/** The landscape takes the height that the text, the rows and the buttons leave. */
const CONTENT_HEIGHT = 480;
const MIN_LANDSCAPE_HEIGHT = 148;
const ILLUSTRATION_HEIGHT_RATIO = 0.52;

interface OnboardingPageProps {
  stepIndex: number;
  title: string;
  message: string;
  renderIllustration: (size: number) => ReactNode;
  primaryAction: { label: string; onPress: () => void };
  /** Drawn above the primary action, which therefore has the same position on every step. */
  secondaryButton?: ReactNode;
  onBack?: () => void;
  children: ReactNode;
}

export function OnboardingPage(props: OnboardingPageProps): ReactElement {
  const { stepIndex, title, message, renderIllustration, primaryAction, secondaryButton, onBack, children } =
    props;
  const { scheme, colours } = useTheme();
  const frame = useSafeAreaFrame();
  const { top } = useSafeAreaInsets();
  const height = Math.max(MIN_LANDSCAPE_HEIGHT, frame.height - CONTENT_HEIGHT);
  return (
    <Screen edges={[]}>
      <ScreenScrollView bounces={false} contentContainerStyle={styles.content}>
        <Landscape
          timeOfDay={scheme === 'dark' ? 'night' : 'morning'}
          width={frame.width}
          height={height}
          backgroundColour={colours.background}
          style={styles.overlay}
        />
        <View style={[styles.illustration, { height }]}>
          {renderIllustration(height * ILLUSTRATION_HEIGHT_RATIO)}
        </View>
        <View style={[styles.overlay, { top }]}>
          <ScreenHeader onBack={onBack} />
        </View>
        <StepIndicator stepIndex={stepIndex} />
        <Typography role="heading" variant="title">
          {title}
        </Typography>
        <Typography tone="secondary" style={styles.message}>
          {message}
        </Typography>
        {children}
      </ScreenScrollView>
      <ActionFooter>
        {secondaryButton}
        <Button {...primaryAction} />
      </ActionFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.sm },
  overlay: { position: 'absolute', top: 0, left: 0 },
  illustration: { alignItems: 'center', justifyContent: 'flex-end', paddingBottom: spacing.xxxl },
  message: { marginTop: spacing.sm, marginBottom: spacing.lg },
});
