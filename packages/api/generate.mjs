// Generates the client from server/openapi.json.
import { generateEndpoints } from '@rtk-query/codegen-openapi';
import { writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

// The generator writes a relative import only if it gets relative paths.
process.chdir(fileURLToPath(new URL('.', import.meta.url)));

const anonymousEndpointNames = new Set();

await generateEndpoints({
	schemaFile: '../../server/openapi.json',
	apiFile: './src/base-api.ts',
	apiImport: 'baseApi',
	outputFile: 'src/generated.ts',
	exportName: 'api',
	hooks: { queries: true, lazyQueries: true, mutations: true },
	encodePathParams: true,
	useUnknown: true,
	mergeReadWriteOnly: true,
	filterEndpoints: (name, { operation }) => {
		if (operation.security === undefined) {
			anonymousEndpointNames.add(name);
		}
		return true;
	},
	endpointOverrides: [
		{ pattern: (_name, { verb }) => verb === 'get', providesTags: ['ServerData'] },
	],
});

await writeFile(
	'src/generated-anonymous-endpoints.ts',
	`export const ANONYMOUS_ENDPOINT_NAMES = ${JSON.stringify([...anonymousEndpointNames].sort(), null, '\t')};\n`,
);
