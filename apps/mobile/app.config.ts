// What a phone build adds to app.json.
import type { ConfigContext, ExpoConfig } from 'expo/config';
import { type ConfigPlugin, withEntitlementsPlist } from 'expo/config-plugins';

const APP_ID = 'nl.childminderadmin.app';
const ACCENT = '#0B5C66';

const PERMISSION_TEXTS = {
  nl: {
    NSCameraUsageDescription: 'Met de camera maak je een foto van een bon voor je administratie.',
    NSFaceIDUsageDescription: 'Met Face ID ontgrendel je je administratie.',
  },
  en: {
    NSCameraUsageDescription: 'The camera lets you photograph a receipt for your records.',
    NSFaceIDUsageDescription: 'Face ID lets you unlock your records.',
  },
};

/** Apple's reason codes for what React Native and the Expo modules call. */
const ACCESSED_APIS = {
  FileTimestamp: ['C617.1', '3B52.1'],
  DiskSpace: ['E174.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

/** What reaches the server, in Apple's terms. */
const COLLECTED_DATA = [
  'Name',
  'EmailAddress',
  'PhysicalAddress',
  'UserID',
  'OtherFinancialInfo',
  'PhotosorVideos',
  'CustomerSupport',
  'OtherUserContent',
];

/** Expo's template and libraries ask for these, and the app uses none. */
const UNUSED_PERMISSIONS = [
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.VIBRATE',
  'com.google.android.c2dm.permission.RECEIVE',
];

const ios: ExpoConfig['ios'] = {
  bundleIdentifier: APP_ID,
  supportsTablet: true,
  config: { usesNonExemptEncryption: false },
  infoPlist: { ...PERMISSION_TEXTS.en },
  privacyManifests: {
    NSPrivacyTracking: false,
    NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_APIS).map(([api, reasons]) => ({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${api}`,
      NSPrivacyAccessedAPITypeReasons: reasons,
    })),
    NSPrivacyCollectedDataTypes: COLLECTED_DATA.map((type) => ({
      NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
      NSPrivacyCollectedDataTypeLinked: true,
      NSPrivacyCollectedDataTypeTracking: false,
      NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
    })),
  },
};

const android: ExpoConfig['android'] = {
  package: APP_ID,
  allowBackup: false,
  blockedPermissions: UNUSED_PERMISSIONS,
  adaptiveIcon: {
    foregroundImage: './assets/icon-foreground.png',
    monochromeImage: './assets/icon-monochrome.png',
    backgroundColor: ACCENT,
  },
};

const splash = {
  image: './assets/splash.png',
  imageWidth: 112,
  backgroundColor: '#F4F1EC',
  dark: { image: './assets/splash.png', backgroundColor: '#121616' },
};

/** expo-notifications always asks for push, which a local reminder does not need. */
const withoutPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });

if (process.env.EAS_BUILD && !process.env.EXPO_PUBLIC_SERVER_URL?.startsWith('https://'))
  throw new Error("Set EXPO_PUBLIC_SERVER_URL to the server's https:// address for this build profile.");

export default ({ config }: ConfigContext): ExpoConfig =>
  // The plugin that is added first has the last word.
  withoutPush({
    ...(config as ExpoConfig),
    ios,
    android,
    locales: { nl: { ios: PERMISSION_TEXTS.nl }, en: { ios: PERMISSION_TEXTS.en } },
    plugins: [
      ['expo-splash-screen', splash],
      [
        'expo-camera',
        { microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false },
      ],
      ['expo-notifications', { icon: './assets/icon-notification.png', color: ACCENT }],
      ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
    ],
  });
