/** The sealed configuration. Byte formats are in docs/protocol.md. */

export const FORMAT_VERSION = 1;

export interface Candidate {
	id: string;
	name: string;
	statement: string;
	photoHash: string | null;
	/** The write-in option id that this candidate's name hashes to. */
	writeInId: string;
}

export interface Motion {
	text: string;
	numerator: number;
	denominator: number;
	comparison: 'more_than' | 'at_least';
	base: 'yes_and_no' | 'ballots_cast' | 'roll';
}

export interface Office {
	id: string;
	title: string;
	seats: number;
	candidates: Candidate[];
	motion: Motion | null;
}

export interface Quorum {
	kind: 'count' | 'percentage';
	value: number;
}

export interface RegistrationField {
	id: string;
	label: string;
	type: 'text' | 'number' | 'choice';
	required: boolean;
	pattern: string | null;
	choices: string[];
}

/** A key holder's public part. The nullable fields are null only for a server key. */
export interface KeyMember {
	accountId: string;
	commitments: string[];
	proofOfKnowledge: string | null;
	transportPublicKey: string | null;
}

export interface ElectionKey {
	holder: 'server' | 'board';
	publicKey: string;
	attempt: number;
	threshold: number;
	members: KeyMember[];
}

export interface Configuration {
	formatVersion: typeof FORMAT_VERSION;
	electionId: string;
	organisationName: string;
	title: string;
	timeZone: string;
	opensAt: string;
	closesAt: string;
	allowWriteIns: boolean;
	randomCandidateOrder: boolean;
	quorum: Quorum | null;
	registrationFields: RegistrationField[];
	offices: Office[];
	key: ElectionKey;
}

/** A configuration with the seal that this device computed from its text. */
export interface SealedConfiguration {
	configuration: Configuration;
	configSeal: string;
}
