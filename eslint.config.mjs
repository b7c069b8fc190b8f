import javascript from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/__tests__/**', '**/testing/**', '**/*.test.{ts,tsx}', '**/*.spec.ts'];

const DEVELOPMENT_IMPORTS = {
	group: ['@tallyseal/dev', '@tallyseal/dev/**', '**/dev/**', '**/testing', '**/testing/**'],
	message: 'Product code must not import development or test code.',
};
const NATIVE_IMPORTS = {
	group: ['**/native', '**/native/**', '!@react-navigation/native'],
	message: 'Only index.js imports the native adapters; call useServices().',
};
const SCREEN_IMPORTS = {
	group: ['**/screens/**'],
	message: 'Screens import the store, services and components, never the reverse.',
};
const APP_IMPORTS = {
	group: ['@tallyseal/mobile/**', '@tallyseal/public/**', '**/apps/**', 'react-native'],
	message: 'A package must not import an app or React Native.',
};

function restrictImports(files, ...patterns) {
	return {
		files,
		ignores: TEST_FILES,
		rules: { 'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_IMPORTS, ...patterns] }] },
	};
}

export default defineConfig(
	globalIgnores(['**/dist/', '**/build/', 'server/', 'dev/.state/', 'packages/api/src/generated*']),
	javascript.configs.recommended,
	{ files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
	{
		files: ['**/*.{ts,tsx}'],
		extends: [typescript.configs.recommendedTypeChecked],
		languageOptions: { parserOptions: { projectService: true } },
		rules: {
			eqeqeq: ['error', 'smart'],
			'@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
			'@typescript-eslint/explicit-module-boundary-types': 'error',
			'@typescript-eslint/no-misused-promises': [
				'error',
				{ checksVoidReturn: { attributes: false } },
			],
			'@typescript-eslint/no-unused-vars': [
				'error',
				{ argsIgnorePattern: '^_', ignoreRestSiblings: true },
			],
			'@typescript-eslint/switch-exhaustiveness-check': [
				'error',
				{ considerDefaultExhaustiveForUnions: true },
			],
		},
	},
	{ files: ['{apps,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
	{
		files: TEST_FILES.map((pattern) => [pattern, '**/*.{ts,tsx}']),
		extends: [typescript.configs.disableTypeChecked],
		rules: { '@typescript-eslint/explicit-module-boundary-types': 'off' },
	},
	restrictImports(['packages/**'], APP_IMPORTS),
	restrictImports(['apps/**']),
	restrictImports(['apps/mobile/src/**'], NATIVE_IMPORTS),
	restrictImports(
		['apps/mobile/src/{store,services,components,theme}/**'],
		NATIVE_IMPORTS,
		SCREEN_IMPORTS,
	),
	restrictImports(['apps/mobile/src/native/**'], SCREEN_IMPORTS),
);
