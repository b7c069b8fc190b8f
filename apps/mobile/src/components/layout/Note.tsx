import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, TONE_COLORS } from '../../theme';
import { Icon } from '../basics/Icon';
import type { IconName } from '../basics/icons';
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
			<View style={styles.icon}>
				<Icon name={icon} size={14} color={color} />
			</View>
			<Text variant={tone === 'neutral' ? 'supporting' : 'label'} color={color} style={styles.text}>
				{children}
			</Text>
		</Row>
	);
}

const styles = StyleSheet.create({
	icon: { paddingTop: 2, paddingRight: 2 },
	text: { flexShrink: 1 },
});
