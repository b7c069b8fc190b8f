module.exports = {
	presets: ['module:@react-native/babel-preset'],
	// FormatJS and noble ship syntax that the React Native preset does not transform.
	plugins: [
		'@babel/plugin-transform-class-static-block',
		'@babel/plugin-transform-export-namespace-from',
	],
};
