import type { OfficeResult, OptionRow } from '@tallyseal/verification';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
	Banner,
	Card,
	Chips,
	Divider,
	Inset,
	LinkButton,
	ProgressBar,
	Row,
	Stack,
	Text,
} from '../../components';
import { useFormat } from '../../hooks';
import { FactRows } from './FactRows';
import { OptionAvatar } from './OptionAvatar';
import { OutcomeBadge } from './OutcomeBadge';
import { useOptionPhotos } from './use-option-photos';

/** Keeps the office's notes and the cards below it in reach when there are many candidates. */
const COLLAPSED_REMAINING_ROW_COUNT = 10;

function ResultRow({ row, photoUri }: { row: OptionRow; photoUri?: string }): ReactElement {
	const { t } = useTranslation('results');
	const { formatNumber } = useFormat();
	const variant = row.tone === 'success' ? 'rowTitle' : 'body';
	const label = [row.name, t('office.votes', { count: row.votes }), row.badge?.text]
		.filter(Boolean)
		.join(', ');
	return (
		<Row accessible role="group" aria-label={label} gap="md">
			<OptionAvatar option={row} photoUri={photoUri} />
			<Stack fill gap="xs">
				<Row align="flex-end" gap="md">
					<Row fill wrap>
						<Text variant={variant} style={styles.shrinkable}>
							{row.name}
						</Text>
						{row.badge && <OutcomeBadge {...row.badge} />}
					</Row>
					<Text variant={variant}>{formatNumber(row.votes)}</Text>
				</Row>
				<ProgressBar value={row.fraction} total={1} tone={row.tone} />
			</Stack>
		</Row>
	);
}

function LabelledDivider({ text }: { text: string }): ReactElement {
	const line = (
		<Stack fill>
			<Divider />
		</Stack>
	);
	return (
		<Row>
			{line}
			<Text variant="caption" color="textSecondary" align="center" style={styles.shrinkable}>
				{text}
			</Text>
			{line}
		</Row>
	);
}

function OfficeCard({ office }: { office: OfficeResult }): ReactElement {
	const { t } = useTranslation('results');
	const { title, caption, motion, electedRows, dividerText, remainingRows, notes } = office;
	const [isExpanded, setIsExpanded] = useState(false);
	const visibleRows = isExpanded
		? remainingRows
		: remainingRows.slice(0, COLLAPSED_REMAINING_ROW_COUNT);
	const photoUris = useOptionPhotos(
		useMemo(() => [...electedRows, ...remainingRows], [electedRows, remainingRows]),
	);
	const renderRow = (row: OptionRow): ReactElement => (
		<ResultRow key={row.optionId} row={row} photoUri={photoUris[row.optionId]} />
	);
	return (
		<Card>
			<Row spread wrap gap="xs">
				<Text role="heading" variant="rowTitle" style={styles.shrinkable}>
					{title}
				</Text>
				{motion ? (
					<OutcomeBadge {...motion.outcome} />
				) : (
					<Text variant="supporting" color="textSecondary">
						{caption}
					</Text>
				)}
			</Row>
			{motion && <Text variant="supporting">{motion.text}</Text>}
			<Stack gap="lg">
				{electedRows.map(renderRow)}
				{dividerText && <LabelledDivider text={dividerText} />}
				{visibleRows.map(renderRow)}
			</Stack>
			{visibleRows.length < remainingRows.length && (
				<LinkButton
					label={t('office.showAll')}
					trailingIcon="chevron-down"
					onPress={() => setIsExpanded(true)}
				/>
			)}
			{motion && (
				<Inset>
					<FactRows facts={motion.facts} />
				</Inset>
			)}
			{notes.map(({ tone, text }) => (
				<Banner key={text} tone={tone} message={text} />
			))}
		</Card>
	);
}

interface OfficeResultsProps {
	offices: OfficeResult[];
	isQuorumMissed: boolean;
}

/** Shows one office or motion at a time, which bounds the rows on screen. */
export function OfficeResults({ offices, isQuorumMissed }: OfficeResultsProps): ReactElement {
	const { t } = useTranslation('results');
	const [officeIndex, setOfficeIndex] = useState(0);
	const office = offices[officeIndex];
	return (
		<>
			{isQuorumMissed && <Banner outlined tone="warning" message={t('quorum.missedNotice')} />}
			{offices.length > 1 && (
				<Chips
					options={offices.map(({ title }, index) => ({ value: index, label: title }))}
					value={officeIndex}
					onChange={setOfficeIndex}
				/>
			)}
			{office && <OfficeCard office={office} />}
		</>
	);
}

const styles = StyleSheet.create({
	shrinkable: { flexShrink: 1 },
});
