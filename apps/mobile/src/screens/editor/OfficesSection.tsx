import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
	Avatar,
	LinkButton,
	ListRow,
	Row,
	RowGroup,
	Section,
	Text,
	useScaledWidth,
} from '../../components';
import { useRootNavigation } from '../../navigation/use-root-navigation';
import type { LocalCandidate, LocalOffice } from '../../store/drafts-slice';
import { useAppTheme } from '../../theme';
import { describeOffice, getOfficeTitle } from './describe-draft';
import { createMotion, createOffice, DRAFT_LIMITS, moveItem } from './draft-document';
import { OrderedRows } from './OrderedRows';
import type { DraftEditor } from './use-draft-editor';
import { usePhotoUri } from './use-photo-uri';

const MAX_AVATAR_COUNT = 3;
const AVATAR_SIZE = 28;
/** Below this scaled width, the avatars are hidden so that the office's title fits. */
const MIN_WIDTH_FOR_AVATARS = 360;

function CandidateAvatars({ candidates }: { candidates: LocalCandidate[] }): ReactElement | null {
	const { colors } = useAppTheme();
	const getPhotoUri = usePhotoUri();
	const scaledWidth = useScaledWidth();
	if (scaledWidth < MIN_WIDTH_FOR_AVATARS) {
		return null;
	}
	return (
		<Row gap="none" aria-hidden>
			{candidates.slice(0, MAX_AVATAR_COUNT).map((candidate, index) => (
				<View
					key={candidate.id}
					style={[styles.avatar, { borderColor: colors.card }, index > 0 && styles.overlapping]}
				>
					<Avatar name={candidate.name} photoUri={getPhotoUri(candidate)} size={AVATAR_SIZE} />
				</View>
			))}
		</Row>
	);
}

export function OfficesSection({ editor }: { editor: DraftEditor }): ReactElement {
	const { t } = useTranslation('editor');
	const navigation = useRootNavigation();
	const { id: electionId, edit, getFieldError, getFirstError } = editor;
	const { offices } = editor.document;
	const canAdd = offices.length < DRAFT_LIMITS.officeCount;
	const error = getFieldError(electionId, 'offices');

	const openOffice = ({ id, motion }: LocalOffice): void =>
		navigation.navigate(motion ? 'MotionEditor' : 'OfficeEditor', { electionId, officeId: id });
	const addOffice = (office: LocalOffice): void => {
		edit((document) => document.offices.push(office));
		openOffice(office);
	};

	return (
		<Section
			title={t(offices.some(({ motion }) => motion) ? 'offices.withMotions' : 'offices.title')}
			action={
				canAdd && (
					<LinkButton
						icon="plus"
						label={t('offices.add')}
						onPress={() => addOffice(createOffice())}
					/>
				)
			}
		>
			{offices.length === 0 && (
				<RowGroup tone={error ? 'error' : undefined}>
					<ListRow
						icon="users"
						title={t('offices.emptyTitle')}
						subtitle={t('offices.emptyMessage')}
						error={error}
						onPress={() => addOffice(createOffice())}
					/>
				</RowGroup>
			)}
			{offices.length > 0 && error && (
				<Text variant="label" color="error">
					{error}
				</Text>
			)}
			<OrderedRows
				items={offices}
				describeItem={(office) => ({
					title: getOfficeTitle(t, office),
					subtitle: describeOffice(t, office),
					error: getFirstError([office, ...office.candidates]),
					trailing: office.candidates.length > 0 && (
						<CandidateAvatars candidates={office.candidates} />
					),
					onPress: () => openOffice(office),
				})}
				onMove={(fromIndex, toIndex) =>
					edit((document) => moveItem(document.offices, fromIndex, toIndex))
				}
				extraAction={
					canAdd && (
						<LinkButton
							icon="plus"
							label={t('offices.addMotion')}
							onPress={() => addOffice(createMotion())}
						/>
					)
				}
			/>
			{!canAdd && (
				<Text variant="supporting" color="textSecondary">
					{t('offices.limit', { count: DRAFT_LIMITS.officeCount })}
				</Text>
			)}
		</Section>
	);
}

const styles = StyleSheet.create({
	avatar: { borderWidth: 2, borderRadius: AVATAR_SIZE },
	overlapping: { marginStart: -6 },
});
