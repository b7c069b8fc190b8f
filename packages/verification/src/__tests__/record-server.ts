import { createI18n } from '@tallyseal/i18n';
import type { RecordPageType } from '@tallyseal/protocol';
import type { TestRecord } from '@tallyseal/protocol/testing';
import { createLocalizer } from '../localizer';
import { runVerification, type VerificationTarget } from '../run-verification';
import type { VerificationState } from '../state';

export const SERVER_URL = 'https://vote.example.org';
export const localizer = createLocalizer(createI18n('en'), 'en');

afterEach(() => jest.restoreAllMocks());

export function createErrorResponse(status: number, code: string) {
	return Response.json({ code, message: code, params: {} }, { status });
}

/** Makes `fetch` serve `record`, except for the paths that end in a key of `overrides`. */
export function serveRecord(record: TestRecord, overrides: Record<string, () => Response> = {}) {
	return jest.spyOn(globalThis, 'fetch').mockImplementation(async (input) => {
		const url = String(input);
		const override = Object.entries(overrides).find(([suffix]) => url.endsWith(suffix));
		if (override) {
			return override[1]();
		}
		if (url.includes('/verify/')) {
			return Response.json({ electionId: record.election.configuration.electionId });
		}
		const [, type, pageIndex] = /record\/(\w+)\/(\d+)$/.exec(url) ?? [];
		return Response.json(type ? record[type as RecordPageType][Number(pageIndex)] : record.header);
	});
}

/** Returns every state of a run, and its final one. */
export async function collectStates(target: VerificationTarget) {
	const states: VerificationState[] = [];
	const { signal } = new AbortController();
	const finalState = await runVerification(target, { serverUrl: SERVER_URL }, signal, (state) =>
		states.push(state),
	);
	return { states: [...states, finalState!], finalState: finalState! };
}

export async function verifyTestRecord(record: TestRecord, target: VerificationTarget = {}) {
	serveRecord(record);
	const { electionId } = record.election.configuration;
	return (await collectStates({ electionId, ...target })).finalState;
}
