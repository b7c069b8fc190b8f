import { describeSeals, useLocalizer, type VerificationState } from '@tallyseal/verification';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { ListRow, Note, RowGroup } from '../../components';

/** In a narrower window the icons are omitted, so that each status fits beside its title. */
const MIN_WIDTH_FOR_ICONS = 360;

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
	const showsIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS;
	if (seals.length === 0) {
		return null;
	}
	return (
		<RowGroup>
			{seals.map(({ name, title, description, status, statusText, tone }) => (
				<ListRow
					key={name}
					testID={name}
					icon={showsIcons ? SEAL_ICONS[name] : undefined}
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
