import { test } from '@playwright/test';
import { appendFile, readFile } from 'node:fs/promises';
import path from 'node:path';

export interface CaptureRecord {
	name: string;
	/** Undefined for a public page. */
	routeName?: string;
	/** Differs from `routeName` inside a nested navigator. */
	rootRouteName?: string;
	/** The names of the route's parameters, joined with commas. */
	paramNames: string;
	textDefects: string[];
}

/** All workers share the log. It is in Playwright's output directory, which each run empties. */
function getLogPath(): string {
	return path.join(test.info().project.outputDir, 'captures.jsonl');
}

export async function appendCaptureRecord(record: CaptureRecord): Promise<void> {
	await appendFile(getLogPath(), `${JSON.stringify(record)}\n`);
}

export async function readCaptureRecords(): Promise<CaptureRecord[]> {
	const lines = (await readFile(getLogPath(), 'utf8')).trim().split('\n');
	return lines.map((line) => JSON.parse(line) as CaptureRecord);
}
