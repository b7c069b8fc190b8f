import type { ReactElement, ReactNode } from 'react';
import { Card, Row, Stack, StepNumber, Text } from '../../components';

interface StepCardProps {
	number: number;
	title: string;
	children: ReactNode;
}

export function StepCard({ number, title, children }: StepCardProps): ReactElement {
	return (
		<Card>
			<Row>
				<StepNumber value={number} />
				<Stack fill>
					<Text variant="rowTitle" role="heading">
						{title}
					</Text>
				</Stack>
			</Row>
			{children}
		</Card>
	);
}
