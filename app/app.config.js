const { LINK_SCHEME, PRODUCT_NAME } = require('@activity-group-events/core/product.js');
const { withEntitlementsPlist } = require('expo/config-plugins');

const PAGE = '#201925';
const APP_ID = process.env.APP_ID ?? 'com.example.activitygroupevents';
const BUILD_NUMBER = process.env.BUILD_NUMBER ?? '1';
const SHARED_PATHS = [
  '/group/',
  '/event/',
  '/listing/',
  '/experience/',
  '/invite/',
  '/sign-in/link',
];

const server = process.env.EXPO_PUBLIC_API_URL ? new URL(process.env.EXPO_PUBLIC_API_URL) : null;
// Share links open in the app only when they are HTTPS links to the app's own server.
const linkHosts = server?.protocol === 'https:' ? [server.hostname] : [];

// The notifications library asks for remote push, which we do not use and a free Apple ID cannot sign.
const withoutRemotePush = (config) =>
  withEntitlementsPlist(config, (entitled) => {
    delete entitled.modResults['aps-environment'];
    return entitled;
  });

// The App Store wants a purpose for every such API that a library links, called or not.
const neverAsked = (what) => `${PRODUCT_NAME} does not use ${what}, and never asks for this.`;

module.exports = {
  name: PRODUCT_NAME,
  slug: 'activity-group-events',
  scheme: LINK_SCHEME,
  version: require('./package.json').version,
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: PAGE,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    supportsTablet: true,
    // Even an empty list is an entitlement, which a free Apple ID cannot sign.
    associatedDomains:
      linkHosts.length > 0 ? linkHosts.map((host) => `applinks:${host}`) : undefined,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: PAGE,
    },
    // Saved lists and unsent messages stay out of Google's backups.
    allowBackup: false,
    // Libraries ask for these. The system's photo picker needs no access to storage.
    blockedPermissions: [
      'android.permission.CAMERA',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: SHARED_PATHS.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: PAGE },
  plugins: [
    // Listed first, so that it has the last word.
    withoutRemotePush,
    ['expo-splash-screen', { image: './assets/logo.png', imageWidth: 120, backgroundColor: PAGE }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Your location is used to show groups and events near you.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: neverAsked('motion data'),
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Photos that you choose become your picture, a cover or a chat message.',
        cameraPermission: neverAsked('the camera'),
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/logo.png', color: '#9333EA' }],
    'expo-background-task',
    [
      'expo-build-properties',
      {
        android: { usesCleartextTraffic: server?.protocol === 'http:' },
        // An app built with Xcode 27 stops at launch without it.
        ios: { enableSceneSupport: true },
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY }],
  ],
};
