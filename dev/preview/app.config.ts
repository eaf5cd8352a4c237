import type { ExpoConfig } from 'expo/config';

import { version } from '../../package.json';

const config: ExpoConfig = {
  name: 'Supperday preview',
  slug: 'supperday-preview',
  version,
  platforms: ['web'],
};

export default config;
