import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type ColorName, RADII, SPACING, useAppTheme } from '../../theme';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Row } from '../layout/Stack';

const MARKER_SIZE = 20;

type TimelineStatus = 'done' | 'current' | 'upcoming' | 'failed';

export interface TimelineStep {
	title: string;
	status: TimelineStatus;
	subtitle?: string;
	/** At the end of the title's line, such as a date. */
	detail?: string;
}

const TITLE_COLORS: Record<TimelineStatus, ColorName> = {
	done: 'text',
	current: 'primary',
	upcoming: 'textSecondary',
	failed: 'error',
};

interface TimelineItemProps extends TimelineStep {
	/** The status of the step above; undefined for the first step. */
	previousStatus?: TimelineStatus;
	isLast?: boolean;
	tone?: 'primary' | 'success';
	/** Replaces the status that the screen reader says. */
	statusLabel?: string;
	children?: ReactNode;
}

/** One step with its part of the rail, for a virtualised timeline. */
export function TimelineItem({
	title,
	status,
	subtitle,
	detail,
	previousStatus,
	isLast,
	tone = 'primary',
	statusLabel,
	children,
}: TimelineItemProps): ReactElement {
	const { t } = useTranslation();
	const { colors } = useAppTheme();
	const getLineColor = (statusAbove?: TimelineStatus): string | undefined =>
		statusAbove && (statusAbove === 'done' ? colors[tone] : colors.divider);
	const markerColor = {
		done: colors[tone],
		current: colors[tone],
		upcoming: colors.outline,
		failed: colors.error,
	}[status];
	return (
		<Row align="stretch" gap="md">
			<View style={styles.rail}>
				<View style={[styles.upperLine, { backgroundColor: getLineColor(previousStatus) }]} />
				<View
					accessible
					role="img"
					aria-label={statusLabel ?? t(`timeline.${status}`)}
					style={[
						styles.marker,
						{ borderColor: markerColor },
						status === 'current' && styles.currentMarker,
						(status === 'done' || status === 'failed') && { backgroundColor: markerColor },
					]}
				>
					{status === 'done' && <Icon name="check" size={10} color="onPrimary" />}
					{status === 'failed' && <Icon name="xmark" size={10} color="onPrimary" />}
				</View>
				{!isLast && <View style={[styles.lowerLine, { backgroundColor: getLineColor(status) }]} />}
			</View>
			<View style={styles.content}>
				<Row spread wrap gap="xs">
					<Text
						variant={subtitle || status === 'current' ? 'label' : 'supporting'}
						color={subtitle && status !== 'failed' ? 'text' : TITLE_COLORS[status]}
						style={styles.text}
					>
						{title}
					</Text>
					{detail ? (
						<Text
							variant={status === 'current' ? 'label' : 'supporting'}
							color={status === 'done' ? 'textSecondary' : TITLE_COLORS[status]}
							style={styles.text}
						>
							{detail}
						</Text>
					) : null}
				</Row>
				{subtitle ? (
					<Text variant="supporting" color="textSecondary">
						{subtitle}
					</Text>
				) : null}
				{children}
			</View>
		</Row>
	);
}

export function Timeline({
	steps,
	tone,
}: {
	steps: readonly TimelineStep[];
	tone?: TimelineItemProps['tone'];
}): ReactElement {
	return (
		<View style={styles.timeline}>
			{steps.map((step, index) => (
				<TimelineItem
					key={index}
					{...step}
					tone={tone}
					previousStatus={steps[index - 1]?.status}
					isLast={index === steps.length - 1}
				/>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	timeline: { marginVertical: -SPACING.sm },
	rail: { width: MARKER_SIZE, alignItems: 'center' },
	upperLine: { width: 2, height: 7 },
	lowerLine: { width: 2, flex: 1 },
	marker: {
		width: MARKER_SIZE,
		height: MARKER_SIZE,
		borderWidth: 2,
		borderRadius: RADII.full,
		alignItems: 'center',
		justifyContent: 'center',
	},
	currentMarker: { borderWidth: 6 },
	content: { flex: 1, paddingVertical: 7 },
	text: { flexShrink: 1 },
});
