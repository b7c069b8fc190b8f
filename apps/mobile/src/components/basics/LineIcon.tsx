import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TYPOGRAPHY } from '../../theme';
import { Icon } from './Icon';
import { MAX_FONT_SCALE } from './Text';

/** An icon that is centred on the first line of the supporting text beside it. */
export function LineIcon(props: ComponentProps<typeof Icon>): ReactElement {
	const { fontScale } = useWindowDimensions();
	const height = TYPOGRAPHY.supporting.lineHeight * Math.min(fontScale, MAX_FONT_SCALE);
	return (
		<View style={[styles.line, { height }]}>
			<Icon {...props} />
		</View>
	);
}

const styles = StyleSheet.create({ line: { justifyContent: 'center' } });
