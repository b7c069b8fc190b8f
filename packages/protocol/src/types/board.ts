/** What a member uploads in step 1 of key generation. */
export interface BoardPackage {
	accountId: string;
	commitments: string[];
	proofOfKnowledge: string;
	transportPublicKey: string;
}

/** All of step 1, which the fingerprint covers. */
export interface BoardTranscript {
	electionId: string;
	attempt: number;
	threshold: number;
	members: BoardPackage[];
}

export interface EncryptedSubShare {
	senderAccountId: string;
	recipientAccountId: string;
	ciphertext: string;
}

export interface PartialDecryption {
	accountId: string;
	/** Hex of D ‖ a ‖ b ‖ z for each total; null where the total's A is the identity. */
	factors: (string | null)[];
}
