import { describeSeals, useLocalizer, type VerificationState } from '@tallyseal/verification';
import type { ReactElement } from 'react';
import { ListRow, Note, RowGroup } from '../../components';

const SEAL_ICONS = {
	configSeal: 'list-check',
	rollSeal: 'users',
	resultsHash: 'chart-simple',
} as const;
const STATUS_ICONS = {
	match: 'circle-check',
	mismatch: 'circle-xmark',
	unchecked: 'minus',
} as const;

export function SealRows({ state }: { state: VerificationState }): ReactElement | null {
	const seals = describeSeals(state, useLocalizer());
	if (seals.length === 0) {
		return null;
	}
	return (
		<RowGroup>
			{seals.map(({ name, title, description, status, statusText, tone }) => (
				<ListRow
					key={name}
					testID={name}
					icon={SEAL_ICONS[name]}
					iconTone={status === 'mismatch' ? 'error' : 'neutral'}
					title={title}
					subtitle={description}
					trailing={
						<Note icon={STATUS_ICONS[status]} tone={tone}>
							{statusText}
						</Note>
					}
				/>
			))}
		</RowGroup>
	);
}
