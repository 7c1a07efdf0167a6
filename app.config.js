const { version } = require('./package.json');
const firebase = require('./plugins/firebase');
const pushGateway = require('./plugins/pushGateway');

const IDENTIFIER = 'app.capazo.mobile';
const CORAL = '#C44C2D';

const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription: 'Capazo uses the camera to photograph your receipts.',
    NSPhotoLibraryUsageDescription: 'Capazo opens the receipt photos that you choose.',
    NSLocalNetworkUsageDescription: 'Capazo connects to your own server on this network.',
  },
  es: {
    NSCameraUsageDescription: 'Capazo usa la cámara para fotografiar tus tickets.',
    NSPhotoLibraryUsageDescription: 'Capazo abre las fotos de tickets que elijas.',
    NSLocalNetworkUsageDescription: 'Capazo se conecta a tu propio servidor en esta red.',
  },
};

/** Private addresses that the app accepts, but that iOS does not count as its local network. */
const OTHER_PRIVATE_HOSTS = ['lan', 'home', 'internal', 'home.arpa', 'localhost', '100.64.0.0/10'];
const PLAIN_HTTP = { NSIncludesSubdomains: true, NSExceptionAllowsInsecureHTTPLoads: true };

module.exports = {
  name: 'Capazo',
  slug: 'capazo',
  scheme: 'capazo',
  version,
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: { ios: PERMISSION_TEXTS.en }, es: { ios: PERMISSION_TEXTS.es } },
  ios: {
    bundleIdentifier: IDENTIFIER,
    supportsTablet: true,
    googleServicesFile: firebase?.ios,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...PERMISSION_TEXTS.en,
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: true,
        NSExceptionDomains: Object.fromEntries(
          OTHER_PRIVATE_HOSTS.map((host) => [host, PLAIN_HTTP]),
        ),
      },
    },
  },
  android: {
    package: IDENTIFIER,
    // Receipts are not copied to the phone maker's cloud; the user's own server holds them.
    allowBackup: false,
    googleServicesFile: firebase?.android,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: CORAL,
    },
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      // The secure store's biometric library asks for these two.
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    'expo-font',
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 180, backgroundColor: CORAL },
    ],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    ...(pushGateway.isBuiltIn ? ['./plugins/withoutRemotePush'] : []),
    ['expo-notifications', { icon: './assets/notification-icon.png', color: CORAL }],
    // Android cannot limit plain http to private addresses, so the app does that itself.
    ['expo-build-properties', { android: { usesCleartextTraffic: true }, ios: firebase?.iosBuild }],
    './plugins/withStorageRoom',
    ...(firebase?.plugins ?? []),
  ],
};
