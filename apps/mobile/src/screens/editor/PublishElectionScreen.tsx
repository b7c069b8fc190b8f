import {
	hasErrorCode,
	useGetDraftQuery,
	useGetPublicationSummaryQuery,
	usePublishElectionMutation,
} from '@tallyseal/api';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
	Banner,
	Button,
	EmptyState,
	ErrorBanner,
	LinkButton,
	ListRow,
	Note,
	QueryState,
	RowGroup,
	Screen,
	Section,
	Skeleton,
	useToast,
} from '../../components';
import { useIsOnline } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { describeOffice, getOfficeTitle } from './describe-draft';
import { ReconnectBanner } from './ReconnectBanner';
import { SettingsSection } from './SettingsSection';
import { useDraftActions } from './use-draft-actions';
import { VotingPeriodCard } from './VotingPeriodCard';

/** Shows the server's copy of the draft, and publishes exactly the revision that it shows. */
export function PublishElectionScreen({
	route,
	navigation,
}: ScreenProps<'PublishElection'>): ReactElement {
	const { t } = useTranslation('editor');
	const { electionId } = route.params;
	const showToast = useToast();
	const isOnline = useIsOnline();
	const { previewBallot } = useDraftActions();
	const [publishElection, publication] = usePublishElectionMutation();
	const summaryQuery = useGetPublicationSummaryQuery({ electionId });
	const draftQuery = useGetDraftQuery({ electionId });
	const summary = summaryQuery.currentData;
	const saved = draftQuery.currentData;
	const isPublished = publication.isSuccess || (saved !== undefined && saved.state !== 'draft');
	const isCurrent =
		summary?.revision === route.params.revision && saved?.revision === route.params.revision;
	const hasChanged = Math.max(summary?.revision ?? 0, saved?.revision ?? 0) > route.params.revision;
	const [problem] = summary?.problems ?? [];

	// Also reached when the reply to Publish was lost, or another organiser published first.
	useEffect(() => {
		if (isPublished) {
			showToast(t('publish.done'));
			navigation.reset({
				index: 1,
				routes: [{ name: 'Console' }, { name: 'ElectionOverview', params: { electionId } }],
			});
		}
	}, [electionId, isPublished, navigation, showToast, t]);

	const publishRevision = async (): Promise<void> => {
		const { error } = await publishElection({
			electionId,
			publicationRequest: { revision: route.params.revision },
		});
		if (error) {
			await draftQuery.refetch();
		}
	};

	if (hasChanged) {
		return (
			<Screen title={t('publish.title')}>
				<EmptyState
					icon="triangle-exclamation"
					tone="warning"
					title={t('conflict.changed.title')}
					message={t('publish.changed')}
					action={{ label: t('publish.backToDraft'), onPress: () => navigation.goBack() }}
				/>
			</Screen>
		);
	}
	return (
		<Screen
			title={t('publish.title')}
			heading={saved?.draft.title}
			description={t('publish.description')}
			offlineNotice={false}
			footer={
				<>
					{!isOnline || hasErrorCode(publication.error, 'network_error') ? (
						<ReconnectBanner />
					) : (
						<ErrorBanner error={publication.error ?? problem} />
					)}
					<Button
						icon="lock"
						label={t('publish.confirm')}
						disabled={!isOnline || !isCurrent}
						busy={publication.isLoading}
						onPress={publishRevision}
					/>
				</>
			}
		>
			<QueryState query={summaryQuery}>
				{({ opensAt, closesAt, checkedAt, voterCount, boardThreshold, boardSize }) => (
					<QueryState query={draftQuery}>
						{({ draft }) =>
							!isCurrent || !opensAt || !closesAt ? (
								<Skeleton />
							) : (
								<>
									<VotingPeriodCard
										opensAt={opensAt}
										closesAt={closesAt}
										timeZone={draft.timeZone}
										now={checkedAt}
									/>
									<Banner tone="warning" icon="lock" message={t('publish.freezeWarning')} />
									<Note icon="envelope">
										{voterCount > 0
											? t('publish.voterCount', { count: voterCount })
											: t(
													draft.allowSelfRegistration
														? 'publish.noVotersOpen'
														: 'publish.noVotersClosed',
												)}
									</Note>
									<Section
										title={t('publish.ballot')}
										action={
											<LinkButton
												icon="eye"
												label={t('preview')}
												onPress={() => previewBallot(draft)}
											/>
										}
									>
										<RowGroup>
											{draft.offices.map((office) => (
												<ListRow
													key={office.id}
													title={getOfficeTitle(t, office)}
													subtitle={describeOffice(t, office)}
												/>
											))}
										</RowGroup>
									</Section>
									<SettingsSection
										draft={draft}
										boardThreshold={boardThreshold}
										boardSize={boardSize}
									/>
								</>
							)
						}
					</QueryState>
				)}
			</QueryState>
		</Screen>
	);
}
