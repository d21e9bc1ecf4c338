import { transformAsync } from '@babel/core';
import { defineConfig } from 'vite';

const port = Number(process.env.PORT ?? 5173);

// React Native libraries ship their browser implementation as `.web.js`.
const extensions = ['.web.js', '.mjs', '.js', '.jsx', '.json'];

/** Applies the worklet transform that Metro applies through babel.config.js. */
const workletsPlugin = {
  name: 'react-native-worklets',
  enforce: 'pre',
  transform: {
    filter: { id: /\.jsx?$/, code: /'worklet'|'react-native-reanimated'/ },
    async handler(source, filename) {
      const { code, map } = await transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: ['jsx'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return { code, map };
    },
  },
};

export default defineConfig(({ mode }) => ({
  root: 'dev',
  // Servers that share a cache directory invalidate each other's bundles.
  cacheDir: `../node_modules/.vite/${port}`,
  define: { __DEV__: 'true', global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  plugins: [workletsPlugin],
  optimizeDeps: {
    // The scanner misses this generated import, and finding it later reloads the page.
    include: ['react/jsx-dev-runtime'],
    rolldownOptions: { resolve: { extensions }, plugins: [workletsPlugin] },
  },
  // Saving a file must not reload the page of a running browser test.
  server: { port, hmr: mode !== 'test' },
}));
