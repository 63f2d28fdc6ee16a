const { AndroidConfig, withAndroidManifest, withPlugins } = require('expo/config-plugins');

const TRANSPORT_PACKAGE = 'com.google.android.datatransport.runtime';

/** ML Kit and Play's billing client upload usage metrics through these components. */
const TRANSPORT_COMPONENTS = [
  ['service', 'backends.TransportBackendDiscovery'],
  ['service', 'scheduling.jobscheduling.JobInfoSchedulerService'],
  ['receiver', 'scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver'],
];

const withoutMetricsTransport = (config) =>
  withAndroidManifest(config, (mod) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    for (const [tag, className] of TRANSPORT_COMPONENTS) {
      const name = `${TRANSPORT_PACKAGE}.${className}`;
      const others = (application[tag] ?? []).filter(({ $ }) => $['android:name'] !== name);
      application[tag] = [...others, { $: { 'android:name': name, 'tools:node': 'remove' } }];
    }
    return mod;
  });

/** The camera and on-device text recognition for scanning. iOS uses Vision, so it links no ML Kit. */
module.exports = (config) =>
  withPlugins(config, [
    ['expo-mlkit-ocr', { iosEngine: 'vision' }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Rondel uses the camera to read a printed page. The photo stays on this phone.',
        photosPermission: 'Rondel reads only the photo that you choose. It stays on this phone.',
        microphonePermission: false,
      },
    ],
    withoutMetricsTransport,
  ]);
