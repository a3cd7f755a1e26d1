import { existsSync } from 'node:fs';
import configPlugins from 'expo/config-plugins.js';
import packageJson from './package.json' with { type: 'json' };

const PLATE = '#12336E';
const serverUrl = new URL(process.env.COPRO_SERVER_URL ?? 'http://localhost:3000');
const appId = process.env.COPRO_APP_ID ?? 'com.example.copro';

if (['preview', 'production'].includes(process.env.EAS_BUILD_PROFILE) && serverUrl.protocol !== 'https:') {
  throw new Error('Set COPRO_SERVER_URL to the portal’s https address: a release cannot reach any other.');
}

/** A Firebase file, if the firm has supplied one. Without it the app builds, and has no push. */
const firebaseFile = (path) => (existsSync(path) ? path : undefined);
const iosFirebase = firebaseFile(process.env.GOOGLE_SERVICE_INFO_PLIST ?? './GoogleService-Info.plist');
const androidFirebase = firebaseFile(process.env.GOOGLE_SERVICES_JSON ?? './google-services.json');

const permissionTexts = {
  fr: {
    NSCameraUsageDescription: 'L’appareil photo sert à joindre des photos à une demande d’assistance.',
    NSPhotoLibraryUsageDescription:
      'Vos photos ne servent qu’à illustrer une demande d’assistance, quand vous les choisissez.',
    NSPhotoLibraryAddUsageDescription: 'Une image n’est ajoutée à vos photos que si vous choisissez de l’enregistrer.',
    NSCalendarsUsageDescription: 'Votre calendrier sert à y ajouter les assemblées générales que vous choisissez.',
    NSCalendarsFullAccessUsageDescription:
      'Votre calendrier sert à y ajouter les assemblées générales que vous choisissez.',
  },
  en: {
    NSCameraUsageDescription: 'The camera is used to attach photos to an assistance request.',
    NSPhotoLibraryUsageDescription:
      'Your photos are used only to illustrate an assistance request, when you choose them.',
    NSPhotoLibraryAddUsageDescription: 'An image is added to your photos only when you choose to save it.',
    NSCalendarsUsageDescription: 'Your calendar is used to add the general meetings that you choose.',
    NSCalendarsFullAccessUsageDescription: 'Your calendar is used to add the general meetings that you choose.',
  },
};

const KEEP_LAST_INTENT = `
  override fun onNewIntent(intent: android.content.Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }
`;

/**
 * Android brings a killed app back with the intent that first opened it, and sends the new one, such as a sign-in's
 * return, before React Native can listen. Kept as the activity's own, it is what `Linking.getInitialURL` gives.
 */
const withLastIntent = (config) =>
  configPlugins.withMainActivity(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(KEEP_LAST_INTENT))
      mod.modResults.contents = contents.replace(/\}\s*$/, `${KEEP_LAST_INTENT}}\n`);
    return mod;
  });

export default {
  name: process.env.COPRO_APP_NAME ?? 'Ma copropriété',
  slug: 'copro-portal',
  scheme: 'copro',
  version: packageJson.version,
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { fr: { ios: permissionTexts.fr }, en: { ios: permissionTexts.en } },
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    googleServicesFile: iosFirebase,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleDevelopmentRegion: 'fr',
      CFBundleAllowMixedLocalizations: true,
      // For "Save Image" in the share sheet, which otherwise ends the app.
      NSPhotoLibraryAddUsageDescription: permissionTexts.fr.NSPhotoLibraryAddUsageDescription,
    },
  },
  android: {
    package: appId,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: PLATE,
    },
    googleServicesFile: androidFirebase,
    // The saved lists hold personal data, and have no place in a cloud backup.
    allowBackup: false,
    blockedPermissions: ['android.permission.RECORD_AUDIO', 'android.permission.SYSTEM_ALERT_WINDOW'],
  },
  plugins: [
    ['expo-localization', { supportedLocales: ['fr', 'en'] }],
    'expo-web-browser',
    '@react-native-community/datetimepicker',
    [
      'expo-image-picker',
      {
        cameraPermission: permissionTexts.fr.NSCameraUsageDescription,
        photosPermission: permissionTexts.fr.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-calendar',
      { calendarPermission: permissionTexts.fr.NSCalendarsUsageDescription, remindersPermission: false },
    ],
    ['expo-notifications', { defaultChannel: 'notices', color: PLATE, icon: './assets/notification-icon.png' }],
    ['@stripe/stripe-react-native', { enableGooglePay: false }],
    [
      'expo-build-properties',
      {
        ios: {
          useFrameworks: 'static',
          forceStaticLinking: ['RNFBApp', 'RNFBMessaging'],
          // Built with Xcode 27, an app with no scene crashes at launch.
          enableSceneSupport: true,
        },
      },
    ],
    withLastIntent,
    ...(iosFirebase ? ['@react-native-firebase/app'] : []),
  ],
  extra: { serverUrl: serverUrl.origin, eas: { projectId: process.env.EAS_PROJECT_ID } },
};
