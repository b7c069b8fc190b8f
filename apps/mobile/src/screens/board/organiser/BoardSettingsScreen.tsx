import {
	type BoardProgress,
	hasErrorCode,
	useConfigureBoardMutation,
	useGetBoardQuery,
} from '@tallyseal/api';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
	Banner,
	Button,
	ErrorBanner,
	Note,
	QueryState,
	RowGroup,
	Screen,
	Section,
	Stepper,
	useConfirm,
	useLeaveConfirmation,
} from '../../../components';
import { useAction, useErrorMessage } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/types';
import { useRootNavigation } from '../../../navigation/use-root-navigation';
import { MIN_THRESHOLD, proposeThreshold } from './board-settings';
import { MemberPicker } from './MemberPicker';

function SettingsForm({
	electionId,
	board,
}: {
	electionId: string;
	board: BoardProgress | null;
}): ReactElement {
	const { t } = useTranslation('board');
	const navigation = useRootNavigation();
	const confirm = useConfirm();
	const getErrorMessage = useErrorMessage();
	const [configureBoard, { error: requestError, originalArgs }] = useConfigureBoardMutation();
	const savedEmails = board?.members.flatMap(({ email }) => email ?? []) ?? [];
	const [emails, setEmails] = useState(savedEmails);
	const [chosenThreshold, setChosenThreshold] = useState(board?.threshold);
	const size = emails.length;
	const maxThreshold = Math.max(MIN_THRESHOLD, size);
	const threshold = Math.min(chosenThreshold ?? proposeThreshold(size), maxThreshold);
	const { allowLeaving } = useLeaveConfirmation(
		emails.join() !== savedEmails.join() || chosenThreshold !== board?.threshold,
	);
	const lostShareWarning =
		threshold === size
			? t('settings.everyoneNeeded')
			: t('settings.lostShares', { count: size - threshold, threshold });

	const fieldErrors = hasErrorCode(requestError, 'invalid_input')
		? (requestError.params.fields as Record<string, unknown>)
		: null;
	function getEmailError(email: string): string | undefined {
		const error = fieldErrors?.[`emails.${originalArgs?.boardSettings.emails.indexOf(email)}`];
		return error ? getErrorMessage(error) : undefined;
	}

	/** Resolves to false if the organiser declines the restart that the change needs. */
	async function saveSettings(allowRestart: boolean): Promise<boolean> {
		const boardSettings = { threshold, emails, allowRestart };
		try {
			await configureBoard({ electionId, boardSettings }).unwrap();
			return true;
		} catch (error) {
			if (!hasErrorCode(error, 'board_restart_required')) {
				throw error;
			}
		}
		const isRestartConfirmed = await confirm({
			title: t('progress.restartTitle'),
			message: t('settings.restartMessage'),
			confirmLabel: t('progress.restartConfirm'),
			destructive: true,
		});
		return isRestartConfirmed && saveSettings(true);
	}
	const saving = useAction(async () => {
		const isConfirmed = await confirm({
			title: t('settings.confirmTitle', { threshold, size }),
			message: lostShareWarning,
			confirmLabel: t('settings.confirmLabel'),
		});
		if (isConfirmed && (await saveSettings(false))) {
			allowLeaving();
			navigation.goBack();
		}
	});

	return (
		<Screen
			leading="close"
			title={t('settings.title')}
			footer={
				<>
					<ErrorBanner error={saving.error} />
					<Button
						label={t(board ? 'settings.save' : 'settings.create')}
						disabled={size < MIN_THRESHOLD}
						busy={saving.isRunning}
						onPress={saving.run}
					/>
				</>
			}
		>
			<Note icon="key">{t('settings.description')}</Note>
			<MemberPicker emails={emails} getError={getEmailError} onChange={setEmails} />
			<Section title={t('settings.opening')}>
				{size < MIN_THRESHOLD ? (
					<Banner tone="primary" message={t('settings.tooFew')} />
				) : (
					<>
						<RowGroup>
							<Stepper
								title={t('settings.threshold')}
								subtitle={t('settings.thresholdHint', { threshold, size })}
								value={threshold}
								min={MIN_THRESHOLD}
								max={maxThreshold}
								onChange={setChosenThreshold}
							/>
						</RowGroup>
						<Banner
							tone={threshold === size ? 'warning' : 'primary'}
							icon="triangle-exclamation"
							message={lostShareWarning}
						/>
						{threshold * 2 <= size && <Note icon="circle-info">{t('settings.minority')}</Note>}
					</>
				)}
			</Section>
		</Screen>
	);
}

export function BoardSettingsScreen({ route }: ScreenProps<'BoardSettings'>): ReactElement {
	const { t } = useTranslation('board');
	const { electionId } = route.params;
	const query = useGetBoardQuery({ electionId });
	if (query.currentData !== undefined) {
		return <SettingsForm electionId={electionId} board={query.currentData} />;
	}
	return (
		<Screen leading="close" title={t('settings.title')}>
			<QueryState query={query}>{() => null}</QueryState>
		</Screen>
	);
}
