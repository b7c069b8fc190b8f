/** Reads a record with plain requests: its pages are large, read once, and must not be cached. */
import { isRequestError, type RequestError } from '@tallyseal/api';
import { MAX_DOCUMENT_BYTE_LENGTH, type RecordSource, UnreadableError } from '@tallyseal/protocol';
import { addReadAhead } from './read-ahead';

const REQUEST_TIMEOUT_MS = 60_000;

function createRequestError(error: RequestError): Error & RequestError {
	return Object.assign(new Error(error.message), error);
}

function assertAllowedLength(byteLength: number, url: string): void {
	if (byteLength > MAX_DOCUMENT_BYTE_LENGTH) {
		throw new UnreadableError('too_large', `${url} exceeds ${MAX_DOCUMENT_BYTE_LENGTH} bytes`);
	}
}

async function fetchText(
	url: string,
	signal: AbortSignal | undefined,
): Promise<{ isOk: boolean; text: string }> {
	// Hermes has neither AbortSignal.timeout nor AbortSignal.any.
	const controller = new AbortController();
	const abortRequest = (): void => controller.abort();
	const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
	signal?.addEventListener('abort', abortRequest);
	try {
		const response = await fetch(url, { signal: controller.signal });
		assertAllowedLength(Number(response.headers.get('Content-Length')), url);
		const text = await response.text();
		// A chunked or compressed reply does not declare its length.
		assertAllowedLength(text.length, url);
		return { isOk: response.ok, text };
	} catch (error) {
		abortRequest();
		throw error instanceof UnreadableError
			? error
			: createRequestError({ code: 'network_error', message: String(error), params: {} });
	} finally {
		clearTimeout(timer);
		signal?.removeEventListener('abort', abortRequest);
	}
}

function parseJson(text: string): unknown {
	try {
		return JSON.parse(text);
	} catch {
		return undefined;
	}
}

/** Rejects with a `RequestError` if the request fails, or `UnreadableError` if the reply is unusable. */
async function fetchDocument(url: string, signal: AbortSignal | undefined): Promise<unknown> {
	const { isOk, text } = await fetchText(url, signal);
	const document = parseJson(text);
	if (!isOk) {
		const fallback = { code: 'unexpected_error', message: `${url} failed`, params: {} } as const;
		throw createRequestError(isRequestError(document) ? document : fallback);
	}
	if (document === undefined) {
		throw new UnreadableError('malformed', `${url} is not JSON`);
	}
	return document;
}

export function getRecordPath(electionId: string): string {
	return `/elections/${encodeURIComponent(electionId)}/record`;
}

/** A failed request becomes the `cause` of the unreadable verdict, as a `RequestError`. */
export function createHttpRecordSource(
	serverUrl: string,
	electionId: string,
	signal?: AbortSignal,
): RecordSource {
	const recordUrl = `${serverUrl}${getRecordPath(electionId)}`;
	return addReadAhead({
		readHeader: () => fetchDocument(recordUrl, signal),
		readPage: (type, pageIndex) => fetchDocument(`${recordUrl}/${type}/${pageIndex}`, signal),
	});
}

/** The reply is not trusted: the verifier then requires `verifyCode` in that election's record. */
export async function fetchCertificateElectionId(
	serverUrl: string,
	verifyCode: string,
	signal: AbortSignal,
): Promise<string> {
	const document = await fetchDocument(`${serverUrl}/verify/${verifyCode}`, signal);
	const electionId = (document as { electionId?: unknown } | null)?.electionId;
	if (typeof electionId !== 'string') {
		throw new UnreadableError('malformed', `The reply for ${verifyCode} has no electionId`);
	}
	return electionId;
}

export function buildPhotoUrl(serverUrl: string, photoHash: string | null): string | null {
	return photoHash && `${serverUrl}/photos/${photoHash}`;
}
