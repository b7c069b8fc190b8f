import { useGetRollSummaryQuery } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, Section, SwitchRow } from '../../components';
import { useFormat, useIsOnline } from '../../hooks';
import { useRootNavigation } from '../../navigation/use-root-navigation';
import { useAppDispatch } from '../../store';
import { syncDraft } from './draft-sync';
import type { DraftEditor } from './use-draft-editor';

export function VotersSection({ editor }: { editor: DraftEditor }): ReactElement {
	const { t } = useTranslation(['editor', 'directory']);
	const dispatch = useAppDispatch();
	const navigation = useRootNavigation();
	const isOnline = useIsOnline();
	const { formatNumber } = useFormat();
	const { id: electionId, baseRevision, document, edit } = editor;
	const { currentData: roll } = useGetRollSummaryQuery(
		{ electionId },
		{ skip: baseRevision === 0 },
	);

	// These screens work on the server's copy, which a new draft does not have yet.
	const openAfterSync = async (routeName: 'AddVoters' | 'MailSettings'): Promise<void> => {
		if (await dispatch(syncDraft(electionId))) {
			navigation.navigate(routeName, { electionId });
		}
	};

	return (
		<Section title={t('voters.title')}>
			<RowGroup>
				<SwitchRow
					title={t('voters.selfRegistration')}
					subtitle={t(
						document.allowSelfRegistration
							? 'voters.selfRegistrationOn'
							: 'voters.selfRegistrationOff',
					)}
					value={document.allowSelfRegistration}
					onChange={(value) => edit((draft) => (draft.allowSelfRegistration = value))}
				/>
				<ListRow
					title={t('directory:voters.title')}
					subtitle={t(isOnline ? 'voters.addHint' : 'voters.needsConnection')}
					disabled={!isOnline}
					onPress={() => openAfterSync('AddVoters')}
				/>
				{roll && roll.registrantCount > 0 && (
					<ListRow
						title={t('voters.roll')}
						value={formatNumber(roll.approvedCount)}
						onPress={() => navigation.navigate('RegistrationReview', { electionId })}
					/>
				)}
				<ListRow
					title={t('voters.mail')}
					subtitle={t(isOnline ? 'voters.mailHint' : 'voters.needsConnection')}
					disabled={!isOnline}
					onPress={() => openAfterSync('MailSettings')}
				/>
			</RowGroup>
		</Section>
	);
}
