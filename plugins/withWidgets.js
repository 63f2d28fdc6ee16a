const { withPlugins } = require('expo/config-plugins');

// The widget gallery is public, so it names nothing medical. The names are those of widgets/widgetNames.ts.
const LABEL = 'Rondel';
const DESCRIPTION = 'Your day at a glance.';
const FONT_DIRECTORY = './node_modules/@expo-google-fonts/figtree';

const createAndroidWidget = (name, columnCount, minWidth) => ({
  name,
  label: LABEL,
  description: DESCRIPTION,
  minWidth,
  minHeight: '130dp',
  targetCellWidth: columnCount,
  targetCellHeight: 2,
  resizeMode: 'horizontal|vertical',
  // Android's shortest period. It moves the widget to the next day.
  updatePeriodMillis: 30 * 60 * 1000,
});

module.exports = (config, { appGroupId }) =>
  withPlugins(config, [
    [
      'expo-widgets',
      {
        bundleIdentifier: `${config.ios.bundleIdentifier}.widgets`,
        groupIdentifier: appGroupId,
        widgets: [
          {
            name: 'RondelWidget',
            displayName: LABEL,
            description: DESCRIPTION,
            ios: {
              supportedFamilies: [
                'systemSmall',
                'systemMedium',
                'accessoryCircular',
                'accessoryRectangular',
                'accessoryInline',
              ],
              contentMarginsDisabled: true,
            },
          },
        ],
      },
    ],
    [
      'react-native-android-widget',
      {
        fonts: [
          `${FONT_DIRECTORY}/400Regular/Figtree_400Regular.ttf`,
          `${FONT_DIRECTORY}/700Bold/Figtree_700Bold.ttf`,
        ],
        widgets: [
          createAndroidWidget('RondelSmall', 2, '130dp'),
          createAndroidWidget('RondelMedium', 4, '250dp'),
        ],
      },
    ],
  ]);
