import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING, useAppTheme } from '../../theme';
import { useAnnouncement } from '../basics/accessibility';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';

export type ToastTone = 'success' | 'error';

const DURATIONS_MS: Record<ToastTone, number> = { success: 4000, error: 8000 };
/** Clears a tab bar or a footer with one button. */
const BOTTOM_OFFSET = 88;

interface ToastProps {
	message: string;
	tone: ToastTone;
	onExpire: () => void;
}

export function Toast({ message, tone, onExpire }: ToastProps): ReactElement {
	const { colors } = useAppTheme();
	const insets = useSafeAreaInsets();
	useAnnouncement(message);
	useEffect(() => {
		const timer = setTimeout(onExpire, DURATIONS_MS[tone]);
		return () => clearTimeout(timer);
	}, [tone, onExpire]);
	return (
		<View
			testID="toast"
			role="status"
			style={[
				styles.toast,
				{
					bottom: insets.bottom + BOTTOM_OFFSET,
					backgroundColor: tone === 'error' ? colors.error : colors.text,
				},
			]}
		>
			<Icon name={tone === 'error' ? 'triangle-exclamation' : 'circle-check'} color="onPrimary" />
			<Text variant="label" color="onPrimary" style={styles.message}>
				{message}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	toast: {
		position: 'absolute',
		left: SPACING.lg,
		right: SPACING.lg,
		flexDirection: 'row',
		alignItems: 'center',
		gap: SPACING.md,
		paddingHorizontal: SPACING.lg,
		paddingVertical: 14,
		borderRadius: RADII.card,
		pointerEvents: 'none',
		boxShadow: '0 4px 16px rgba(0, 0, 0, 0.25)',
	},
	message: { flex: 1 },
});
