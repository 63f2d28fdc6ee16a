import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { createContext, runInContext, runInNewContext } from 'node:vm';
import { transformFileSync } from '@babel/core';
import { build, transform } from 'esbuild';

const RUNTIME_DIRECTORY = join(dirname(require.resolve('expo-widgets/package.json')), 'bundle');

/** The replacements that expo-widgets/metro.config.js makes. Metro needs half a minute for the same sources. */
const STUB_BY_MODULE = {
  expo: 'expo-stub.ts',
  'expo-modules-core': 'expo-modules-core-stub.ts',
  react: 'react-stub.ts',
  'react/jsx-runtime': 'jsx-runtime-stub.ts',
  'react-native': 'react-native-stub.ts',
};

const EMPTY_MODULES = /^react-native(\/|-worklets$|-reanimated$)/;

const stubPlugin = {
  name: 'stubs',
  setup: (bundler) => {
    bundler.onResolve({ filter: EMPTY_MODULES }, ({ path }) => ({ path, namespace: 'empty' }));
    bundler.onLoad({ filter: /./, namespace: 'empty' }, () => ({ contents: 'module.exports = {}' }));
    // The stubs export only a part of each module, which esbuild allows for CommonJS alone.
    bundler.onLoad({ filter: /-stub\.ts$/ }, async ({ path }) => ({
      contents: (await transform(readFileSync(path, 'utf8'), { loader: 'ts', format: 'cjs' })).code,
    }));
    bundler.onResolve({ filter: /^(expo|react)/ }, ({ path }) =>
      path in STUB_BY_MODULE ? { path: join(RUNTIME_DIRECTORY, STUB_BY_MODULE[path]) } : undefined,
    );
  },
};

const bundleRuntime = async () => {
  const { outputFiles } = await build({
    entryPoints: [join(RUNTIME_DIRECTORY, 'index.ts')],
    bundle: true,
    write: false,
    jsx: 'automatic',
    tsconfigRaw: '{}',
    logLevel: 'silent',
    define: { __DEV__: 'false' },
    plugins: [stubPlugin],
  });
  return outputFiles[0].text;
};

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
export const loadIosRuntime = async () => {
  const context = createContext({});
  runInContext(await bundleRuntime(), context);
  runInContext(`globalThis.__expoWidgetLayout = (${compileLayout()})`, context);
  return {
    render: (props, environment) => context.__expoWidgetRender(props, environment),
    handlePress: (props, environment) => context.__expoWidgetHandlePress(props, environment),
    setNow: (instant) => runInContext(`Date.now = () => ${instant}`, context),
  };
};
