import { type ReactElement, useEffect, useState } from 'react';
import { Platform, StyleSheet, Text } from 'react-native';
import { App } from '../src/App';
import type { Dependencies } from '../src/platform/Dependencies';
import { consumeUrlSettings } from './browser/urlSettings';
import { createDevDependencies } from './createDevDependencies';
import { injectFaults } from './injectFaults';
import { DevOverlays } from './panel/DevOverlays';
import { DEV_PALETTE } from './panel/devPalette';
import { loadSampleData } from './sample-data/loadSampleData';
import { devSettingsStore } from './settings/devSettingsStore';

async function prepareDependencies(): Promise<Dependencies> {
  await devSettingsStore.persist.rehydrate();
  if (Platform.OS === 'web') consumeUrlSettings();

  const dependencies = createDevDependencies();
  const { sampleDataRequest } = devSettingsStore.getState();
  if (sampleDataRequest) {
    await devSettingsStore.setState({ sampleDataRequest: null });
    await loadSampleData(dependencies, sampleDataRequest);
  }
  return injectFaults(dependencies, devSettingsStore);
}

/** Mounts `App` once the dev settings and any requested sample data are loaded. */
export function DevApp(): ReactElement {
  const [dependencies, setDependencies] = useState<Dependencies | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  useEffect(() => {
    prepareDependencies().then(setDependencies, (error: unknown) => setErrorMessage(String(error)));
  }, []);

  return (
    <>
      {dependencies && <App dependencies={dependencies} />}
      {errorMessage !== null && (
        <Text role="alert" style={styles.error}>
          {errorMessage}
        </Text>
      )}
      {dependencies && <DevOverlays />}
    </>
  );
}

const styles = StyleSheet.create({
  error: {
    flex: 1,
    paddingHorizontal: 24,
    paddingVertical: 72,
    backgroundColor: DEV_PALETTE.surface,
    color: DEV_PALETTE.text,
    fontSize: 16,
    lineHeight: 24,
  },
});
