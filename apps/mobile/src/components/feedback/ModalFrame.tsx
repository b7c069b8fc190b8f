import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING, useAppTheme } from '../../theme';
import { HeaderSurfaceContext } from '../basics/header-surface';
import { NESTED_BODY_LAYOUT, ScreenBodyContext } from '../layout/ScreenBody';

export interface ModalProps {
	visible: boolean;
	title: string;
	/** Called for the scrim, Android's back action and the screen reader's escape gesture. */
	onClose: () => void;
	children?: ReactNode;
}

/** The scrim and keyboard handling of dialogs and sheets. */
export function ModalFrame({
	visible,
	title,
	onClose,
	position,
	children,
}: ModalProps & { position: 'center' | 'flex-end' }): ReactElement | null {
	const { colors } = useAppTheme();
	const insets = useSafeAreaInsets();
	if (!visible) {
		return null;
	}
	return (
		<Modal
			transparent
			statusBarTranslucent
			navigationBarTranslucent
			animationType="fade"
			// An iPhone would otherwise rotate to portrait.
			supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
			aria-label={title}
			onRequestClose={onClose}
		>
			<KeyboardAvoidingView
				behavior="padding"
				keyboardVerticalOffset={-insets.bottom}
				style={[styles.fill, { backgroundColor: colors.scrim }]}
			>
				<Pressable
					aria-hidden
					accessible={false}
					tabIndex={-1}
					onPress={onClose}
					style={StyleSheet.absoluteFill}
				/>
				<View
					onAccessibilityEscape={onClose}
					style={[
						styles.content,
						{
							justifyContent: position,
							paddingTop: insets.top + SPACING.xl,
							paddingLeft: insets.left,
							paddingRight: insets.right,
						},
					]}
				>
					<HeaderSurfaceContext value={false}>
						<ScreenBodyContext value={NESTED_BODY_LAYOUT}>{children}</ScreenBodyContext>
					</HeaderSurfaceContext>
				</View>
			</KeyboardAvoidingView>
		</Modal>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	content: { flex: 1, pointerEvents: 'box-none' },
});
