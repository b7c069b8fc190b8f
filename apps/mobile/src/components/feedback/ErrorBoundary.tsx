import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING, useAppTheme } from '../../theme';
import { EmptyState } from './EmptyState';

function CrashNotice({ onRetry }: { onRetry: () => void }): ReactElement {
	const { t } = useTranslation();
	const { colors } = useAppTheme();
	return (
		<View style={[styles.notice, { backgroundColor: colors.background }]}>
			<EmptyState
				icon="triangle-exclamation"
				tone="error"
				title={t('crash.title')}
				message={t('crash.message')}
				action={{ label: t('crash.action'), onPress: onRetry }}
			/>
		</View>
	);
}

/** Replaces a subtree that threw while rendering with a notice that can mount it again. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
	override state = { hasError: false };

	static getDerivedStateFromError(): { hasError: boolean } {
		return { hasError: true };
	}

	override render(): ReactNode {
		return this.state.hasError ? (
			<CrashNotice onRetry={() => this.setState({ hasError: false })} />
		) : (
			this.props.children
		);
	}
}

const styles = StyleSheet.create({
	notice: { flex: 1, justifyContent: 'center', padding: SPACING.xl },
});
