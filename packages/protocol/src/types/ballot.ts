export interface BallotOffice {
	officeId: string;
	approvedOptionIds: string[];
	unapprovedOptionIds: string[];
	/** Hex of A ‖ B for each option: approved first, then unapproved. */
	ciphertexts: string;
}

export interface ProposedWriteIn {
	officeId: string;
	name: string;
}

/** The ballot as it is cast. */
export interface Ballot {
	offices: BallotOffice[];
	proofs: string;
	writeIns: ProposedWriteIn[];
}

/** The ballot as it is published; its proofs are in a separate page. */
export interface PublishedBallot {
	receiptHash: string;
	offices: BallotOffice[];
}

/** The moderation state of one office, as the server gives it to a voter. */
export interface OfficeWriteIns {
	officeId: string;
	approved: { optionId: string; name: string }[];
	pendingOptionIds: string[];
	rejectedOptionIds: string[];
}

/** A voter's choices in one office. An office without a selection is blank. */
export interface OfficeSelection {
	officeId: string;
	/** Candidate ids, approved write-in ids, or one of `yes`, `no` and `abstain`. */
	optionIds: string[];
	/** The text of the write-in field; ignored when blank. */
	writeInName?: string;
}
