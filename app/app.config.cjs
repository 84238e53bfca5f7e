const { HRIS_APP_ID = 'com.example.companyhr', HRIS_ANDROID_MAPS_KEY, HRIS_TRUST_USER_CA } = process.env;

const CAMERA = 'The camera checks your face, scans site codes and photographs sick notes.';
const FACE_ID = 'Face ID unlocks your pay slips.';

module.exports = {
  name: 'Company HR',
  slug: 'company-hr',
  scheme: 'companyhr',
  version: require('./package.json').version,
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: HRIS_APP_ID,
    infoPlist: {
      // Only Metro, on the local network, may be reached without TLS; the app itself refuses an http: server.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription: 'Your company’s HR server may be on the office network.',
    },
  },
  android: {
    package: HRIS_APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundColor: '#23307A',
    },
    // Libraries and the template ask for these; the system's own pickers need none of them.
    blockedPermissions: [
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/splash.png' },
  extra: { hasAndroidMapsKey: Boolean(HRIS_ANDROID_MAPS_KEY) },
  plugins: [
    ['expo-camera', { cameraPermission: CAMERA, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Your position shows that you are at work when you clock in or out.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: 'The location library includes motion detection. This app does not use it.',
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'You can attach a photo of a sick note.',
        cameraPermission: CAMERA,
        microphonePermission: false,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: FACE_ID }],
    ['expo-secure-store', { faceIDPermission: FACE_ID, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 96,
        backgroundColor: '#F4F5F7',
        dark: { backgroundColor: '#0B0B0D' },
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: HRIS_ANDROID_MAPS_KEY }],
    './plugins/keepOutOfBackups.cjs',
    ...(HRIS_TRUST_USER_CA === 'true' ? ['./plugins/trustUserAuthorities.cjs'] : []),
  ],
};
