import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const here = path => fileURLToPath(new URL(path, import.meta.url));

// Libraries ship their browser builds as .web files.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.mjs',
  '.tsx',
  '.ts',
  '.js',
  '.json',
];

const moduleTypes = { '.js': 'jsx' };

const babel = (name, filter, options) => ({
  name,
  enforce: 'pre',
  transform: {
    filter,
    async handler(source, id) {
      const { code, map } = await transformAsync(source, {
        filename: id.split('?')[0],
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: {
          plugins: id.endsWith('.ts') ? ['typescript'] : ['jsx', 'typescript'],
        },
        ...options,
      });
      return { code, map };
    },
  },
});

const compilers = [
  babel(
    'worklets',
    {
      id: { include: /\.[jt]sx?$/, exclude: /\.vite\// },
      code: /['"]worklet['"]|react-native-reanimated|react-native-gesture-handler/,
    },
    { plugins: ['react-native-worklets/plugin'] },
  ),
  // This file imports types as if they were values.
  babel(
    'expo-globals',
    { id: /ts-declarations\/global\.ts$/ },
    { presets: ['@babel/preset-typescript'] },
  ),
];

// The root is the page with the frame and the panel. Any other page is the app.
const routePages = server => {
  server.middlewares.use((req, _res, next) => {
    if (
      req.headers.accept?.includes('text/html') &&
      !/^\/($|\?|api\/)/.test(req.url)
    ) {
      req.url = '/app.html';
    }
    next();
  });
};

export default defineConfig(({ mode }) => ({
  root: here('.'),
  cacheDir: here('../../node_modules/.vite'),
  plugins: [
    ...compilers,
    react(),
    {
      name: 'pages',
      configureServer: routePages,
      configurePreviewServer: routePages,
    },
  ],
  define: {
    __DEV__: mode === 'development',
    global: 'globalThis',
    'process.env.EXPO_OS': '"web"',
  },
  resolve: {
    extensions,
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
  },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions },
      moduleTypes,
      plugins: compilers,
    },
  },
  build: {
    emptyOutDir: true,
    reportCompressedSize: false,
    rolldownOptions: {
      moduleTypes,
      input: [here('index.html'), here('app.html')],
    },
  },
}));
