import { hasErrorCode, useGetBoardMembershipQuery } from '@tallyseal/api';
import { Fragment, type ReactElement, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ErrorState, Screen, Skeleton } from '../../components';
import { useScreenPrivacy } from '../../services';
import { useAppSelector } from '../../store';
import { selectAccount } from '../../store/session-slice';
import { findMember } from './board-progress';
import { ConflictView } from './key/ConflictView';
import { compareWithStoredKeys, observePublication } from './key/observation';
import { useStoredKeys } from './key/use-stored-keys';
import type { MemberContext } from './member-context';

interface MemberLoaderProps {
	electionId: string;
	title: string;
	/** Draws the whole screen. Its state is discarded when the board restarts. */
	children: (context: MemberContext) => ReactElement;
}

/** Loads a member's board and key, and lets the key remember what the server has published. */
export function MemberLoader(props: MemberLoaderProps): ReactElement {
	// The keys that were loaded for one `electionId` must never be used with another.
	return <ElectionMemberLoader key={props.electionId} {...props} />;
}

function ElectionMemberLoader({ electionId, title, children }: MemberLoaderProps): ReactElement {
	const { t } = useTranslation('board');
	useScreenPrivacy();
	const accountId = useAppSelector(selectAccount)?.id ?? '';
	const query = useGetBoardMembershipQuery({ electionId });
	const { keyStore, storedKeys, ...keysQuery } = useStoredKeys({ accountId, electionId });
	const membership = query.currentData;
	const attempt = membership?.board.attempt;
	const publication = membership?.publication ?? null;

	const observation = useMemo(
		() =>
			attempt && storedKeys
				? compareWithStoredKeys(attempt, publication, storedKeys.keysByAttempt)
				: null,
		[attempt, publication, storedKeys],
	);
	useEffect(() => {
		if (attempt && publication && observation?.isStateOutdated) {
			// After a failure, the next visit or the decryption stores the same facts.
			keyStore
				.updateShare(attempt, ({ state }) => ({ state: observePublication(state, publication) }))
				.catch(() => undefined);
		}
	}, [attempt, publication, observation, keyStore]);

	const member = membership && findMember(membership.board, accountId);
	if (hasErrorCode(query.error, 'not_found') || (membership && !member)) {
		return (
			<Screen title={title}>
				<EmptyState icon="users" title={t('notMember.title')} message={t('notMember.message')} />
			</Screen>
		);
	}
	if (!membership || !member || !storedKeys) {
		const error = keysQuery.error ?? (query.isFetching ? undefined : query.error);
		const retry = keysQuery.error ? keysQuery.reload : query.refetch;
		return (
			<Screen title={title}>
				{error ? <ErrorState error={error} onRetry={retry} /> : <Skeleton shape="cards" />}
			</Screen>
		);
	}
	const { board, packages } = membership;
	const context: MemberContext = {
		accountId,
		membership,
		board,
		member,
		transcript: {
			electionId,
			attempt: board.attempt,
			threshold: board.threshold,
			members: packages,
		},
		keyStore,
		storedKey: storedKeys.keysByAttempt[board.attempt],
		lockout: storedKeys.lockout,
		refetch: query.refetch,
	};
	if (observation?.conflict) {
		return <ConflictView context={context} conflict={observation.conflict} />;
	}
	return <Fragment key={board.attempt}>{children(context)}</Fragment>;
}
