import type { PassphraseKey } from '@tallyseal/protocol';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, Spinner } from '../../../components';
import { useAction } from '../../../hooks';
import { useAppDispatch } from '../../../store';
import type { SetupStage } from '../board-progress';
import { BoardErrorBanner } from '../BoardErrorBanner';
import type { MemberProps } from '../member-context';
import { runSetupStep } from './setup-steps';
import { SetupScreen } from './SetupScreen';

interface StepViewProps extends MemberProps {
	step: SetupStage;
	passphraseKey: PassphraseKey;
}

/** Runs `step` once on mount, and again when the member retries. */
export function StepView({ context, step, passphraseKey }: StepViewProps): ReactElement {
	const { t } = useTranslation('board');
	const dispatch = useAppDispatch();
	const { run, error } = useAction(async () => {
		try {
			await dispatch(runSetupStep(step, context, passphraseKey));
		} catch (reason) {
			// The server may have stored a request whose reply was lost.
			context.refetch();
			throw reason;
		}
	});
	const startStep = useEffectEvent(run);
	useEffect(() => void startStep(), []);

	return (
		<SetupScreen context={context}>
			{error ? (
				<BoardErrorBanner board={context.board} error={error} onRetry={run} />
			) : (
				<RowGroup>
					<ListRow
						leading={<Spinner />}
						title={t(`setup.working.${step}`)}
						subtitle={t('setup.workingHint')}
					/>
				</RowGroup>
			)}
		</SetupScreen>
	);
}
