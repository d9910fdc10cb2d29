import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { DesktopLayout } from './DesktopLayout';
import { NotificationBanner } from './NotificationBanner';
import { PhotoLibrary } from './PhotoLibrary';

const MIN_DESKTOP_WIDTH = 600;
const MIN_NOTCHED_PHONE_WIDTH = 375;
const NOTCHED_PHONE_INSETS = { top: 47, right: 0, bottom: 24, left: 0 };
const SMALL_PHONE_INSETS = { top: 20, right: 0, bottom: 0, left: 0 };

/** Gives `children` what a phone's system would: safe-area insets, a photo library and notification banners. */
export function BrowserPreview({ children }: PropsWithChildren): ReactElement {
  const { width, height } = useWindowDimensions();
  // Chosen once per page load, because only one document at a time can open the SQLite database.
  const [isDesktop] = useState(width >= MIN_DESKTOP_WIDTH);
  if (isDesktop) return <DesktopLayout />;

  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext
        value={width >= MIN_NOTCHED_PHONE_WIDTH ? NOTCHED_PHONE_INSETS : SMALL_PHONE_INSETS}
      >
        <View style={styles.screen}>
          {children}
          <PhotoLibrary />
          <NotificationBanner />
        </View>
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, overflow: 'hidden' } });
