import type { PollView } from '@tallyseal/api';
import { useLocalizer } from '@tallyseal/verification';
import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { Bar } from '../../components/Bar';

interface PollCountsProps {
	poll: PollView;
	ownOptionIndex: number | null;
}

export function PollCounts({ poll, ownOptionIndex }: PollCountsProps): ReactElement {
	const { t, format } = useLocalizer();
	const highestCount = Math.max(...poll.options.map(({ voteCount }) => voteCount));
	return (
		<>
			<div className="heading-row">
				<h2>{t(poll.isOpen ? 'polls:liveCounts' : 'polls:finalCounts')}</h2>
				<p className="hint">{t('polls:answerCount', { count: poll.voteCount })}</p>
			</div>
			<ul className="stack-loose">
				{poll.options.map(({ label, voteCount }, index) => (
					<li key={label} className="option-row-body">
						<div className="option-row-text">
							<span className="option-row-name">
								{label}{' '}
								{index === ownOptionIndex && <Badge tone="primary" text={t('polls:yourAnswer')} />}
							</span>
							<span className="option-row-count">
								<span className="hint">{format.formatPercent(voteCount, poll.voteCount)} · </span>
								<strong>{format.formatNumber(voteCount)}</strong>
							</span>
						</div>
						<Bar
							fraction={voteCount / Math.max(1, poll.voteCount)}
							tone={voteCount === highestCount ? 'primary' : 'neutral'}
						/>
					</li>
				))}
			</ul>
		</>
	);
}
