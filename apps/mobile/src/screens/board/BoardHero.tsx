import type { BoardProgress } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Hero, SealMark, StepBar, useAnnouncement } from '../../components';
import { countSubmittedShares, isSetupStage, SETUP_STAGES } from './board-progress';
import { useBoardText } from './use-board-text';

/** Where the whole board stands, for a screen's header. */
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
					mark={<SealMark symbol="lock" size={72} />}
					title={summary}
					message={t(submittedCount === 0 ? 'hero.lockedAtStart' : 'hero.locked', {
						count: threshold - submittedCount,
					})}
				/>
				<StepBar value={submittedCount} total={threshold} />
			</>
		);
	}
	const symbol = ({ ready: 'lock', closing: 'lock', opened: 'check', cancelled: 'cross' } as const)[
		stage
	];
	return (
		<Hero
			mark={<SealMark symbol={symbol} size={72} />}
			title={summary}
			message={t(`hero.${stage}`, { threshold, size: board.members.length })}
		/>
	);
}
