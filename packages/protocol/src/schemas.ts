/** Building blocks for validating untrusted documents. */
import * as v from 'valibot';

import { UnreadableError } from './errors';
import { FORMAT_VERSION } from './types/configuration';

export const MAX_ROLL_SIZE = 250_000;

export const IdSchema = v.pipe(v.string(), v.regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/));
export const HashSchema = v.pipe(v.string(), v.regex(/^[0-9a-f]{64}$/));
export const HexSchema = v.pipe(
	v.string(),
	v.check((text) => text.length % 2 === 0 && !/[^0-9a-f]/.test(text), 'Expected lower-case hex'),
);
/** The fixed width makes string order equal to chronological order. */
export const TimeSchema = v.pipe(
	v.string(),
	v.regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\dZ$/),
	v.check((text) => !Number.isNaN(Date.parse(text)), 'Expected a valid time'),
);

export function createIntegerSchema(min: number, max: number): v.GenericSchema<number> {
	return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

const VersionedSchema = v.object({ formatVersion: v.number() });

export function assertSupportedVersion(document: unknown, documentName: string): void {
	const { formatVersion } = parseDocument(VersionedSchema, document, documentName);
	if (formatVersion !== FORMAT_VERSION) {
		throw new UnreadableError(
			'unsupported_version',
			`${documentName} has formatVersion ${formatVersion}; only ${FORMAT_VERSION} is supported`,
		);
	}
}

export function parseJson(text: string, documentName: string): unknown {
	try {
		return JSON.parse(text);
	} catch (error) {
		throw new UnreadableError('malformed', `${documentName} is not valid JSON`, error);
	}
}

export function parseDocument<Document>(
	schema: v.GenericSchema<unknown, Document>,
	document: unknown,
	documentName: string,
): Document {
	const result = v.safeParse(schema, document, { abortEarly: true });
	if (result.success) return result.output;
	const path = v.getDotPath(result.issues[0]) ?? 'the top level';
	throw new UnreadableError('malformed', `${documentName} is malformed at ${path}`);
}
