import { parseHash } from '@tallyseal/protocol';
import { describeMismatch, type MismatchState, useLocalizer } from '@tallyseal/verification';
import type { ReactElement } from 'react';
import { CopyButton } from '../../components/CopyButton';
import { HashText } from '../../components/HashText';
import { FactList } from './FactList';

interface MismatchCardProps {
	state: MismatchState;
	linkUrl: string;
}

export function MismatchCard({ state, linkUrl }: MismatchCardProps): ReactElement {
	const localizer = useLocalizer();
	const { t } = localizer;
	const { values, differences, reportText } = describeMismatch(state, linkUrl, localizer);
	const facts = [
		...values,
		{
			label: t('verification:difference.failedCheck'),
			value: state.mismatch.check,
			isWrong: false,
		},
	].map(({ label, value, isWrong }) => ({
		label,
		value: (
			<span className={isWrong ? 'hash wrong-value' : 'hash'}>
				{parseHash(value) ? <HashText value={value} /> : value}
			</span>
		),
	}));

	return (
		<section className="card stack">
			<h2>{t('verification:difference.title')}</h2>
			{differences.length > 0 && (
				<table className="differences">
					<thead className="hint">
						<tr>
							<td />
							<th scope="col">{t('verification:difference.published')}</th>
							<th scope="col">{t('verification:difference.recounted')}</th>
						</tr>
					</thead>
					<tbody>
						{differences.map(({ key, name, officeTitle, publishedText, recountedText }) => (
							<tr key={key} data-testid="total-difference">
								<th scope="row">
									<p>{name}</p>
									<p className="hint">{officeTitle}</p>
								</th>
								<td className="wrong-value">{publishedText}</td>
								<td>{recountedText}</td>
							</tr>
						))}
					</tbody>
				</table>
			)}
			<div className="inset">
				<FactList facts={facts} />
			</div>
			<p className="hint">{t('verification:difference.advice')}</p>
			<CopyButton label={t('verification:difference.copy')} text={reportText} />
		</section>
	);
}
