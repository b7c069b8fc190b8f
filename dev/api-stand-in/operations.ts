import openapi from '../../server/openapi.json' with { type: 'json' };

interface OpenApiOperation {
	operationId: string;
	requestBody?: { content: Record<string, { schema: { $ref?: string } }> };
}

export interface OperationMatch {
	endpointName: string;
	pathParameters: Record<string, string>;
	/** The name under which the generated endpoint takes the request body. */
	bodyName: string;
}

function toCamelCase(name: string): string {
	return name
		.replace(/[-_]+(.)/g, (_match, letter: string) => letter.toUpperCase())
		.replace(/^./, (letter) => letter.toLowerCase());
}

/** Finds the operation of the OpenAPI file that serves `method` and `requestPath`. */
export function matchOperation(method: string, requestPath: string): OperationMatch | null {
	const paths = openapi.paths as Record<string, Record<string, OpenApiOperation>>;
	for (const [template, operations] of Object.entries(paths)) {
		const pattern = template.replace(
			/\{(\w+)\}/g,
			(_match, name: string) => `(?<${toCamelCase(name)}>[^/]+)`,
		);
		const match = new RegExp(`^${pattern}$`).exec(requestPath);
		const operation = operations[method.toLowerCase()];
		if (match && operation) {
			const schemaName = operation.requestBody?.content['application/json']?.schema.$ref
				?.split('/')
				.at(-1);
			return {
				endpointName: toCamelCase(operation.operationId),
				pathParameters: { ...match.groups },
				bodyName: toCamelCase(schemaName ?? 'body'),
			};
		}
	}
	return null;
}
