import { type ExpoConfig, getConfig } from 'expo/config';
import path from 'node:path';

const { name, slug, scheme, version, extra } = getConfig(path.dirname(__dirname), {
  skipPlugins: true,
}).exp;

// The development build is made from the root config; this one only describes the bundle.
const config: ExpoConfig = {
  name,
  slug,
  scheme,
  version,
  extra: {
    ...extra,
    operator: { name: 'Demo operator', address: 'Istanbul', email: 'privacy@example.com' },
    apiPort: process.env.API_PORT ?? '8000',
  },
};

export default config;
