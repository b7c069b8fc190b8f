import type { VoterElection } from '@tallyseal/api';
import { openConfiguration, type SealedConfiguration } from '@tallyseal/protocol';

/** A credential with its election, whose configuration matched its seal on this phone. */
export interface VoterSession extends Pick<
	VoterElection,
	'state' | 'hasVoted' | 'closesAt' | 'amendments' | 'writeIns'
> {
	credential: string;
	sealed: SealedConfiguration;
	/** The server's clock minus the phone's. The phone's clock alone never decides anything. */
	clockOffsetMs: number;
}

/** Returns null if the configuration is unreadable or does not match its seal. */
export function openVoterSession(credential: string, election: VoterElection): VoterSession | null {
	const { state, hasVoted, closesAt, amendments, writeIns } = election;
	const clockOffsetMs = Date.parse(election.serverTime) - Date.now();
	try {
		const sealed = openConfiguration(election.configurationJson, election.configSeal);
		return { credential, sealed, clockOffsetMs, state, hasVoted, closesAt, amendments, writeIns };
	} catch {
		return null;
	}
}

type VotingPhase = 'upcoming' | 'open' | 'closed' | 'cancelled';

export function getVotingPhase({ state }: VoterSession): VotingPhase {
	if (state === 'published') {
		return 'upcoming';
	}
	return state === 'open' || state === 'cancelled' ? state : 'closed';
}
