import type { BoardMemberProgress, BoardMembership, BoardProgress } from '@tallyseal/api';
import type { BoardTranscript } from '@tallyseal/protocol';
import type { KeyStore, StoredKey } from './key/key-store';
import type { Lockout } from './key/lockout';

/** The signed-in member's board as the server reports it, and their key on this device. */
export interface MemberContext {
	accountId: string;
	membership: BoardMembership;
	board: BoardProgress;
	member: BoardMemberProgress;
	transcript: BoardTranscript;
	keyStore: KeyStore;
	/** This device's secrets for the current attempt. */
	storedKey: StoredKey | undefined;
	lockout: Lockout;
	refetch: () => unknown;
}

export interface MemberProps {
	context: MemberContext;
}
