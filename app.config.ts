import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withGradleProperties } from 'expo/config-plugins';

const PAGE_COLOR = '#101214';

// Only a development build may use the network, to reach Metro.
const isDevelopmentBuild = process.env.APP_VARIANT === 'development';

const blockedPermissions = [
  ...(isDevelopmentBuild ? [] : ['INTERNET']),
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
].map((name) => `android.permission.${name}`);

const config: ExpoConfig = {
  name: 'Police Shift Calendar',
  slug: 'police-shift-calendar',
  scheme: 'policeshiftcalendar',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: PAGE_COLOR,
  icon: './assets/images/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: 'org.policeshiftcalendar.app',
    infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
  },
  android: {
    package: 'org.policeshiftcalendar.app',
    allowBackup: false,
    blockedPermissions,
    adaptiveIcon: {
      backgroundColor: PAGE_COLOR,
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
    },
  },
  web: { output: 'single', favicon: './assets/images/favicon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { backgroundColor: PAGE_COLOR, image: './assets/images/adaptive-icon.png', imageWidth: 200 },
    ],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

// AsyncStorage's 6 MB default on Android is less than four full documents and their set-aside copies.
export default withGradleProperties(config, (gradle) => {
  gradle.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
    gradle.modResults,
    'AsyncStorage_db_size_in_MB',
    '32',
  );
  return gradle;
});
