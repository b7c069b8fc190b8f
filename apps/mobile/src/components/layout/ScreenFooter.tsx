import { type ReactElement, type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING, useAppTheme } from '../../theme';

/** Takes at most half of the screen. Taller content scrolls, and starts at its button. */
export function ScreenFooter({
	bottomInset,
	children,
}: {
	bottomInset: number;
	children: ReactNode;
}): ReactElement {
	const { colors } = useAppTheme();
	const scrollRef = useRef<ScrollView>(null);
	return (
		<ScrollView
			ref={scrollRef}
			alwaysBounceVertical={false}
			keyboardShouldPersistTaps="handled"
			// iOS ignores a tap on the status bar if two scroll views accept it.
			scrollsToTop={false}
			onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
			style={[styles.footer, { backgroundColor: colors.card, borderTopColor: colors.divider }]}
			contentContainerStyle={[styles.content, { paddingBottom: SPACING.md + bottomInset }]}
		>
			{children}
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	footer: { flexGrow: 0, flexShrink: 0, maxHeight: '50%', borderTopWidth: 1 },
	content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
