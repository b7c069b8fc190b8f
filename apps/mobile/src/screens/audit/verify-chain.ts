import { api, type ChainVerification } from '@tallyseal/api';
import type { AppThunk } from '../../store';
import { auditHeadVerified, selectAuditHead } from '../../store/audit-head-slice';

/** Verifies the chain against the head that this phone remembers, and advances that head. */
export function verifyChain(): AppThunk<Promise<ChainVerification>> {
	return async (dispatch, getState) => {
		const knownHead = selectAuditHead(getState());
		const request = dispatch(
			api.endpoints.verifyAuditChain.initiate(
				{ knownSeq: knownHead?.seq, knownHash: knownHead?.hash },
				{ forceRefetch: true },
			),
		);
		const verification = await request.unwrap().finally(() => request.unsubscribe());
		// After a fault the old head stays, because it is the evidence.
		if (verification.fault === null && verification.head !== null) {
			dispatch(auditHeadVerified(verification.head));
		}
		return verification;
	};
}
