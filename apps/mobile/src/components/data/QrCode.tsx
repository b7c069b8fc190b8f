import { QR_COLORS } from '@tallyseal/theme';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { RADII, SPACING } from '../../theme';

/** Padding of the screen, card and quiet zone on both sides. */
const HORIZONTAL_PADDING = 98;

interface QrCodeProps {
	value: string;
	/** What the screen reader says. */
	label: string;
	/** Reduced to fit a narrow screen. */
	size?: number;
	errorCorrection?: 'L' | 'M';
}

export function QrCode({
	value,
	label,
	size = 240,
	errorCorrection = 'M',
}: QrCodeProps): ReactElement {
	const { width } = useWindowDimensions();
	return (
		<View accessible role="img" aria-label={label} style={styles.quietZone}>
			<QRCode
				value={value}
				size={Math.min(size, width - HORIZONTAL_PADDING)}
				ecl={errorCorrection}
				color={QR_COLORS.foreground}
				backgroundColor={QR_COLORS.background}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	quietZone: {
		alignSelf: 'center',
		padding: SPACING.lg,
		borderRadius: RADII.inset,
		backgroundColor: QR_COLORS.background,
	},
});
