import { useIsFocused } from '@react-navigation/native';
import { useLookUpCredentialMutation } from '@tallyseal/api';
import { CREDENTIAL_LENGTH } from '@tallyseal/protocol';
import { useEffect, useState } from 'react';

import { useIsOnline } from '../../../hooks';
import { openVoterSession, type VoterSession } from '../voter-session';

type CredentialLookup =
	| { status: 'incomplete' | 'loading' | 'sealMismatch' }
	| { status: 'failed'; error: unknown }
	| { status: 'found'; session: VoterSession };

/** Looks `credential` up once it is complete, and again on focus, on reconnection and on `refresh`. */
export function useCredentialLookup(credential: string): {
	lookup: CredentialLookup;
	refresh: () => void;
} {
	const [lookUpCredential] = useLookUpCredentialMutation();
	const [result, setResult] = useState<{ credential: string; lookup: CredentialLookup } | null>(
		null,
	);
	const [refreshCount, setRefreshCount] = useState(0);
	const isFocused = useIsFocused();
	const isOnline = useIsOnline();
	const isComplete = credential.length === CREDENTIAL_LENGTH;

	useEffect(() => {
		if (!isComplete || !isFocused) {
			return;
		}
		let isCurrent = true;
		void lookUpCredential({ credentialLookup: { credential } }).then(({ data, error }) => {
			if (!isCurrent) {
				return;
			}
			if (data === undefined) {
				setResult({ credential, lookup: { status: 'failed', error } });
				return;
			}
			const session = openVoterSession(credential, data);
			setResult({
				credential,
				lookup: session ? { status: 'found', session } : { status: 'sealMismatch' },
			});
		});
		return () => {
			isCurrent = false;
		};
	}, [credential, isComplete, isFocused, isOnline, refreshCount, lookUpCredential]);

	const currentLookup: CredentialLookup =
		result?.credential === credential ? result.lookup : { status: 'loading' };
	return {
		lookup: isComplete ? currentLookup : { status: 'incomplete' },
		refresh: () => {
			if (currentLookup.status !== 'found') {
				setResult(null);
			}
			setRefreshCount((count) => count + 1);
		},
	};
}
