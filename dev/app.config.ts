import path from 'node:path';
import { type ExpoConfig, getConfig } from 'expo/config';

const { name, slug, scheme, version, orientation, userInterfaceStyle, experiments } = getConfig(
  path.resolve(__dirname, '..'),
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
  web: { favicon: '../assets/icon.png' },
};

export default config;
