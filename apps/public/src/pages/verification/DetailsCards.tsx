import type { ElectionDetails } from '@tallyseal/verification';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FactList } from './FactList';

export function DetailsCards({ details }: { details: ElectionDetails }): ReactElement {
	const { t } = useTranslation('results');
	const { facts, boardFingerprint, amendments } = details;
	const fingerprintFact = {
		label: t('details.fingerprint'),
		value: <span className="monospace">{boardFingerprint}</span>,
	};
	return (
		<>
			{amendments.length > 0 && (
				<section className="card stack">
					<h2>{t('amendments.title')}</h2>
					<ol className="stack">
						{amendments.map(({ title, description }, index) => (
							<li key={index}>
								<p>{title}</p>
								<p className="hint">{description}</p>
							</li>
						))}
					</ol>
				</section>
			)}
			<section className="card stack">
				<h2>{t('details.title')}</h2>
				<FactList facts={boardFingerprint ? [...facts, fingerprintFact] : facts} />
			</section>
		</>
	);
}
