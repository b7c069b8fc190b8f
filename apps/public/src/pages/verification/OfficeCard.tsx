import { type OfficeResult, type OptionRow, useLocalizer } from '@tallyseal/verification';
import { memo, type ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { Bar } from '../../components/Bar';
import { Notice } from '../../components/Notice';
import { FactList } from './FactList';
import { OptionAvatar } from './OptionAvatar';

function OptionList({ rows }: { rows: OptionRow[] }): ReactElement | null {
	const { t, format } = useLocalizer();
	if (rows.length === 0) {
		return null;
	}
	return (
		<ul className="stack">
			{rows.map((row) => (
				<li
					key={row.optionId}
					className={row.tone === 'success' ? 'option-row option-row-emphasised' : 'option-row'}
				>
					<OptionAvatar option={row} />
					<div className="option-row-body">
						<div className="option-row-text">
							<span className="option-row-name">
								{row.name} {row.badge && <Badge {...row.badge} />}
							</span>
							<span className="option-row-count" aria-hidden>
								{format.formatNumber(row.votes)}
							</span>
							<span className="visually-hidden">
								{t('results:office.votes', { count: row.votes })}
							</span>
						</div>
						<Bar fraction={row.fraction} tone={row.tone} />
					</div>
				</li>
			))}
		</ul>
	);
}

/** Memoised, because the page renders again for each step of the progress bar. */
export const OfficeCard = memo(function OfficeCard({ office }: { office: OfficeResult }) {
	const { title, caption, motion, electedRows, dividerText, remainingRows, notes } = office;
	return (
		<article className="card stack" aria-label={title}>
			<div className="heading-row">
				<h3>{title}</h3>
				{motion ? <Badge {...motion.outcome} /> : <span className="hint">{caption}</span>}
			</div>
			{motion && <p className="motion-text">{motion.text}</p>}
			<OptionList rows={electedRows} />
			{dividerText && <p className="labelled-divider">{dividerText}</p>}
			<OptionList rows={remainingRows} />
			{motion && (
				<div className="inset">
					<FactList facts={motion.facts} />
				</div>
			)}
			{notes.map(({ tone, text }) => (
				<Notice key={text} tone={tone} message={text} />
			))}
		</article>
	);
});
