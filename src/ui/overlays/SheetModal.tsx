import {
  BottomSheetModal,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {
  useCallback,
  useEffect,
  useRef,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../primitives/useAnnouncement';
import { createThemedStyles } from '../theme/createThemedStyles';
import { motion } from '../theme/motion';
import { radii } from '../theme/radii';
import { spacing } from '../theme/spacing';
import { SheetBackdrop } from './SheetBackdrop';
import { SheetContainer } from './SheetContainer';
import { SheetSurface } from './SheetSurface';
import { useSheetRegistration } from './useSheetRegistration';

export interface SheetControlProps {
  isOpen: boolean;
  /** Called when the user closes the sheet. Must set `isOpen` to false. */
  onClose: () => void;
  title: string;
}

export interface SheetModalProps extends SheetControlProps {
  /**
   * Pass only while closing would lose input. Swiping down is then disabled, and every other way to close calls
   * `onClose` only after this resolves with true.
   */
  confirmClose?: () => Promise<boolean>;
  /** Omit to fit the height of the scrollable content. */
  snapPoints?: string[];
  children: ReactNode;
}

/** Opens once `isOpen` and closes on unmount. The library keeps the last content during the exit animation. */
export function SheetModal({
  isOpen,
  title,
  onClose,
  confirmClose,
  snapPoints,
  children,
}: SheetModalProps): ReactElement {
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);

  async function requestClose(): Promise<void> {
    if (!confirmClose || (await confirmClose())) {
      onClose();
    }
  }

  // onDismiss also follows an unmount, when onClose could close a sheet that was opened since.
  function reportSwipeDismissal(): void {
    if (modalRef.current !== null) {
      onClose();
    }
  }

  const sheetId = useSheetRegistration(isOpen, () => void requestClose());
  useAnnouncement(isOpen ? title : null);

  // Each opening mounts a new modal, so dismiss() never precedes present(), which it would block.
  useEffect(() => {
    const modal = modalRef.current;
    modal?.present();
    return () => modal?.dismiss();
  }, []);

  // The library uses these functions as component types: a new identity would remount their subtree.
  const renderContainer = useCallback(
    ({ children: sheet }: PropsWithChildren) => <SheetContainer sheetId={sheetId}>{sheet}</SheetContainer>,
    [sheetId],
  );
  const renderBackdrop = useCallback(
    ({ animatedIndex }: BottomSheetBackdropProps) => (
      <SheetBackdrop sheetId={sheetId} animatedIndex={animatedIndex} />
    ),
    [sheetId],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      stackBehavior="push"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      snapPoints={snapPoints}
      enableDynamicSizing={!snapPoints}
      enablePanDownToClose={!confirmClose}
      enableBlurKeyboardOnGesture
      keyboardBehavior="interactive"
      keyboardBlurBehavior="restore"
      topInset={insets.top + spacing.lg}
      animationConfigs={motion.sheetSpring}
      containerComponent={renderContainer}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={reportSwipeDismissal}
    >
      <SheetSurface sheetId={sheetId} title={title}>
        {children}
      </SheetSurface>
    </BottomSheetModal>
  );
}

// The library's default background and handle are announced as sliders that cannot be adjusted.
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle(): ReactElement {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = createThemedStyles(({ colours }) => ({
  background: {
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colours.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colours.controlBorder,
  },
}));
