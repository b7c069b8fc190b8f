import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { MAX_DOCUMENT_BYTE_LENGTH } from '../../src';
import {
	buildTestRecord,
	createTestElection,
	deserializeRecord,
	flipHexDigit,
	serializeRecord,
} from '../../src/testing';
import { loadTestVectors } from '../../src/testing/vectors/load';

const { records } = loadTestVectors();
const recordText = records['board.ndjson']!;
const { header, ballots } = deserializeRecord(recordText);
let directory: string;

beforeAll(async () => {
	directory = await mkdtemp(path.join(tmpdir(), 'tallyseal-test-'));
});

afterAll(() => rm(directory, { recursive: true }));

const COMMAND_NODE_ARGUMENTS = ['--import', 'tsx', require.resolve('../verify')];

function runNode(nodeArguments: string[]) {
	return new Promise<{ exitCode: number | null; stdout: string; stderr: string }>((resolve) => {
		const child = execFile(
			process.execPath,
			nodeArguments,
			{ env: { ...process.env, INIT_CWD: directory } },
			(_error, stdout, stderr) => resolve({ exitCode: child.exitCode, stdout, stderr }),
		);
	});
}

function runCommand(...commandArguments: string[]) {
	return runNode([...COMMAND_NODE_ARGUMENTS, ...commandArguments]);
}

async function verifyText(text: string, ...options: string[]) {
	await writeFile(path.join(directory, 'record.ndjson'), text);
	return runCommand('record.ndjson', ...options);
}

describe('a file', () => {
	test('that matches exits with 0 and shows progress, the result and a receipt', async () => {
		const { receiptHash } = ballots[0]!.ballots[0]!;

		const { exitCode, stdout, stderr } = await verifyText(
			recordText,
			'--receipt',
			receiptHash,
			'--receipt',
			'ab'.repeat(32),
		);

		expect(exitCode).toBe(0);
		expect(stdout).toMatch(/^MATCH/);
		expect(stdout).toContain('1  Łukasz Żółć (elected)');
		expect(stdout).toContain(`${receiptHash}: in the record`);
		expect(stdout).toContain(`${'ab'.repeat(32)}: NOT in the record`);
		expect(stderr).toContain('verifying proofs: 4 of 4');
	});

	test('with an invalid proof exits with 1 and names the check and the ballot', async () => {
		const altered = deserializeRecord(recordText);
		altered.proofs[1]!.proofs = altered.proofs[1]!.proofs.map((proofs) => flipHexDigit(proofs, -1));

		const { exitCode, stdout } = await verifyText(serializeRecord(altered));

		expect(exitCode).toBe(1);
		expect(stdout).toMatch(
			new RegExp(`^MISMATCH: check ballot_proofs[^]*${ballots[1]!.ballots[0]!.receiptHash}`),
		);
	});

	test('with another results hash than the given one exits with 1', async () => {
		expect(await verifyText(recordText, '--results-hash', 'ab'.repeat(32))).toMatchObject({
			exitCode: 1,
			stdout: expect.stringContaining('expected_results_hash'),
		});
	});

	test('of a closed election shows the totals hash as text and as a QR code', async () => {
		const text = records['closed.ndjson']!;

		const { exitCode, stdout } = await verifyText(text);

		expect(exitCode).toBe(0);
		expect(stdout).toMatch(
			new RegExp(
				`^CLOSED[^]*${deserializeRecord(text).header.closing!.encryptedTotalsHash}\n[^]*█ ███ █`,
			),
		);
	});

	test('cannot put control characters on the terminal', async () => {
		const election = await createTestElection({ title: '\u001b[2J\nMISMATCH' });

		const { stdout } = await verifyText(serializeRecord(await buildTestRecord({ election })));

		expect(stdout).toContain('Election:  [2J MISMATCH');
	});

	test.each([
		['is empty', '', 'line 1 is missing'],
		['is not JSON', '%PDF-1.7\n', 'not valid JSON'],
		['is cut off within its last line', recordText.slice(0, -100), 'not valid JSON'],
		['lacks its last line', recordText.replace(/[^\n]+\n$/, ''), '5 lines, expected 6'],
		['has an oversized line', 'x'.repeat(MAX_DOCUMENT_BYTE_LENGTH + 1), 'exceeds 16777216 bytes'],
		['has an unknown version', '{"formatVersion":2}\n', 'formatVersion 2'],
	])('that %s exits with 2', async (_title, text, expectedMessage) => {
		expect(await verifyText(text)).toMatchObject({
			exitCode: 2,
			stdout: expect.stringMatching(`^UNREADABLE.*${expectedMessage}`),
		});
	});

	test('that does not exist exits with 2', async () => {
		expect((await runCommand('missing.ndjson')).exitCode).toBe(2);
	});
});

