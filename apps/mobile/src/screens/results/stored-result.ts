import type { ElectionResults } from '@tallyseal/api';
import {
	computeFingerprint,
	type Configuration,
	getTranscript,
	type Tally,
} from '@tallyseal/protocol';
import {
	describeElectionDetails,
	describeOffices,
	type ElectionDetails,
	type Localizer,
	type OfficeResult,
	type SealName,
} from '@tallyseal/verification';

export interface SealedResult {
	status: 'sealed';
	configuration: Configuration;
	tally: Tally;
	seals: Record<SealName, string>;
	certifiedAt: string | null;
	isQuorumMissed: boolean;
	offices: OfficeResult[];
	details: ElectionDetails;
}

export type StoredResult =
	| SealedResult
	| { status: 'pending' | 'cancelled'; configuration: Configuration }
	| { status: 'damaged'; configuration: null };

function describeResults(results: ElectionResults, localizer: Localizer): StoredResult {
	const { configSeal, rollSeal, resultsHash, tallyJson, tieSettlements, certifiedAt } = results;
	const configuration = JSON.parse(results.configurationJson) as Configuration;
	if (tallyJson === null || rollSeal === null || resultsHash === null) {
		return { status: results.state === 'cancelled' ? 'cancelled' : 'pending', configuration };
	}
	const tally = JSON.parse(tallyJson) as Tally;
	const boardFingerprint =
		configuration.key.holder === 'board' ? computeFingerprint(getTranscript(configuration)) : null;
	return {
		status: 'sealed',
		configuration,
		tally,
		seals: { configSeal, rollSeal, resultsHash },
		certifiedAt,
		isQuorumMissed: tally.quorum?.met === false,
		offices: describeOffices({ configuration, tally, tieSettlements }, localizer),
		details: describeElectionDetails(
			{ configuration, tally, closing: tally, amendments: tally.amendments, boardFingerprint },
			localizer,
		),
	};
}

/** Reads the result as the server stores it. Nothing is verified here. */
export function readStoredResult(results: ElectionResults, localizer: Localizer): StoredResult {
	try {
		return describeResults(results, localizer);
	} catch {
		// The server serves its stored text unrepaired, so that a verifier sees any alteration.
		return { status: 'damaged', configuration: null };
	}
}
