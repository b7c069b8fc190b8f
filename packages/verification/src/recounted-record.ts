/** Localised summaries of a record that passed step 1. */
import { type CheckedRecord, parseHash } from '@tallyseal/protocol';
import { describeElectionDetails, type ElectionDetails } from './election-details';
import type { Localizer } from './localizer';
import { describeOffices, type OfficeResult, type OptionRow } from './office-results';
import type { RecountedRecord } from './state';

export interface CertificateHolder extends OptionRow {
	officeTitle: string;
}

export interface RecordSummary {
	/** Empty unless the record has a result. */
	offices: OfficeResult[];
	holder: CertificateHolder | null;
	/** Null for a cancelled election. */
	turnoutText: string | null;
	isQuorumMissed: boolean;
	details: ElectionDetails;
}

export function describeRecord(record: CheckedRecord, localizer: Localizer): RecordSummary {
	const { t, format } = localizer;
	const { configuration, tally, certificate, header } = record;
	const { amendments, closing, result } = header;
	const offices =
		tally && result
			? describeOffices({ configuration, tally, tieSettlements: result.tieSettlements }, localizer)
			: [];
	const office = offices.find(({ officeId }) => officeId === certificate?.officeId);
	const holderRow = office?.electedRows.find(({ optionId }) => optionId === certificate?.optionId);
	return {
		offices,
		holder: office && holderRow ? { ...holderRow, officeTitle: office.title } : null,
		turnoutText:
			closing &&
			t('verification:totals.turnout', {
				percent: format.formatPercent(closing.ballotCount, closing.rollSize),
				voted: closing.ballotCount,
				total: closing.rollSize,
			}),
		isQuorumMissed: tally?.quorum?.met === false,
		details: describeElectionDetails({ ...record, amendments, closing }, localizer),
	};
}

/** Each value is also a key under `verification:receipt`. */
export type ReceiptStatus = 'invalid' | 'missing' | 'recorded' | 'counted';

/** Looks up the receipt in `text` on this device; the server learns nothing of it. */
export function findReceipt(record: RecountedRecord, text: string): ReceiptStatus {
	const receiptHash = parseHash(text);
	if (receiptHash === null) {
		return 'invalid';
	}
	if (!record.receiptHashes.has(receiptHash)) {
		return 'missing';
	}
	return record.tally ? 'counted' : 'recorded';
}
