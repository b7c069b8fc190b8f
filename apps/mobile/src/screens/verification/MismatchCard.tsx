import type { DifferenceRow, MismatchDetails } from '@tallyseal/verification';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, HashRow, Inset, Note, Row, Stack, Text } from '../../components';

function Count(props: { label: string; text: string; isWrong?: boolean }): ReactElement {
	return (
		<Stack gap="none" align="flex-end">
			<Text variant="caption" color="textSecondary">
				{props.label}
			</Text>
			<Text variant="cardTitle" color={props.isWrong ? 'error' : 'text'}>
				{props.text}
			</Text>
		</Stack>
	);
}

function Difference({ row }: { row: DifferenceRow }): ReactElement {
	const { t } = useTranslation('verification');
	return (
		<Row accessible wrap gap="md" testID="total-difference">
			<Stack gap="none" style={styles.names}>
				<Text>{row.name}</Text>
				<Text variant="supporting" color="textSecondary">
					{row.officeTitle}
				</Text>
			</Stack>
			<Row wrap gap="md" style={styles.counts}>
				<Count isWrong label={t('difference.published')} text={row.publishedText} />
				<Count label={t('difference.recounted')} text={row.recountedText} />
			</Row>
		</Row>
	);
}

export function MismatchCard({ details }: { details: MismatchDetails }): ReactElement {
	const { t } = useTranslation('verification');
	const { values, differences } = details;
	return (
		<>
			{values.length + differences.length > 0 && (
				<Card>
					<Text role="heading" variant="rowTitle">
						{t('difference.title')}
					</Text>
					{differences.map((row) => (
						<Difference key={row.key} row={row} />
					))}
					{values.length > 0 && (
						<Inset>
							{values.map(({ label, value, isWrong }) => (
								<HashRow
									key={label}
									label={label}
									value={value}
									groupCount={4}
									color={isWrong ? 'error' : 'text'}
								/>
							))}
						</Inset>
					)}
				</Card>
			)}
			<Note icon="circle-info">{t('difference.advice')}</Note>
		</>
	);
}

const styles = StyleSheet.create({
	// The counts wrap under the names when they would leave them less than this basis.
	names: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
	counts: { flexShrink: 1, marginStart: 'auto' },
});
