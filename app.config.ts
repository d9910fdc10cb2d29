import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Inktrail',
  slug: 'inktrail',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  experiments: { reactCompiler: true },
};

export default config;
