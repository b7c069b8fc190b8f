import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING, useAppTheme } from '../../theme';
import { Text } from '../basics/Text';
import { ModalFrame, type ModalProps } from './ModalFrame';

interface DialogProps extends ModalProps {
	message?: string;
	/** Buttons, stacked with the main action first. */
	actions: ReactNode;
}

export function Dialog({ message, actions, children, ...modal }: DialogProps): ReactElement {
	const { colors } = useAppTheme();
	const insets = useSafeAreaInsets();
	return (
		<ModalFrame {...modal} position="center">
			<View
				style={[
					styles.dialog,
					{ backgroundColor: colors.card, marginBottom: insets.bottom + SPACING.xl },
				]}
			>
				<ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
					<Text role="heading" variant="cardTitle">
						{modal.title}
					</Text>
					{message ? <Text color="textSecondary">{message}</Text> : null}
					{children}
					<View style={styles.actions}>{actions}</View>
				</ScrollView>
			</View>
		</ModalFrame>
	);
}

const styles = StyleSheet.create({
	dialog: {
		flexShrink: 1,
		alignSelf: 'center',
		width: '88%',
		maxWidth: 400,
		borderRadius: RADII.dialog,
		boxShadow: '0 8px 32px rgba(0, 0, 0, 0.25)',
	},
	content: { gap: SPACING.md, padding: SPACING.xl, paddingBottom: SPACING.lg },
	actions: { gap: SPACING.xs, paddingTop: SPACING.sm },
});
