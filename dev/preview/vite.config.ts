import react from '@vitejs/plugin-react';
import path from 'node:path';
import { defineConfig, type Plugin } from 'vite';

// Navigation, screens, safe-area, gesture-handler and svg keep their browser code in `.web.*` files.
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

// Some React Native libraries publish JSX in `.js` files.
const MODULE_TYPES = { '.js': 'jsx' } as const;

const APP_DIRECTORY = path.resolve(import.meta.dirname, '../../apps/mobile/src');

/** Applies to the app's own modules in `vite build`. The development server bypasses it. */
const reactNativeStandIn: Plugin = {
	name: 'react-native-stand-in',
	enforce: 'pre',
	resolveId: (source, importer) =>
		source === 'react-native-web' && importer?.startsWith(APP_DIRECTORY)
			? path.join(import.meta.dirname, 'stand-ins/react-native.tsx')
			: null,
};

export default defineConfig(({ mode }) => ({
	root: import.meta.dirname,
	plugins: [reactNativeStandIn, react()],
	define: { __DEV__: JSON.stringify(mode === 'development'), global: 'globalThis' },
	resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
	optimizeDeps: {
		rolldownOptions: { resolve: { extensions: EXTENSIONS }, moduleTypes: MODULE_TYPES },
	},
	build: {
		emptyOutDir: true,
		chunkSizeWarningLimit: Infinity,
		rolldownOptions: { moduleTypes: MODULE_TYPES },
	},
}));
