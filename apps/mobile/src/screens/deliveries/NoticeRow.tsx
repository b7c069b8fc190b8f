import type { NoticeItem, NoticeStatus } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, type IconName, Row, Stack, Text, Touchable } from '../../components';
import { useFormat } from '../../hooks';
import { SPACING, type Tone } from '../../theme';

const STATUS_BADGES: Record<NoticeStatus, { tone: Tone; icon: IconName }> = {
	queued: { tone: 'neutral', icon: 'clock' },
	sent: { tone: 'primary', icon: 'paper-plane' },
	delivered: { tone: 'success', icon: 'check' },
	bounced: { tone: 'error', icon: 'reply' },
	failed: { tone: 'warning', icon: 'triangle-exclamation' },
	cancelled: { tone: 'neutral', icon: 'ban' },
};

interface NoticeRowProps {
	notice: NoticeItem;
	timeZone: string | undefined;
	isExpanded: boolean;
	onPress: () => void;
}

export function NoticeRow({ notice, timeZone, isExpanded, onPress }: NoticeRowProps): ReactElement {
	const { t } = useTranslation('deliveries');
	const { formatDate } = useFormat();

	function getDetail(): string {
		if (notice.failureReason === null || notice.status === 'cancelled') {
			return formatDate(notice.updatedAt, 'shortDateTime', timeZone);
		}
		return t(notice.status === 'queued' ? 'monitor.willRetry' : `reasons.${notice.failureReason}`);
	}

	return (
		<Touchable aria-expanded={isExpanded} onPress={onPress}>
			<Row wrap gap="sm" style={styles.row}>
				<Stack gap="none" style={styles.texts}>
					<Text variant="label">{notice.recipient}</Text>
					<Text variant="supporting" color="textSecondary">
						{t('monitor.rowDetail', { kind: t(`kinds.${notice.kind}`), detail: getDetail() })}
					</Text>
				</Stack>
				<Badge label={t(`status.${notice.status}`)} {...STATUS_BADGES[notice.status]} />
			</Row>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	row: { paddingVertical: SPACING.md },
	texts: { flexGrow: 1, flexShrink: 1, flexBasis: 190 },
});
