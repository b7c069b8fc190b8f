import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListRow, RowGroup, Section, Stack } from '../../components';
import { useIsOrganiser } from '../../hooks';
import { useRootNavigation } from '../../navigation/use-root-navigation';
import { SPACING } from '../../theme';
import { FileButtons } from '../documents/FileButtons';

interface DocumentRowsProps {
	electionId: string;
	electionTitle: string;
}

export function DocumentRows({ electionId, electionTitle }: DocumentRowsProps): ReactElement {
	const { t } = useTranslation('results');
	const navigation = useRootNavigation();
	// An observer sees no member's personal data.
	const canListParticipants = useIsOrganiser();

	const openReport = (): void =>
		navigation.navigate('Pdf', {
			kind: 'report',
			path: `/elections/${electionId}/report.pdf`,
			subject: electionTitle,
		});

	return (
		<Section title={t('documents.title')}>
			<RowGroup>
				<ListRow
					icon="file-pdf"
					title={t('documents.report')}
					subtitle={t('documents.reportHint')}
					onPress={openReport}
				/>
				{canListParticipants && (
					<ListRow
						icon="user-check"
						title={t('voters.title')}
						subtitle={t('voters.hint')}
						onPress={() => navigation.navigate('Participants', { electionId, electionTitle })}
					/>
				)}
				<Stack gap="none" style={styles.exportRow}>
					<ListRow
						icon="file-csv"
						title={t('documents.totals')}
						subtitle={t('documents.csvHint')}
					/>
					<FileButtons
						compact
						file={{
							path: `/elections/${electionId}/totals.csv`,
							name: `${t('documents.totalsFileName', { title: electionTitle })}.csv`,
							mimeType: 'text/csv',
						}}
					/>
				</Stack>
			</RowGroup>
		</Section>
	);
}

const styles = StyleSheet.create({ exportRow: { paddingBottom: SPACING.lg } });
