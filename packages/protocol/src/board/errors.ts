export type BoardErrorCode =
	// Key generation
	| 'wrong_board'
	| 'own_package_replaced'
	| 'wrong_commitment_count'
	| 'invalid_package'
	| 'transcript_changed'
	| 'missing_sub_share'
	| 'invalid_sub_share'
	// Stored and moved shares
	| 'wrong_passphrase'
	| 'wrong_transfer_code'
	| 'invalid_transfer_blob'
	| 'key_changed'
	| 'invalid_share'
	// Decryption
	| 'configuration_changed'
	| 'election_cancelled'
	| 'extension_missing'
	| 'early_close'
	| 'different_tally'
	| 'totals_scan_not_allowed'
	| 'scanned_totals_differ';

/** A check on a board member's device failed. `accountId` names the member at fault, if any. */
export class BoardError extends Error {
	constructor(
		readonly code: BoardErrorCode,
		message: string,
		readonly accountId: string | null = null,
	) {
		super(`${code}: ${message}`);
	}
}
