import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

const OTHER_LIBRARIES =
  /node_modules[\\/](?!react-native-(reanimated|worklets|gesture-handler|draggable-flatlist|keyboard-controller)[\\/])/;
const MAY_HOLD_WORKLETS = /['"](worklet|react-native-(reanimated|worklets|gesture-handler))['"]/;

/** Reanimated learns what an animated style depends on from this Babel plugin, on the web too. */
export function worklets(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: { id: { include: /\.[jt]sx?$/, exclude: OTHER_LIBRARIES }, code: MAY_HOLD_WORKLETS },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: {
            plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'],
          },
          plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
        });
        return result?.code ? { code: result.code, map: result.map } : null;
      },
    },
  };
}
