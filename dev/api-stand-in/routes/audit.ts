import type { AuditEntryDetails, ChainFault } from '@tallyseal/api';
import { defineState, type StandInRoutes } from '../route';
import { requireActor } from './accounts';

/** The stand-in writes no entries: a test adds them, oldest first. */
export const getAuditState = defineState(() => ({ entries: [] as AuditEntryDetails[] }));

export const auditRoutes: StandInRoutes = {
	listAuditEntries({ maxSeq = Infinity }, context, sessionToken) {
		requireActor(context, sessionToken, 'organiser', 'observer');
		const items = getAuditState(context).entries.filter(({ seq }) => seq <= maxSeq);
		return { items: items.reverse(), nextCursor: null };
	},
	verifyAuditChain({ knownSeq }, context, sessionToken) {
		requireActor(context, sessionToken, 'organiser', 'observer');
		const { entries } = getAuditState(context);
		const altered = entries.find(({ hash, recomputedHash }) => hash !== recomputedHash);
		const last = entries.filter(({ seq }) => seq < (altered?.seq ?? Infinity)).at(-1);
		const nextSeq = (last?.seq ?? 0) + 1;
		let fault: ChainFault | null = null;
		if (altered || (knownSeq ?? 0) >= nextSeq) {
			fault = { seq: nextSeq, kind: altered ? 'entry_altered' : 'tail_removed' };
		}
		return { head: last ? { seq: last.seq, hash: last.hash } : null, fault };
	},
};
