import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/types';
import { SETUP_STAGES } from './board-progress';
import { CeremonyView } from './ceremony/CeremonyView';
import { FinishedView } from './key/FinishedView';
import { KeyView } from './key/KeyView';
import { MissingKeyView } from './key/MissingKeyView';
import type { MemberProps } from './member-context';
import { MemberLoader } from './MemberLoader';
import { SetupView } from './setup/SetupView';

function MemberView({ context }: MemberProps): ReactElement {
	const { board, member, storedKey } = context;
	const isConfirmedOnServer = member.completedStepCount === SETUP_STAGES.length;
	if (board.stage === 'opened' || board.stage === 'cancelled' || member.status === 'submitted') {
		return <FinishedView context={context} />;
	}
	const isKeyMissing = isConfirmedOnServer
		? storedKey?.kind !== 'share'
		: storedKey === undefined && member.completedStepCount > 0;
	if (isKeyMissing) {
		return <MissingKeyView context={context} canReceive={isConfirmedOnServer} />;
	}
	if (storedKey?.kind !== 'share' || !storedKey.isConfirmed || !isConfirmedOnServer) {
		return <SetupView context={context} />;
	}
	return board.stage === 'decryption' ? (
		<CeremonyView context={context} shareState={storedKey.state} />
	) : (
		<KeyView context={context} fingerprint={storedKey.state.fingerprint} />
	);
}

/** A member's one screen for an election: it shows whatever is next for them. */
export function BoardElectionScreen({ route }: ScreenProps<'BoardElection'>): ReactElement {
	const { t } = useTranslation('board');
	return (
		<MemberLoader electionId={route.params.electionId} title={t('key.title')}>
			{(context) => <MemberView context={context} />}
		</MemberLoader>
	);
}
