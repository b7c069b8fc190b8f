import {
	type RollSummary,
	useGetRollSummaryQuery,
	useUpdateSelfRegistrationMutation,
} from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
	Button,
	Card,
	EmptyState,
	Inset,
	Note,
	QrCode,
	QueryState,
	RowGroup,
	Screen,
	SwitchRow,
	Text,
	useOutcomeToast,
	useToast,
} from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services';
import { isBeforeClose } from '../elections/election-state';

function RegistrationLink({ url }: { url: string }): ReactElement {
	const { t } = useTranslation(['registration', 'common']);
	const { clipboard } = useServices();
	const showToast = useToast();

	async function copyLink(): Promise<void> {
		await clipboard.setText(url);
		showToast(t('common:copied'));
	}

	return (
		<Card>
			<Text role="heading" variant="rowTitle" align="center">
				{t('share.scan')}
			</Text>
			<QrCode value={url} label={t('share.qrLabel')} />
			<Inset>
				<Text selectable variant="supporting" align="center" testID="registration-link">
					{url}
				</Text>
			</Inset>
			<Button compact variant="tonal" icon="copy" label={t('share.copy')} onPress={copyLink} />
		</Card>
	);
}

function RegistrationSwitch({
	electionId,
	summary,
}: {
	electionId: string;
	summary: RollSummary;
}): ReactElement {
	const { t } = useTranslation('registration');
	const showOutcome = useOutcomeToast();
	const [updateSelfRegistration, { isLoading }] = useUpdateSelfRegistrationMutation();
	return (
		<RowGroup>
			<SwitchRow
				title={t('share.allow')}
				subtitle={t(summary.allowSelfRegistration ? 'share.allowOn' : 'share.allowOff')}
				value={summary.allowSelfRegistration}
				disabled={isLoading}
				onChange={(isAllowed) =>
					void showOutcome(
						updateSelfRegistration({ electionId, selfRegistrationUpdate: { isAllowed } }).unwrap(),
						() => t(isAllowed ? 'share.turnedOn' : 'share.turnedOff'),
					)
				}
			/>
		</RowGroup>
	);
}

export function RegistrationShareScreen({ route }: ScreenProps<'RegistrationShare'>): ReactElement {
	const { electionId } = route.params;
	const { t } = useTranslation('registration');
	const { sharing } = useServices();
	const query = useGetRollSummaryQuery({ electionId });
	const summary = query.currentData;
	const isLinkActive =
		summary !== undefined && isBeforeClose(summary.state) && summary.allowSelfRegistration;

	function renderContent(loadedSummary: RollSummary): ReactElement {
		if (!isBeforeClose(loadedSummary.state)) {
			const reason = loadedSummary.state === 'draft' ? 'draft' : 'closed';
			return (
				<EmptyState
					icon="qrcode"
					title={t(`share.${reason}.title`)}
					message={t(`share.${reason}.message`)}
				/>
			);
		}
		return (
			<>
				<RegistrationSwitch electionId={electionId} summary={loadedSummary} />
				{isLinkActive && <RegistrationLink url={loadedSummary.registrationUrl} />}
				{isLinkActive && <Note icon="user-check">{t('share.approvalNote')}</Note>}
			</>
		);
	}

	return (
		<Screen
			title={t('share.title')}
			subtitle={summary?.title}
			onRefresh={query.refetch}
			footer={
				isLinkActive && (
					<Button
						icon="arrow-up-from-bracket"
						label={t('share.submit')}
						onPress={() =>
							sharing.shareText(
								t('share.text', { title: summary.title, url: summary.registrationUrl }),
							)
						}
					/>
				)
			}
		>
			<QueryState query={query}>{renderContent}</QueryState>
		</Screen>
	);
}
