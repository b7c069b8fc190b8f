import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type Tone, TONE_COLORS } from '../../theme';
import type { IconName } from '../basics/icons';
import { LineIcon } from '../basics/LineIcon';
import { Text } from '../basics/Text';
import { Row } from './Stack';

interface NoteProps {
	icon: IconName;
	/** Any tone but neutral makes the text bold, for a status such as "Match". */
	tone?: Tone;
	children: ReactNode;
}

/** An icon and a line of supporting text, without a background. */
export function Note({ icon, tone = 'neutral', children }: NoteProps): ReactElement {
	const color = TONE_COLORS[tone].foreground;
	return (
		<Row align="flex-start" gap={tone === 'neutral' ? 'sm' : 'xs'}>
			<LineIcon name={icon} size={14} color={color} />
			<Text variant={tone === 'neutral' ? 'supporting' : 'label'} color={color} style={styles.text}>
				{children}
			</Text>
		</Row>
	);
}

const styles = StyleSheet.create({
	text: { flexShrink: 1, marginLeft: 2 },
});
