import type { OfficeSelection } from '@tallyseal/protocol';
import { useEffect, useRef, useState } from 'react';

import { useAppDispatch } from '../../../store';
import type { VoterSession } from '../voter-session';
import { type BallotBuilder, createBallotBuilder } from './ballot-builder';
import type { CastState } from './cast-state';
import { sendBallot } from './send-ballot';

/** Encrypts and sends a ballot when the voter asks. It never retries or queues by itself. */
export function useCastBallot(session: VoterSession): {
	castState: CastState;
	castBallot: (selections: OfficeSelection[]) => Promise<void>;
} {
	const dispatch = useAppDispatch();
	const [castState, setCastState] = useState<CastState>({ status: 'idle' });
	const builderRef = useRef<BallotBuilder>(null);
	const sentReceiptHashesRef = useRef(new Set<string>());
	const isCastingRef = useRef(false);

	useEffect(() => {
		const builder = createBallotBuilder(session);
		builderRef.current = builder;
		return builder.discard;
	}, [session]);

	const castBallot = async (selections: OfficeSelection[]): Promise<void> => {
		if (builderRef.current === null || isCastingRef.current) {
			return;
		}
		isCastingRef.current = true;
		setCastState({ status: 'encrypting' });
		try {
			const built = await builderRef.current.build(selections);
			setCastState({ status: 'sending' });
			setCastState(
				await dispatch(
					sendBallot(session, built, sentReceiptHashesRef.current.add(built.receiptHash)),
				),
			);
		} catch (error) {
			setCastState({ status: 'failed', error });
		} finally {
			isCastingRef.current = false;
		}
	};

	return { castState, castBallot };
}
