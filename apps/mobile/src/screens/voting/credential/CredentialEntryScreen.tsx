import { hasErrorCode, parseAppLink } from '@tallyseal/api';
import { CREDENTIAL_LENGTH } from '@tallyseal/protocol';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import {
	Banner,
	Button,
	Card,
	CodeField,
	ErrorBanner,
	ListRow,
	Note,
	RowGroup,
	sanitiseCodeInput,
	Screen,
	Skeleton,
	Strong,
	useAnnouncement,
} from '../../../components';
import { useErrorMessage, useIsOnline } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/types';
import { useRootNavigation } from '../../../navigation/use-root-navigation';
import { useScreenPrivacy } from '../../../services';
import { useAppSelector } from '../../../store';
import { selectReceipts } from '../../../store/receipts-slice';
import { useReceiptRecovery } from '../receipts/receipt-recovery';
import { getVotingPhase, type VoterSession } from '../voter-session';
import { AmendmentBanners } from './AmendmentBanners';
import { ElectionCard } from './ElectionCard';
import { useCredentialLookup } from './use-credential-lookup';

function extractCredential(text: string): string {
	const link = parseAppLink(text);
	return link?.kind === 'credential' ? (link.code ?? '') : text;
}

/** Says why the voter cannot start, or nothing if they can. */
function RefusalBanner({ session }: { session: VoterSession }): ReactElement | null {
	const { t } = useTranslation('voting');
	const phase = getVotingPhase(session);
	const reason = session.hasVoted && phase !== 'cancelled' ? 'voted' : phase;
	useAnnouncement(reason === 'open' ? t('entry.found') : t(`entry.refusals.${reason}.title`));
	if (reason === 'open') {
		return null;
	}
	return (
		<Banner
			tone={reason === 'voted' ? 'success' : 'primary'}
			title={t(`entry.refusals.${reason}.title`)}
			message={t(`entry.refusals.${reason}.message`)}
		/>
	);
}

function MainAction({ session }: { session?: VoterSession }): ReactElement {
	const { t } = useTranslation('voting');
	const navigation = useRootNavigation();
	if (session?.state === 'tallied' || session?.state === 'certified') {
		const { electionId } = session.sealed.configuration;
		return (
			<Button
				icon="shield-halved"
				label={t('seeResult')}
				onPress={() => navigation.navigate('Verification', { electionId })}
			/>
		);
	}
	const canStart = session?.state === 'open' && !session.hasVoted;
	return (
		<Button
			label={t('entry.start')}
			disabled={!canStart}
			onPress={() => session && navigation.navigate('Ballot', { session })}
		/>
	);
}

export function CredentialEntryScreen({
	navigation,
	route,
}: ScreenProps<'CredentialEntry'>): ReactElement {
	const { t } = useTranslation('voting');
	const getErrorMessage = useErrorMessage();
	const isOnline = useIsOnline();
	const linkedCode = route.params?.code;
	const [credential, setCredential] = useState(() =>
		sanitiseCodeInput(linkedCode ?? '', CREDENTIAL_LENGTH),
	);
	const { lookup, refresh } = useCredentialLookup(credential);
	const hasReceipts = useAppSelector(selectReceipts).length > 0;
	useScreenPrivacy();
	useReceiptRecovery();

	const session = lookup.status === 'found' ? lookup.session : undefined;
	const error = lookup.status === 'failed' ? lookup.error : undefined;
	const isUnknown = hasErrorCode(error, 'unknown_credential');
	const isFound = session !== undefined;
	useEffect(() => {
		if (isFound) {
			Keyboard.dismiss();
		}
	}, [isFound]);

	return (
		<Screen
			heading={t('entry.title')}
			description={t('entry.description')}
			offlineNotice={{ title: t('offline.title'), message: t('offline.entry') }}
			footer={<MainAction session={session} />}
		>
			<Card>
				<CodeField
					label={t('entry.code')}
					symbolCount={CREDENTIAL_LENGTH}
					value={credential}
					onChangeCode={setCredential}
					extractCode={extractCredential}
					autoFocus={!linkedCode}
					error={isUnknown ? getErrorMessage(error) : undefined}
				/>
				{session && (
					<Note icon="circle-check" tone="success">
						{t(
							session.state === 'open' && !session.hasVoted ? 'entry.foundNotVoted' : 'entry.found',
						)}
					</Note>
				)}
			</Card>
			{lookup.status === 'loading' && <Skeleton shape="cards" count={1} />}
			{lookup.status === 'sealMismatch' && (
				<Banner
					tone="error"
					title={t('entry.sealMismatch.title')}
					message={t('entry.sealMismatch.message')}
				/>
			)}
			{isOnline && !isUnknown && <ErrorBanner error={error} onRetry={refresh} />}
			{session && (
				<>
					<RefusalBanner session={session} />
					<ElectionCard session={session} onPhaseEnd={refresh} />
					<AmendmentBanners session={session} />
				</>
			)}
			<Banner
				icon="lock"
				message={
					<>
						<Strong color="primary">{t('entry.secretTitle')}</Strong> {t('entry.secretMessage')}
					</>
				}
			/>
			{(!session || hasReceipts) && (
				<RowGroup>
					{!session && (
						<ListRow
							icon="envelope"
							title={t('entry.lostCode')}
							subtitle={t('entry.lostCodeHint')}
							onPress={() => navigation.navigate('LostCode')}
						/>
					)}
					{hasReceipts && (
						<ListRow
							icon="receipt"
							title={t('receipts.title')}
							subtitle={t('receipts.hint')}
							onPress={() => navigation.navigate('Receipts')}
						/>
					)}
				</RowGroup>
			)}
		</Screen>
	);
}
