import type { ReactElement, ReactNode } from 'react';

export function FactList({
	facts,
}: {
	facts: { label: string; value: ReactNode }[];
}): ReactElement {
	return (
		<dl className="facts">
			{facts.map(({ label, value }) => (
				<div key={label}>
					<dt>{label}</dt>
					<dd>{value}</dd>
				</div>
			))}
		</dl>
	);
}
