import type { AuditEntryDetails, ChainVerification } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { HashRow, Stack, Text, TimelineItem, Touchable } from '../../components';
import { useFormat } from '../../hooks';
import { SPACING, useAppTheme } from '../../theme';
import { useEntryTexts } from './use-entry-texts';

interface AuditEntryRowProps {
	entry: AuditEntryDetails;
	verification: ChainVerification | null;
	isFirstOfDay: boolean;
	isLastOfDay: boolean;
	onPress: () => void;
}

function getStatus(seq: number, verification: ChainVerification | null) {
	if (seq === verification?.fault?.seq) {
		return 'failed';
	}
	return seq <= (verification?.head?.seq ?? 0) ? 'done' : 'upcoming';
}

export function AuditEntryRow({
	entry,
	verification,
	isFirstOfDay,
	isLastOfDay,
	onPress,
}: AuditEntryRowProps): ReactElement {
	const { t } = useTranslation('audit');
	const { colors } = useAppTheme();
	const { formatDate } = useFormat();
	const { action, actor } = useEntryTexts(entry);
	const status = getStatus(entry.seq, verification);
	const fault = status === 'failed' ? verification?.fault : null;
	const subtitleParts = [
		actor,
		formatDate(entry.at, 'time'),
		...(verification?.fault && status === 'upcoming' ? [t('status.upcoming')] : []),
	];
	return (
		<Touchable
			onPress={onPress}
			style={[
				styles.row,
				isFirstOfDay && styles.firstRow,
				isLastOfDay && styles.lastRow,
				fault && { backgroundColor: colors.errorTint },
			]}
		>
			<TimelineItem
				tone="success"
				title={action}
				subtitle={subtitleParts.join(' · ')}
				detail={String(entry.seq)}
				status={status}
				statusLabel={t(`status.${status}`)}
				previousStatus={isFirstOfDay ? undefined : getStatus(entry.seq + 1, verification)}
				isLast={isLastOfDay}
			>
				{entry.electionTitle ? (
					<Text
						variant="supporting"
						color="textSecondary"
						numberOfLines={1}
						testID="audit-entry-subtitle"
					>
						{entry.electionTitle}
					</Text>
				) : null}
				{fault && (
					<Stack gap="xs" style={styles.fault}>
						<Text variant="supporting">{t(`faults.${fault.kind}`)}</Text>
						{entry.hash !== entry.recomputedHash && (
							<>
								<HashRow label={t('entry.recorded')} value={entry.hash} />
								<HashRow label={t('entry.recomputed')} value={entry.recomputedHash} color="error" />
							</>
						)}
					</Stack>
				)}
			</TimelineItem>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	// Extends into the card's padding, so that a fault's tint runs from edge to edge.
	row: { marginHorizontal: -SPACING.lg, paddingHorizontal: SPACING.lg },
	firstRow: { marginTop: SPACING.sm },
	lastRow: { marginBottom: SPACING.sm },
	fault: { paddingVertical: SPACING.sm },
});