test('a missing argument shows the usage and exits with 2', async () => {
	expect(await runCommand()).toMatchObject({
		exitCode: 2,
		stderr: expect.stringContaining('Usage:'),
	});
});

test('a proof worker that cannot be spawned exits with 2', async () => {
	await writeFile(path.join(directory, 'record.ndjson'), recordText);
	const preloadPath = path.join(directory, 'missing-executable.cjs');
	await writeFile(
		preloadPath,
		"process.execPath = require('node:path').join(__dirname, 'missing');",
	);

	expect(
		await runNode(['--require', preloadPath, ...COMMAND_NODE_ARGUMENTS, 'record.ndjson']),
	).toMatchObject({ exitCode: 2, stdout: expect.stringMatching(/^UNREADABLE/) });
});

describe('a URL', () => {
	const { electionId } = JSON.parse(header.configurationJson);
	const { verifyCode, holderName } = header.result!.certificates[0]!;
	const bodies: Record<string, string> = {
		[`/verify/${verifyCode}`]: JSON.stringify({ electionId }),
		[`/elections/${electionId}/record/download`]: recordText,
		'/archive/2026.ndjson': recordText,
	};
	const server = createServer(({ url = '' }, response) => {
		if (url === '/interrupted') response.write(recordText.slice(0, 9000), () => response.destroy());
		else response.writeHead(url in bodies ? 200 : 404).end(bodies[url]);
	});

	beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
	afterAll(() => once(server.close(), 'close'));

	function verifyPath(urlPath: string, ...options: string[]) {
		const { port } = server.address() as AddressInfo;
		return runCommand(`http://127.0.0.1:${port}${urlPath}`, ...options);
	}

	test("from a certificate's QR code verifies its holder", async () => {
		expect(await verifyPath(`/v/${verifyCode}#${header.result!.resultsHash}`)).toMatchObject({
			exitCode: 0,
			stdout: expect.stringMatching(`Certificate .{11}: ${holderName}`),
		});
	});

	test('whose fragment differs from --results-hash exits with 2', async () => {
		const urlPath = `/e/${electionId}#${'ab'.repeat(32)}`;

		expect(await verifyPath(urlPath, '--results-hash', header.result!.resultsHash)).toMatchObject({
			exitCode: 2,
			stdout: expect.stringContaining('--results-hash differs'),
		});
	});

	test.each([
		['of an archived download', '/archive/2026.ndjson', 0],
		['of an election, with another hash in its fragment', `/e/${electionId}#${'ab'.repeat(32)}`, 1],
		['of an election, in upper case', `/e/${electionId.toUpperCase()}`, 0],
		['with a cut-off fragment', `/e/${electionId}#abab`, 2],
		['with an unknown code', '/v/0000000000', 2],
		['whose download is interrupted', '/interrupted', 2],
	])('%s gives its exit code', async (_title, urlPath, expectedExitCode) => {
		expect((await verifyPath(urlPath)).exitCode).toBe(expectedExitCode);
	});
});
