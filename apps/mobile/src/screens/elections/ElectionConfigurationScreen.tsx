import {
	type DraftOffice,
	type ElectionDraft,
	type ElectionOverview,
	useGetDraftQuery,
	useGetElectionOverviewQuery,
} from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
	Avatar,
	Button,
	ButtonRow,
	Card,
	HashBlock,
	List,
	ListRow,
	Note,
	QueryState,
	Row,
	RowGroup,
	Screen,
	Section,
	Stack,
	Text,
} from '../../components';
import { useIsOrganiser } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { describeField, describeOffice } from '../editor/describe-draft';
import { SettingsSection } from '../editor/SettingsSection';
import { useDraftActions } from '../editor/use-draft-actions';
import { usePhotoUri } from '../editor/use-photo-uri';
import { VotingPeriodCard } from '../editor/VotingPeriodCard';

function OfficeCard({ office }: { office: DraftOffice }): ReactElement {
	const { t } = useTranslation('editor');
	const getPhotoUri = usePhotoUri();
	return (
		<Card>
			<Stack gap="sm">
				<Stack gap="none">
					<Text variant="rowTitle">{office.title}</Text>
					<Text variant="supporting" color="textSecondary">
						{describeOffice(t, office)}
					</Text>
				</Stack>
				{office.motion && <Text>{office.motion.text}</Text>}
				{office.candidates.map((candidate) => (
					<Row key={candidate.id} gap="md">
						<Avatar name={candidate.name} photoUri={getPhotoUri(candidate)} size={32} />
						<Stack fill>
							<Text>{candidate.name}</Text>
						</Stack>
					</Row>
				))}
			</Stack>
		</Card>
	);
}

function SealSection({ configSeal }: { configSeal: string }): ReactElement {
	const { t } = useTranslation('console');
	return (
		<Section title={t('configuration.seal')}>
			<Card>
				<HashBlock value={configSeal} />
				<Note icon="lock">{t('configuration.sealHint')}</Note>
			</Card>
		</Section>
	);
}

function ConfigurationList({
	draft,
	election,
}: {
	draft: ElectionDraft;
	election: ElectionOverview;
}): ReactElement {
	const { t } = useTranslation('editor');
	const { opensAt, closesAt, configSeal, boardThreshold, boardSize } = election;
	return (
		<List
			items={draft.offices}
			appearance="cards"
			getKey={({ id }) => id}
			getSectionTitle={() => t('publish.ballot')}
			renderItem={(office) => <OfficeCard office={office} />}
			header={
				opensAt &&
				closesAt && (
					<VotingPeriodCard opensAt={opensAt} closesAt={closesAt} timeZone={draft.timeZone} />
				)
			}
			footer={
				<>
					{draft.registrationFields.length > 0 && (
						<Section title={t('fields.title')}>
							<RowGroup>
								{draft.registrationFields.map((field) => (
									<ListRow key={field.id} title={field.label} subtitle={describeField(t, field)} />
								))}
							</RowGroup>
						</Section>
					)}
					<SettingsSection draft={draft} boardThreshold={boardThreshold} boardSize={boardSize} />
					{configSeal && <SealSection configSeal={configSeal} />}
				</>
			}
		/>
	);
}

/** What Publish froze, read-only. */
export function ElectionConfigurationScreen({
	route,
}: ScreenProps<'ElectionConfiguration'>): ReactElement {
	const { t } = useTranslation('console');
	const { electionId } = route.params;
	const isOrganiser = useIsOrganiser();
	const { previewBallot, duplicateElection } = useDraftActions();
	const overviewQuery = useGetElectionOverviewQuery({ electionId });
	const draftQuery = useGetDraftQuery({ electionId });
	const draft = draftQuery.currentData?.draft;
	return (
		<Screen
			title={t('configuration.title')}
			subtitle={draft?.title}
			body="list"
			footer={
				draft && (
					<ButtonRow>
						<Button
							variant="outline"
							icon="eye"
							label={t('configuration.preview')}
							onPress={() => previewBallot(draft)}
						/>
						{isOrganiser && (
							<Button
								variant="outline"
								icon="clone"
								label={t('configuration.duplicate')}
								onPress={() => duplicateElection(draft)}
							/>
						)}
					</ButtonRow>
				)
			}
		>
			<QueryState query={overviewQuery}>
				{(election) => (
					<QueryState query={draftQuery}>
						{(saved) => <ConfigurationList draft={saved.draft} election={election} />}
					</QueryState>
				)}
			</QueryState>
		</Screen>
	);
}
