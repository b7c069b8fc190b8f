import type { SealSymbol } from '@tallyseal/theme';
import type { ReactElement } from 'react';

import { type Tone, TONE_COLORS } from '../../theme';
import { useAnnouncement } from '../basics/accessibility';
import { SealMark } from '../basics/SealMark';
import { Text } from '../basics/Text';
import { Card } from '../layout/Card';
import { Row, Stack } from '../layout/Stack';

const TONE_SYMBOLS: Record<Tone, SealSymbol> = {
	success: 'check',
	error: 'cross',
	neutral: 'lock',
	primary: 'lock',
	warning: 'lock',
};

interface VerdictCardProps {
	tone: Tone;
	title: string;
	message?: string;
	symbol?: SealSymbol;
	compact?: boolean;
}

/** The outcome of a check, which is announced to the screen reader. */
export function VerdictCard({
	tone,
	title,
	message,
	symbol = TONE_SYMBOLS[tone],
	compact,
}: VerdictCardProps): ReactElement {
	useAnnouncement(title);
	return (
		<Card tinted tone={tone} role="status">
			<Row gap="lg">
				<SealMark symbol={symbol} tone={tone} size={compact ? 48 : 64} />
				<Stack fill gap="xs">
					<Text
						role="heading"
						variant={compact ? 'cardTitle' : 'title'}
						color={TONE_COLORS[tone].foreground}
					>
						{title}
					</Text>
					{message ? <Text variant="supporting">{message}</Text> : null}
				</Stack>
			</Row>
		</Card>
	);
}
