import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';

import { parseHash } from '../src/codes';
import type { Expectations, Verdict, VerificationProgress } from '../src/types/verification';
import { verifyRecord } from '../src/verifier/verify-record';
import { openRecord } from './open-record';
import { ProofWorkerPool } from './proof-worker-pool';
import { formatReport, replaceControlCharacters } from './report';

const USAGE = `Usage: npm run verify -- <file or URL> [options]

The URL is a certificate's link, an election's public link or a record's download address.

  --results-hash <hash>  the hash from a certificate or a result mail
  --config-seal <hash>   the seal kept with a receipt
  --receipt <hash>       a receipt to look up; may be repeated

Exit status: 0 if every check holds, 1 for a mismatch, 2 if the record is unreadable.`;

const EXIT_CODES: Record<Verdict['status'], number> = {
	match: 0,
	closed: 0,
	cancelled: 0,
	mismatch: 1,
	unreadable: 2,
	aborted: 2,
};

function parseHashOption(optionName: string, text: string): string {
	const hash = parseHash(text);
	if (!hash) throw new Error(`--${optionName} must be 64 hex digits`);
	return hash;
}

function parseCommandLine(): { location: string; expectations: Expectations } {
	const { values, positionals } = parseArgs({
		allowPositionals: true,
		options: {
			'results-hash': { type: 'string' },
			'config-seal': { type: 'string' },
			receipt: { type: 'string', multiple: true, default: [] },
		},
	});
	const [location] = positionals;
	if (location === undefined || positionals.length > 1) throw new Error('expected one file or URL');
	const expectations: Expectations = {
		receiptHashes: values.receipt.map((text) => parseHashOption('receipt', text)),
	};
	if (values['results-hash'] !== undefined) {
		expectations.resultsHash = parseHashOption('results-hash', values['results-hash']);
	}
	if (values['config-seal'] !== undefined) {
		expectations.configSeal = parseHashOption('config-seal', values['config-seal']);
	}
	return { location, expectations };
}

/** Rewrites one line on a terminal; elsewhere prints a line per tenth. */
function createProgressPrinter(): (progress: VerificationProgress) => void {
	let lastProgressKey = '';
	return ({ phase, checkedBallotCount, ballotCount }) => {
		const label = phase === 'ballots' ? 'Step 1, adding ballots' : 'Step 2, verifying proofs';
		const text = `${label}: ${checkedBallotCount} of ${ballotCount}`;
		const progressKey = `${phase} ${Math.floor((10 * checkedBallotCount) / ballotCount)}`;
		if (process.stderr.isTTY) {
			process.stderr.write(`\r${text}${checkedBallotCount === ballotCount ? '\n' : ''}`);
		} else if (progressKey !== lastProgressKey) {
			console.error(text);
		}
		lastProgressKey = progressKey;
	};
}

/** @throws Error if the link and the options give different hashes, since only one can be checked. */
function mergeExpectations(fromLink: Expectations, fromOptions: Expectations): Expectations {
	const merged = { ...fromLink, ...fromOptions };
	if (fromLink.resultsHash !== undefined && fromLink.resultsHash !== merged.resultsHash) {
		throw new Error("--results-hash differs from the hash in the link's fragment");
	}
	return merged;
}

async function verifyLocation(location: string, expectations: Expectations): Promise<Verdict> {
	// npm runs scripts in the package's directory, and keeps the user's in INIT_CWD.
	const record = await openRecord(location, process.env.INIT_CWD ?? process.cwd());
	const pool = new ProofWorkerPool();
	try {
		return await verifyRecord(record.source, {
			expectations: mergeExpectations(record.expectations, expectations),
			concurrency: availableParallelism(),
			verifyProofBatch: (batch) => pool.verifyBatch(batch),
			onProgress: createProgressPrinter(),
		});
	} finally {
		pool.close();
		await record.close();
	}
}

function describeError(error: unknown): string {
	if (!(error instanceof Error)) return String(error);
	const cause = error.cause instanceof Error ? ` (${error.cause.message})` : '';
	return replaceControlCharacters(error.message + cause);
}

async function runCommand(): Promise<number> {
	let commandLine;
	try {
		commandLine = parseCommandLine();
	} catch (error) {
		console.error(`${describeError(error)}\n\n${USAGE}`);
		return EXIT_CODES.unreadable;
	}
	const { location, expectations } = commandLine;
	try {
		const verdict = await verifyLocation(location, expectations);
		console.log(await formatReport(verdict, expectations.receiptHashes ?? []));
		return EXIT_CODES[verdict.status];
	} catch (error) {
		// An uncaught error would exit with 1, which means a mismatch.
		console.log(`UNREADABLE: ${describeError(error)}`);
		return EXIT_CODES.unreadable;
	}
}

process.exitCode = await runCommand();
