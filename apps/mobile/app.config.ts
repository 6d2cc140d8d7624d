import type { ExpoConfig } from 'expo/config';

const NAVY = '#0a3d7a';
const APPLICATION_ID = 'com.ponleu.app';

/** `assetDirectory` is relative to the Expo project that uses the config. */
export function buildAppConfig(assetDirectory: string): ExpoConfig {
  return {
    name: 'Ponleu',
    slug: 'ponleu',
    scheme: 'ponleu',
    version: '1.0.0',
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    backgroundColor: '#f4f6fa',
    icon: `${assetDirectory}/icon.png`,
    android: {
      package: APPLICATION_ID,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetDirectory}/adaptive-icon.png`,
        backgroundColor: NAVY,
      },
      permissions: ['CAMERA', 'INTERNET', 'ACCESS_NETWORK_STATE', 'VIBRATE'],
      // Expo's template and libraries declare these by default.
      blockedPermissions: [
        'android.permission.ACCESS_WIFI_STATE',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.RECORD_AUDIO',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.USE_BIOMETRIC',
        'android.permission.USE_FINGERPRINT',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
      ],
    },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      supportsTablet: true,
      infoPlist: {
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
    },
    web: {
      output: 'single',
      lang: 'km',
      themeColor: NAVY,
      favicon: `${assetDirectory}/favicon.png`,
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      ['expo-localization', { supportedLocales: ['km', 'en'] }],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-camera',
        {
          cameraPermission:
            'Ponleu uses the camera to photograph your ID, your face and your proof of income.',
          microphonePermission: false,
          recordAudioAndroid: false,
          barcodeScannerEnabled: false,
        },
      ],
      [
        'expo-splash-screen',
        { image: `${assetDirectory}/splash.png`, imageWidth: 160, backgroundColor: NAVY },
      ],
    ],
    locales: {
      km: {
        ios: {
          CFBundleDisplayName: 'ពន្លឺ',
          NSCameraUsageDescription: 'ពន្លឺប្រើកាមេរ៉ា ដើម្បីថតអត្តសញ្ញាណប័ណ្ណ មុខរបស់អ្នក និងឯកសារបញ្ជាក់ប្រាក់ចំណូល។',
        },
        android: { app_name: 'ពន្លឺ' },
      },
    },
  };
}

export default buildAppConfig('./assets');
