/** Opens the record that a path, a download URL or a public link refers to. */
import { type FileHandle, mkdtemp, open, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import * as v from 'valibot';

import { parseHash, parseVerifyCode } from '../src/codes';
import { UnreadableError } from '../src/errors';
import { IdSchema, parseDocument } from '../src/schemas';
import type { RecordSource } from '../src/types/record';
import type { Expectations } from '../src/types/verification';
import { createFileSource, indexLines } from './record-file';

export interface OpenedRecord {
	source: RecordSource;
	/** What the link itself says about the record. */
	expectations: Expectations;
	close(): Promise<void>;
}

const CertificateReplySchema = v.object({ electionId: IdSchema });

async function fetchOrThrow(url: URL): Promise<Response> {
	const response = await fetch(url);
	if (!response.ok) {
		throw new UnreadableError('unavailable', `${url.href} answered HTTP ${response.status}`);
	}
	return response;
}

/** `/e/<id>#<hash>` and `/v/<code>#<hash>` lead to the download; any other URL is the download. */
async function resolveLink(url: URL): Promise<{ downloadUrl: URL; expectations: Expectations }> {
	const [, basePath, kind, key = ''] = /^(.*\/)([ev])\/([\w-]+)\/?$/.exec(url.pathname) ?? [];
	const expectations: Expectations = {};
	if (url.hash !== '') {
		const resultsHash = parseHash(url.hash.slice(1));
		if (!resultsHash) throw new UnreadableError('malformed', "the link's fragment is not a hash");
		expectations.resultsHash = resultsHash;
	}
	if (kind === undefined) return { downloadUrl: url, expectations };

	if (kind === 'e') {
		expectations.electionId = key.toLowerCase();
	} else {
		const verifyCode = parseVerifyCode(key);
		if (!verifyCode) throw new UnreadableError('malformed', `${key} is not a certificate code`);
		const response = await fetchOrThrow(new URL(`${basePath}verify/${verifyCode}`, url));
		const reply = parseDocument(CertificateReplySchema, await response.json(), 'the certificate');
		expectations.electionId = reply.electionId;
		expectations.verifyCode = verifyCode;
	}
	const downloadPath = `${basePath}elections/${expectations.electionId}/record/download`;
	return { downloadUrl: new URL(downloadPath, url), expectations };
}

/** The file is unlinked at once, so that it disappears however the process ends. */
async function openTemporaryFile(): Promise<FileHandle> {
	const directory = await mkdtemp(path.join(tmpdir(), 'tallyseal-'));
	const file = await open(path.join(directory, 'record.ndjson'), 'w+');
	await rm(directory, { recursive: true });
	return file;
}

async function* downloadToFile(url: URL, file: FileHandle): AsyncGenerator<Uint8Array> {
	const { body } = await fetchOrThrow(url);
	for await (const chunk of (body ?? []) as AsyncIterable<Uint8Array>) {
		await file.appendFile(chunk);
		yield chunk;
	}
}

/** A relative `location` is resolved against `workingDirectory`. */
export async function openRecord(
	location: string,
	workingDirectory: string,
): Promise<OpenedRecord> {
	const link = /^https?:\/\//i.test(location) ? await resolveLink(new URL(location)) : null;
	const file = await (link ? openTemporaryFile() : open(path.resolve(workingDirectory, location)));
	try {
		const chunks = link
			? downloadToFile(link.downloadUrl, file)
			: file.createReadStream({ autoClose: false });
		const source = await createFileSource(file, await indexLines(chunks));
		return { source, expectations: link?.expectations ?? {}, close: () => file.close() };
	} catch (error) {
		await file.close();
		throw error;
	}
}
