import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
	Avatar,
	Badge,
	ChoiceMark,
	Icon,
	Inset,
	Row,
	Stack,
	Text,
	Touchable,
	useScaledWidth,
} from '../../../components';
import { RADII, SIZES, SPACING, useAppTheme } from '../../../theme';
import type { BallotCandidate } from './ballot-form';

/** Scaled widths below which a long name needs more of the card. */
const MIN_WIDTH_FOR_LARGE_PHOTO = 360;
const MIN_WIDTH_FOR_ONE_ROW = 280;

interface CandidateCardProps {
	candidate: BallotCandidate;
	photoUri?: string;
	role: 'radio' | 'checkbox';
	isSelected: boolean;
	onToggle: () => void;
}

/** The whole card is pressable. Screen readers get two controls: the choice and the statement. */
export function CandidateCard({
	candidate,
	photoUri,
	role,
	isSelected,
	onToggle,
}: CandidateCardProps): ReactElement {
	const { t } = useTranslation('voting');
	const { colors } = useAppTheme();
	const [isExpanded, setIsExpanded] = useState(false);
	const scaledWidth = useScaledWidth();
	const isStacked = scaledWidth < MIN_WIDTH_FOR_ONE_ROW;
	const photoSize = scaledWidth < MIN_WIDTH_FOR_LARGE_PHOTO ? 44 : 56;
	const { name, statement, isWriteIn, isWithdrawn } = candidate;
	const hasStatement = statement !== '' && !isWithdrawn;
	const badgeKey = isWithdrawn ? 'withdrawn' : 'writeIn';
	const hasBadge = isWithdrawn || isWriteIn;
	return (
		<View
			style={[
				styles.card,
				isSelected && styles.selectedCard,
				{
					borderColor: isSelected ? colors.primary : colors.cardBorder,
					backgroundColor: isSelected ? colors.primaryTint : colors.card,
				},
			]}
		>
			<Touchable
				role="none"
				accessible={false}
				tabIndex={-1}
				onPress={isWithdrawn ? undefined : onToggle}
				style={[styles.summary, isStacked && styles.stackedSummary]}
			>
				<Avatar
					name={name}
					photoUri={photoUri}
					size={photoSize}
					tone={isWithdrawn || isSelected ? 'neutral' : 'primary'}
				/>
				<Stack fill={!isStacked} gap="none">
					<Touchable
						role={role}
						aria-checked={isSelected}
						aria-label={hasBadge ? t(`candidate.${badgeKey}Label`, { name }) : name}
						disabled={isWithdrawn}
						onPress={onToggle}
						style={[styles.name, hasStatement && styles.nameAboveLink]}
					>
						<Text variant="rowTitle" color={isWithdrawn ? 'textSecondary' : 'text'}>
							{name}
						</Text>
						{hasBadge && (
							<Badge
								icon={isWithdrawn ? 'ban' : 'pen'}
								tone={isWithdrawn ? 'warning' : 'neutral'}
								label={t(`candidate.${badgeKey}`)}
							/>
						)}
					</Touchable>
					{hasStatement && (
						<Touchable
							aria-expanded={isExpanded}
							aria-label={t(
								isExpanded ? 'candidate.hideStatementOf' : 'candidate.readStatementOf',
								{ name },
							)}
							onPress={() => setIsExpanded(!isExpanded)}
							style={styles.link}
						>
							<Row gap="xs">
								<Text variant="label" color="primary" style={styles.linkLabel}>
									{t(isExpanded ? 'candidate.hideStatement' : 'candidate.readStatement')}
								</Text>
								<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={11} color="primary" />
							</Row>
						</Touchable>
					)}
				</Stack>
				{!isWithdrawn && (
					<View style={isStacked && styles.stackedMark}>
						<ChoiceMark role={role} checked={isSelected} />
					</View>
				)}
			</Touchable>
			{isExpanded && (
				<Inset style={[styles.statement, isSelected && { backgroundColor: colors.card }]}>
					<Text variant="supporting">{statement}</Text>
				</Inset>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	card: { borderRadius: RADII.card, borderWidth: 1, padding: 1 },
	selectedCard: { borderWidth: 2, padding: 0 },
	summary: {
		minHeight: 80,
		flexDirection: 'row',
		alignItems: 'center',
		columnGap: SPACING.md,
		paddingHorizontal: 14,
	},
	stackedSummary: { flexDirection: 'column', alignItems: 'stretch', paddingTop: 14 },
	stackedMark: { position: 'absolute', top: 24, end: 14 },
	name: {
		minHeight: SIZES.touchTarget,
		alignItems: 'flex-start',
		justifyContent: 'center',
		gap: 2,
		paddingVertical: SPACING.sm,
	},
	nameAboveLink: { justifyContent: 'flex-end', paddingTop: SPACING.lg, paddingBottom: 0 },
	link: {
		minHeight: SIZES.touchTarget,
		alignSelf: 'flex-start',
		maxWidth: '100%',
		paddingTop: 2,
		paddingBottom: SPACING.sm,
	},
	linkLabel: { flexShrink: 1 },
	statement: { marginHorizontal: 14, marginBottom: 14 },
});
