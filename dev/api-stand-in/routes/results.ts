import type { CertificateItem } from '@tallyseal/api';
import { findCandidateName, normalizeCode, type Tally } from '@tallyseal/protocol';
import type { TestRecord } from '@tallyseal/protocol/testing';
import { randomBytes } from 'node:crypto';
import { defineState, type StandInContext, StandInError, type StandInRoutes } from '../route';
import { requireActor } from './accounts';

const CERTIFIED_AT = '2026-03-08T18:05:00Z';

const getRecords = defineState(() => new Map<string, TestRecord>());

/** Publishes `record`, for every organisation. A later change to the object is served too. */
export function addTestRecord(context: StandInContext, record: TestRecord): string {
	const { electionId } = record.election.configuration;
	getRecords(context).set(electionId, record);
	return electionId;
}

function requireValue<Value>(value: Value | undefined): Value {
	if (value === undefined) {
		throw new StandInError(404, 'not_found');
	}
	return value;
}

function getRecord(context: StandInContext, electionId: string): TestRecord {
	return requireValue(getRecords(context).get(electionId));
}

function listCertificates({ election, header }: TestRecord): CertificateItem[] {
	const { electionId, offices } = election.configuration;
	return (header.result?.certificates ?? []).map((certificate) => ({
		...certificate,
		id: certificate.verifyCode,
		electionId,
		officeTitle: requireValue(offices.find(({ id }) => id === certificate.officeId)).title,
		issuedAt: CERTIFIED_AT,
	}));
}

export const resultsRoutes: StandInRoutes = {
	getRecordHeader: ({ electionId }, context) => getRecord(context, electionId).header,
	getRollPage: ({ electionId, pageIndex }, context) =>
		requireValue(getRecord(context, electionId).roll[pageIndex]),
	getBallotsPage: ({ electionId, pageIndex }, context) =>
		requireValue(getRecord(context, electionId).ballots[pageIndex]),
	getProofsPage: ({ electionId, pageIndex }, context) =>
		requireValue(getRecord(context, electionId).proofs[pageIndex]),

	getCertificate({ verifyCode }, context) {
		const certificate = [...getRecords(context).values()]
			.flatMap(listCertificates)
			.find((item) => item.verifyCode === normalizeCode(verifyCode));
		if (!certificate) {
			throw new StandInError(404, 'unknown_verify_code');
		}
		return certificate;
	},

	getResults({ electionId }, context, sessionToken) {
		requireActor(context, sessionToken, 'organiser', 'observer');
		const { state, configurationJson, configSeal, closing, result } = getRecord(
			context,
			electionId,
		).header;
		return {
			state: state === 'tallied' ? 'certified' : state,
			configurationJson,
			configSeal,
			rollSeal: result && requireValue(closing?.rollSeal),
			resultsHash: result?.resultsHash ?? null,
			tallyJson: result?.tallyJson ?? null,
			talliedAt: result && CERTIFIED_AT,
			certifiedAt: result && CERTIFIED_AT,
			tieSettlements: result?.tieSettlements ?? [],
		};
	},

	listCertificates({ electionId }, context, sessionToken) {
		requireActor(context, sessionToken, 'organiser', 'observer');
		return { items: listCertificates(getRecord(context, electionId)), nextCursor: null };
	},

	settleTie({ electionId, tieSettlementRequest }, context, sessionToken) {
		requireActor(context, sessionToken, 'organiser');
		const { officeId, electedOptionIds } = tieSettlementRequest;
		const { election, header } = getRecord(context, electionId);
		const result = requireValue(header.result ?? undefined);
		const tally = JSON.parse(result.tallyJson) as Tally;
		const office = tally.offices.find((officeTally) => officeTally.officeId === officeId);
		if (!office?.tiedSeatCount) {
			throw new StandInError(409, 'no_tie');
		}
		if (result.tieSettlements.some((settlement) => settlement.officeId === officeId)) {
			throw new StandInError(409, 'tie_already_settled');
		}
		if (
			electedOptionIds.length !== office.tiedSeatCount ||
			!electedOptionIds.every((optionId) => office.tiedOptionIds.includes(optionId))
		) {
			throw new StandInError(422, 'invalid_tie_selection', { count: office.tiedSeatCount });
		}
		const settlement = { ...tieSettlementRequest, settledAt: CERTIFIED_AT };
		result.tieSettlements.push(settlement);
		for (const optionId of electedOptionIds) {
			const name = findCandidateName(election.configuration, tally.writeIns, officeId, optionId);
			const verifyCode = randomBytes(5).toString('hex').toUpperCase();
			result.certificates.push({ verifyCode, officeId, optionId, holderName: requireValue(name) });
		}
		return settlement;
	},
};
