import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { getDefaultConfig } from 'expo/metro-config.js';

const ROOT = dirname(fileURLToPath(import.meta.url));
const fileAt = (path) => join(ROOT, path);

/**
 * Metro keeps the whole of whatever is imported. In the web build, where every kilobyte comes before Home, these
 * packages are entered by a narrower door.
 */
const WEB_ENTRIES = {
  'react-native-svg': fileAt('src/utils/webEntries/svg.js'),
  'react-i18next': fileAt('src/utils/webEntries/reactI18next.js'),
};
/** This file of the stack navigator imports all of react-native-web, for one export. */
const WHOLE_IMPORTER = /@react-navigation[\\/]stack[\\/].*InteractionManager\.js$/;

const config = getDefaultConfig(ROOT);

config.resolver.resolveRequest = (context, name, platform) => {
  const filePath =
    WHOLE_IMPORTER.test(context.originModulePath) && name.startsWith('react-native')
      ? fileAt('src/utils/webEntries/interactionManager.js')
      : WEB_ENTRIES[name];
  return platform === 'web' && filePath
    ? { type: 'sourceFile', filePath }
    : context.resolveRequest(context, name, platform);
};

export default config;
