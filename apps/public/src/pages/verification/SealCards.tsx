import {
	faChartSimple,
	faCircleCheck,
	faCircleMinus,
	faCircleXmark,
	faListCheck,
	faUsers,
} from '@fortawesome/free-solid-svg-icons';
import { describeSeals, useLocalizer, type VerificationState } from '@tallyseal/verification';
import type { ReactElement } from 'react';
import { HashText } from '../../components/HashText';
import { Icon } from '../../components/Icon';

const SEAL_ICONS = { configSeal: faListCheck, rollSeal: faUsers, resultsHash: faChartSimple };
const STATUS_ICONS = { match: faCircleCheck, mismatch: faCircleXmark, unchecked: faCircleMinus };

export function SealCards({ state }: { state: VerificationState }): ReactElement | null {
	const localizer = useLocalizer();
	const seals = describeSeals(state, localizer);
	if (seals.length === 0) {
		return null;
	}
	return (
		<ul className="seal-cards" aria-label={localizer.t('verification:seals.title')}>
			{seals.map(({ name, title, description, hash, status, statusText, tone }) => (
				<li key={name} className="card seal-card" data-testid={name}>
					<span className="icon-tile" data-tone={status === 'mismatch' ? 'error' : 'neutral'}>
						<Icon icon={SEAL_ICONS[name]} />
					</span>
					<div className="seal-card-text">
						<h3>{title}</h3>
						<p className="hint">{description}</p>
					</div>
					<p className="seal-card-status" data-tone={tone}>
						<Icon icon={STATUS_ICONS[status]} />
						{statusText}
					</p>
					<p className="seal-card-hash">
						<HashText value={hash} />
					</p>
				</li>
			))}
		</ul>
	);
}
