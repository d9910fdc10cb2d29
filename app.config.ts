import type { ExpoConfig } from 'expo/config';

/** The release variant is the default. docs/release.md compares the two. */
const IS_DEVELOPMENT_VARIANT = process.env.APP_VARIANT === 'development';

/** A separate identifier keeps a development build, which has network access, out of the stores. */
const APPLICATION_ID = IS_DEVELOPMENT_VARIANT ? 'app.inktrail.planner.dev' : 'app.inktrail.planner';

const BRAND_COLOUR = '#2C6C54';
const SPLASH_IMAGE = './assets/splash-icon.png';

/** Declared by Expo's template or by a library. The last two come with Firebase Messaging. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.WAKE_LOCK',
  'com.google.android.c2dm.permission.RECEIVE',
];

/** Needed only to reach Metro and to draw React Native's debugging overlays. */
const DEVELOPMENT_ANDROID_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

/** ML Kit loads these classes by reflection, so R8 must not remove or rename them. */
const ML_KIT_KEEP_RULES = [
  '-keep class com.google.mlkit.** { *; }',
  '-keep class com.google.android.gms.internal.mlkit_vision_text** { *; }',
].join('\n');

const config: ExpoConfig = {
  name: IS_DEVELOPMENT_VARIANT ? 'Inktrail Dev' : 'Inktrail',
  slug: 'inktrail',
  scheme: 'inktrail',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: BRAND_COLOUR,
    },
    allowBackup: false,
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: IS_DEVELOPMENT_VARIANT
      ? UNUSED_ANDROID_PERMISSIONS
      : [...UNUSED_ANDROID_PERMISSIONS, ...DEVELOPMENT_ANDROID_PERMISSIONS],
  },
  plugins: [
    // Registers the icon font with iOS at launch. Otherwise the first screen is drawn without icons.
    '@react-native-vector-icons/feather',
    ['expo-build-properties', { android: { extraProguardRules: ML_KIT_KEEP_RULES } }],
    [
      'expo-camera',
      {
        cameraPermission:
          'Inktrail uses the camera to turn your paper lists into tasks. Photos never leave your phone.',
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-dev-client', { addGeneratedScheme: IS_DEVELOPMENT_VARIANT }],
    [
      'expo-image-picker',
      {
        photosPermission:
          'Inktrail reads the photo you choose to turn its list into tasks. Photos never leave your phone.',
        microphonePermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: BRAND_COLOUR, enableRemoteNotifications: false },
    ],
    [
      'expo-splash-screen',
      {
        image: SPLASH_IMAGE,
        imageWidth: 160,
        backgroundColor: '#FAFAFA',
        dark: { image: SPLASH_IMAGE, backgroundColor: '#121215' },
      },
    ],
  ],
  experiments: { reactCompiler: true },
};

export default config;
