module.exports = {
	schemaFile: '../../server/openapi.json',
	apiFile: './src/base-api.ts',
	apiImport: 'baseApi',
	outputFile: './src/generated.ts',
	exportName: 'api',
	hooks: { queries: true, lazyQueries: true, mutations: true },
	encodePathParams: true,
	useUnknown: true,
	endpointOverrides: [
		{ pattern: (_name, { verb }) => verb === 'get', providesTags: ['ServerData'] },
	],
};
