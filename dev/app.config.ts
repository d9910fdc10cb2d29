import path from 'node:path';
import { type ExpoConfig, getConfig } from 'expo/config';

const REPOSITORY_ROOT = path.resolve(__dirname, '..');

const { name, slug, scheme, version, orientation, userInterfaceStyle, experiments } = getConfig(
  REPOSITORY_ROOT,
  { skipPlugins: true },
).exp;

/** The root project's runtime configuration. Native builds come from the root, so their fields are omitted. */
const config: ExpoConfig = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  experiments,
};

export default config;
