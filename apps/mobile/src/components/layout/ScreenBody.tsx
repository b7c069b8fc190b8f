import {
	createContext,
	type ReactElement,
	type ReactNode,
	useCallback,
	useContext,
	useRef,
	useState,
} from 'react';
import {
	RefreshControl,
	type RefreshControlProps,
	ScrollView,
	StyleSheet,
	View,
} from 'react-native';

import { SPACING, useAppTheme } from '../../theme';
import { useRevealFocusedInput } from './use-reveal-focused-input';

interface ScreenBodyLayout {
	/** The part of the header that scrolls with the body. */
	scrollingHeader: ReactNode;
	bottomInset: number;
	/** True while the screen still needs a scroller: a list or a `ScrollBody`. */
	needsScroller: boolean;
}

export const NESTED_BODY_LAYOUT: ScreenBodyLayout = {
	scrollingHeader: null,
	bottomInset: 0,
	needsScroller: false,
};

export const ScreenBodyContext = createContext(NESTED_BODY_LAYOUT);

/** Returns a pull-to-refresh control that spins until the promise of `onRefresh` settles. */
export function useRefreshControl(
	onRefresh?: () => unknown,
): ReactElement<RefreshControlProps> | undefined {
	const { colors } = useAppTheme();
	const [isRefreshing, setIsRefreshing] = useState(false);
	if (onRefresh === undefined) {
		return undefined;
	}
	const refresh = async (): Promise<void> => {
		setIsRefreshing(true);
		try {
			await onRefresh();
		} finally {
			setIsRefreshing(false);
		}
	};
	return (
		<RefreshControl
			refreshing={isRefreshing}
			onRefresh={refresh}
			tintColor={colors.outline}
			colors={[colors.primary]}
			progressBackgroundColor={colors.card}
		/>
	);
}

export function ScrollBody({
	onRefresh,
	children,
}: {
	onRefresh?: () => unknown;
	children: ReactNode;
}): ReactElement {
	const { scrollingHeader, bottomInset } = useContext(ScreenBodyContext);
	const scrollRef = useRef<ScrollView>(null);
	const { viewportRef, onScroll } = useRevealFocusedInput(
		useCallback((y) => scrollRef.current?.scrollTo({ y }), []),
	);
	const refreshControl = useRefreshControl(onRefresh);
	return (
		<View ref={viewportRef} collapsable={false} style={styles.viewport}>
			<ScrollView
				ref={scrollRef}
				onScroll={onScroll}
				scrollEventThrottle={100}
				keyboardShouldPersistTaps="handled"
				refreshControl={refreshControl}
				contentContainerStyle={styles.scrollContent}
			>
				{scrollingHeader}
				<View style={[styles.content, { paddingBottom: SPACING.lg + bottomInset }]}>
					<ScreenBodyContext value={NESTED_BODY_LAYOUT}>{children}</ScreenBodyContext>
				</View>
			</ScrollView>
		</View>
	);
}

const styles = StyleSheet.create({
	viewport: { flex: 1 },
	scrollContent: { flexGrow: 1 },
	content: { flexGrow: 1, padding: SPACING.lg, gap: SPACING.md },
});
