import type { RegistrationRequest } from '@tallyseal/api';
import { type ApiClient, createApiClient } from './api-client';
import type { Backend } from './backend';
import { createUniqueAddress, listMessages } from './inbox';
import { waitUntil } from './wait-until';

const CODE_PATTERN = /\b[0-9A-Z]{4}-[0-9A-Z]{4}-[0-9A-Z]{4}\b/;

export interface TestVoter {
	name: string;
	email: string;
	/** As mailed: `XXXX-XXXX-XXXX`. */
	code: string;
}

/** Registers one person, who then awaits approval. `answers` is keyed by field id. */
export async function registerVoter(
	backend: Backend,
	electionId: string,
	overrides: Partial<RegistrationRequest> = {},
): Promise<RegistrationRequest> {
	const registrationRequest = {
		name: 'Vera Stone',
		email: createUniqueAddress('voter'),
		answers: {},
		...overrides,
	};
	await createApiClient(backend).registerVoter({ electionId, registrationRequest });
	return registrationRequest;
}

export async function approveAllPending(organiser: ApiClient, electionId: string): Promise<void> {
	const { registrantCount } = await organiser.getRollSummary({ electionId });
	await organiser.approveAllRegistrants({ electionId, bulkReviewRequest: { registrantCount } });
}

/** Returns the voting codes that were mailed to `email`, oldest first. */
export async function listCodes(backend: Backend, email: string): Promise<string[]> {
	return (await listMessages(backend, email)).flatMap(({ text }) => CODE_PATTERN.exec(text) ?? []);
}

/** Waits for the code at `index` among those mailed to `email`. */
export function waitForCode(backend: Backend, email: string, index = 0): Promise<string> {
	return waitUntil(
		`code ${index} to ${email}`,
		async () => (await listCodes(backend, email))[index],
	);
}

/**
 * Registers and approves voters, given as a count or as their details, and reads their codes from
 * the inbox. Also approves anyone else who is pending.
 */
export async function createVoters(
	backend: Backend,
	organiser: ApiClient,
	electionId: string,
	voters: number | Partial<RegistrationRequest>[],
): Promise<TestVoter[]> {
	const details = Array.isArray(voters) ? voters : Array.from({ length: voters }, () => ({}));
	const registrations = [];
	for (const overrides of details) {
		const registration = await registerVoter(backend, electionId, overrides);
		const codeIndex = (await listCodes(backend, registration.email)).length;
		registrations.push({ ...registration, codeIndex });
	}
	await approveAllPending(organiser, electionId);
	const createdVoters = [];
	for (const { name, email, codeIndex } of registrations) {
		createdVoters.push({ name, email, code: await waitForCode(backend, email, codeIndex) });
	}
	return createdVoters;
}

export async function createVoter(
	backend: Backend,
	organiser: ApiClient,
	electionId: string,
	overrides: Partial<RegistrationRequest> = {},
): Promise<TestVoter> {
	const [voter] = await createVoters(backend, organiser, electionId, [overrides]);
	return voter as TestVoter;
}
