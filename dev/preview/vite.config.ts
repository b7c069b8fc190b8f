import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// Navigation, screens, safe-area, gesture-handler and svg keep their browser code in `.web.*` files.
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

// Some React Native libraries publish JSX in `.js` files.
const MODULE_TYPES = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => ({
	root: import.meta.dirname,
	plugins: [react()],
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
