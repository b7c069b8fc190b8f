import type { BoardProgress } from '@tallyseal/api';
import type { SealSymbol } from '@tallyseal/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Hero, SealMark, Stack, StepBar, useAnnouncement } from '../../components';
import { SPACING } from '../../theme';
import { countSubmittedShares, isSetupStage, SETUP_STAGES } from './board-progress';
import { useBoardText } from './use-board-text';

const STAGE_SYMBOLS = {
	ready: 'lock',
	closing: 'lock',
	opened: 'check',
	cancelled: 'cross',
} as const;

function HeroSeal({ symbol }: { symbol: SealSymbol }): ReactElement {
	return (
		<Stack style={styles.seal}>
			<SealMark symbol={symbol} size={72} />
		</Stack>
	);
}

/** The board's stage and progress, for a screen's header. */
export function BoardHero({ board }: { board: BoardProgress }): ReactElement {
	const { t } = useTranslation('board');
	const { summary } = useBoardText(board);
	const { stage, threshold } = board;
	useAnnouncement(summary);

	if (isSetupStage(stage)) {
		return (
			<>
				<Hero title={t(`hero.${stage}`)} message={summary} />
				<StepBar value={SETUP_STAGES.indexOf(stage) + 1} total={SETUP_STAGES.length} />
			</>
		);
	}
	if (stage === 'decryption') {
		const submittedCount = countSubmittedShares(board);
		return (
			<>
				<Hero
					mark={<HeroSeal symbol="lock" />}
					title={summary}
					message={t(submittedCount === 0 ? 'hero.lockedAtStart' : 'hero.locked', {
						count: threshold - submittedCount,
					})}
				/>
				<StepBar value={submittedCount} total={threshold} />
			</>
		);
	}
	return (
		<Hero
			mark={<HeroSeal symbol={STAGE_SYMBOLS[stage]} />}
			title={summary}
			message={t(`hero.${stage}`, { threshold, size: board.members.length })}
		/>
	);
}

const styles = StyleSheet.create({ seal: { paddingTop: SPACING.md } });
