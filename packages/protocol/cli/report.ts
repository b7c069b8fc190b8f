/** The text that the command prints for a verdict. */
import qrcode from 'qrcode';

import { formatFingerprint, formatVerifyCode } from '../src/codes';
import { findCandidateName, OTHER_OPTION_ID } from '../src/configuration/options';
import { buildQrText } from '../src/qr';
import type { Configuration } from '../src/types/configuration';
import type { RecordHeader } from '../src/types/record';
import type { OfficeTally, Tally } from '../src/types/tally';
import type { CheckedRecord, Mismatch, Verdict } from '../src/types/verification';

interface NameSource {
	configuration: Configuration | null;
	header: RecordHeader;
}

/** A record's text must not be able to move the cursor or print a verdict line of its own. */
export function replaceControlCharacters(text: string): string {
	return text.replace(/[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}]/gu, ' ');
}

function getOptionName(
	{ configuration, header }: NameSource,
	officeId: string,
	optionId: string,
): string {
	if (optionId === OTHER_OPTION_ID) return 'Other write-in';
	const writeIns = header.closing?.writeIns ?? [];
	return (
		(configuration && findCandidateName(configuration, writeIns, officeId, optionId)) ?? optionId
	);
}

function getOptionStatus({ header }: CheckedRecord, office: OfficeTally, optionId: string): string {
	const settlement = header.result?.tieSettlements.find(
		({ officeId }) => officeId === office.officeId,
	);
	if (office.electedOptionIds.includes(optionId)) return ' (elected)';
	if (settlement?.electedOptionIds.includes(optionId)) {
		return " (tied; elected by the organiser's statement)";
	}
	if (office.tiedOptionIds.includes(optionId)) return ' (tied)';
	return office.withdrawnOptionIds.includes(optionId) ? ' (withdrawn)' : '';
}

function describeOffice(record: CheckedRecord, office: OfficeTally): string[] {
	const { officeId, motion, unfilledSeatCount } = office;
	const title = record.configuration.offices.find(({ id }) => id === officeId)?.title ?? officeId;
	const lines = ['', title];
	const rankedTotals = [...office.totals].sort((left, right) => right.votes - left.votes);
	for (const { optionId, votes } of rankedTotals) {
		const name = getOptionName(record, officeId, optionId);
		lines.push(`${String(votes).padStart(8)}  ${name}${getOptionStatus(record, office, optionId)}`);
	}
	if (motion) {
		const outcome = motion.carried ? 'Carried' : 'Not carried';
		lines.push(`  ${outcome}: ${motion.requiredYesCount} of ${motion.baseCount} needed`);
	}
	if (unfilledSeatCount > 0) lines.push(`  Unfilled seats: ${unfilledSeatCount}`);
	if (office.otherCouldChangeOutcome) lines.push('  "Other write-in" could have changed a seat');
	return lines;
}

function describeTally(record: CheckedRecord, { quorum, offices }: Tally): string[] {
	const lines = offices.flatMap((office) => describeOffice(record, office));
	if (!quorum) return lines;
	return [
		`Quorum: ${quorum.met ? 'met' : 'NOT met'}, ${quorum.requiredBallotCount} needed`,
		...lines,
	];
}

function describeRecord(record: CheckedRecord, receiptHashes: readonly string[]): string[] {
	const { configuration, header, certificate, boardFingerprint, tally } = record;
	const lines = [
		`Election: ${configuration.title} (${configuration.organisationName})`,
		`Configuration seal: ${header.configSeal}`,
	];
	if (header.closing) lines.push(`Voter roll seal:    ${header.closing.rollSeal}`);
	if (header.result) lines.push(`Results hash:       ${header.result.resultsHash}`);
	if (boardFingerprint) lines.push(`Board fingerprint:  ${formatFingerprint(boardFingerprint)}`);
	if (certificate) {
		lines.push(
			`Certificate ${formatVerifyCode(certificate.verifyCode)}: ${certificate.holderName}`,
		);
	}
	for (const { kind, amendedAt, reason } of header.amendments) {
		lines.push(`Amendment: ${kind} at ${amendedAt}: ${reason}`);
	}
	for (const receiptHash of receiptHashes) {
		const isFound = record.foundReceiptHashes.includes(receiptHash);
		lines.push(`Receipt ${receiptHash}: ${isFound ? 'in the record' : 'NOT in the record'}`);
	}
	if (header.closing) {
		lines.push(`Turnout: ${header.closing.ballotCount} of ${header.closing.rollSize}`);
		lines.push(`Address changes: ${header.closing.addressChangeCount}`);
	}
	return tally ? [...lines, ...describeTally(record, tally)] : lines;
}

function describeMismatch(nameSource: NameSource, mismatch: Mismatch): string[] {
	const lines = [`MISMATCH: check ${mismatch.check} failed: ${mismatch.message}`];
	if (mismatch.receiptHash) lines.push(`Ballot: ${mismatch.receiptHash}`);
	const { totalDifferences = [] } = mismatch;
	for (const { officeId, optionId, publishedVotes, recountedVotes } of totalDifferences) {
		const name = getOptionName(nameSource, officeId, optionId);
		lines.push(`${name}: published ${publishedVotes ?? 'nothing'}, recounted ${recountedVotes}`);
	}
	return lines;
}

const HEADLINES = {
	match: 'MATCH: the seals, the recount and every ballot proof are verified.',
	closed: 'CLOSED: every ballot is verified. The result has not been opened yet.',
	cancelled: 'CANCELLED: this election has no result.',
};

function describeVerdict(verdict: Verdict, receiptHashes: readonly string[]): string[] {
	switch (verdict.status) {
		case 'mismatch':
			return describeMismatch(verdict, verdict.mismatch);
		case 'unreadable':
			return [`UNREADABLE: ${verdict.message}`];
		case 'aborted':
			return ['UNREADABLE: verification was stopped'];
		default:
			return [HEADLINES[verdict.status], '', ...describeRecord(verdict.record, receiptHashes)];
	}
}

export async function formatReport(
	verdict: Verdict,
	receiptHashes: readonly string[],
): Promise<string> {
	const lines = describeVerdict(verdict, receiptHashes).map(replaceControlCharacters);
	const closing = verdict.status === 'closed' ? verdict.record.header.closing : null;
	if (closing) {
		const qrText = buildQrText('totals', closing.encryptedTotalsHash);
		lines.push('', `Encrypted totals hash, for the board: ${closing.encryptedTotalsHash}`);
		lines.push(await qrcode.toString(qrText, { type: 'terminal', small: true }));
	}
	return lines.join('\n');
}
