import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';
// A relative path makes Vite compile the package; Node cannot import its TypeScript by name.
import { buildCssVariables } from '../../packages/theme/src/css-variables';

const TOKENS_MODULE_ID = 'virtual:tokens.css';

const designTokens: Plugin = {
	name: 'design-tokens',
	resolveId: (id) => (id === TOKENS_MODULE_ID ? id : null),
	load: (id) => (id === TOKENS_MODULE_ID ? buildCssVariables() : null),
};

export default defineConfig({
	plugins: [react(), designTokens],
	// The Content-Security-Policy refuses data: URLs.
	build: { assetsInlineLimit: 0 },
	worker: { format: 'es' },
});
