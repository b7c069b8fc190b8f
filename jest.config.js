const ESM_PACKAGES = [
	'(jest-)?react-native[^/]*',
	'@react-native[^/]*',
	'@react-navigation',
	'@noble',
	'@scure',
	'@formatjs',
	'@reduxjs',
	'immer',
	'react-redux',
	'uuid',
];

const sharedOptions = {
	transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
	modulePathIgnorePatterns: ['<rootDir>/server/'],
};

module.exports = {
	testTimeout: 180_000,
	projects: [
		{
			...sharedOptions,
			displayName: 'packages',
			testMatch: ['<rootDir>/{packages,apps/public}/**/*.test.ts'],
			transform: {
				'\\.[jt]s$': [
					'babel-jest',
					{
						presets: [
							['@babel/preset-env', { targets: { node: 'current' } }],
							'@babel/preset-typescript',
						],
					},
				],
			},
		},
		{
			...sharedOptions,
			displayName: 'mobile',
			preset: '@react-native/jest-preset',
			setupFilesAfterEnv: ['<rootDir>/apps/mobile/src/testing/setup.ts'],
			testMatch: ['<rootDir>/apps/mobile/**/*.test.{ts,tsx}'],
			transform: {
				'\\.[jt]sx?$': ['babel-jest', { configFile: './apps/mobile/babel.config.js' }],
			},
		},
	],
};
