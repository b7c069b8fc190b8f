import { splitIntoGroups } from '@tallyseal/theme';
import type { ReactElement } from 'react';

/** Shows `value` in groups of four, and breaks the line only after every fourth group. */
export function HashText({ value }: { value: string }): ReactElement {
	const segments = value.match(/.{1,16}/g) ?? [];
	return (
		<span className="hash" translate="no">
			{segments.map((segment, index) => (
				<span key={index} className="hash-segment">
					{splitIntoGroups(segment).join(' ')}{' '}
				</span>
			))}
		</span>
	);
}
