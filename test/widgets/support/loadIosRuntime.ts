import { dirname, join } from 'node:path';
import { createContext, runInContext, runInNewContext } from 'node:vm';
import { transformFileSync } from '@babel/core';
import { buildSync } from 'esbuild';

const RUNTIME_DIRECTORY = join(dirname(require.resolve('expo-widgets/package.json')), 'bundle');

/** The replacements that expo-widgets/metro.config.js makes. Metro needs half a minute for the same sources. */
const STUB_BY_MODULE = {
  expo: 'expo-stub.ts',
  'expo-modules-core': 'expo-modules-core-stub.ts',
  react: 'react-stub.ts',
  'react/jsx-runtime': 'jsx-runtime-stub.ts',
  'react-native': 'react-native-stub.ts',
};

const bundleRuntime = () =>
  buildSync({
    entryPoints: [join(RUNTIME_DIRECTORY, 'index.ts')],
    bundle: true,
    write: false,
    jsx: 'automatic',
    logLevel: 'silent',
    define: { __DEV__: 'false' },
    external: ['react-native/*', 'react-native-worklets', 'react-native-reanimated'],
    alias: Object.fromEntries(
      Object.entries(STUB_BY_MODULE).map(([name, fileName]) => [name, join(RUNTIME_DIRECTORY, fileName)]),
    ),
  }).outputFiles[0].text;

/** Returns the string that a release build passes to `createWidget`. */
const compileLayout = () => {
  const { code } = transformFileSync(join(__dirname, '../../../widgets/ios/RondelWidget.tsx'), {
    caller: { name: 'metro', bundler: 'metro', platform: 'ios', engine: 'hermes', isDev: false },
    envName: 'production',
  });
  const exports = {};
  runInNewContext(code, { exports, require: () => ({}) });
  return exports.RondelWidget;
};

/** The JavaScript that the widget extension runs: expo-widgets' runtime, with the app's layout loaded. */
export const loadIosRuntime = () => {
  const context = createContext({});
  runInContext(bundleRuntime(), context);
  runInContext(`globalThis.__expoWidgetLayout = (${compileLayout()})`, context);
  return {
    render: (props, environment) => context.__expoWidgetRender(props, environment),
    handlePress: (props, environment) => context.__expoWidgetHandlePress(props, environment),
    setNow: (instant) => runInContext(`Date.now = () => ${instant}`, context),
  };
};
