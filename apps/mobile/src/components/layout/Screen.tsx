import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import {
	KeyboardAvoidingView,
	StatusBar,
	StyleSheet,
	useWindowDimensions,
	View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '../../hooks';
import { SPACING, useAppTheme } from '../../theme';
import { Text } from '../basics/Text';
import { Banner } from '../feedback/Banner';
import { NESTED_BODY_LAYOUT, ScreenBodyContext, ScrollBody } from './ScreenBody';
import { ScreenFooter } from './ScreenFooter';
import { HeaderBar, type HeaderBarProps, HeaderPanel } from './ScreenHeader';
import { Row, Stack } from './Stack';

/** Window height, divided by the font scale, below which the large title scrolls with the body. */
const MIN_HEIGHT_FOR_PINNED_HEADING = 700;

export interface ScreenLayoutProps extends HeaderBarProps {
	/** The large, left-aligned title under the bar. */
	heading?: string;
	description?: string;
	/** At the end of the `description` line; usually a `Badge`. */
	headingAccessory?: ReactNode;
	/** Free content of the header, above `heading`: `Hero`, `Countdown`, `StatTiles`, `StepBar`. */
	hero?: ReactNode;
	/** `scroll` pads and spaces the children; `list` takes one `List` or `PagedList`; `fixed` adds nothing. */
	body?: 'scroll' | 'list' | 'fixed';
	/** Pull to refresh, for a `scroll` body. */
	onRefresh?: () => unknown;
	/** Pinned above the keyboard and the home bar. */
	footer?: ReactNode;
	/** Replaces the offline banner's text; `false` hides the banner. */
	offlineNotice?: { title: string; message?: string } | false;
	children?: ReactNode;
}

export function Screen({
	heading,
	description,
	headingAccessory,
	hero,
	body = 'scroll',
	onRefresh,
	footer,
	offlineNotice,
	children,
	...bar
}: ScreenLayoutProps): ReactElement {
	const { t } = useTranslation();
	const { colors } = useAppTheme();
	const isOnline = useIsOnline();
	const insets = useSafeAreaInsets();
	const { height, fontScale } = useWindowDimensions();
	const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
	const bottomInset = hasTabBar ? 0 : insets.bottom;

	const hasPanel = Boolean(heading || hero);
	const panelScrolls =
		hasPanel &&
		body !== 'fixed' &&
		(!heading || height / fontScale < MIN_HEIGHT_FOR_PINNED_HEADING);
	const lowerHeader = (
		<>
			{hasPanel && (
				<HeaderPanel scrolls={panelScrolls}>
					{hero}
					{heading ? (
						<Stack gap="none" style={styles.heading}>
							<Text role="heading" variant="title">
								{heading}
							</Text>
							<Row spread wrap gap="xs">
								{description ? (
									<Text variant="supporting" color="textSecondary" style={styles.description}>
										{description}
									</Text>
								) : null}
								{headingAccessory}
							</Row>
						</Stack>
					) : null}
				</HeaderPanel>
			)}
			{!isOnline && offlineNotice !== false && (
				<View style={[styles.offlineBanner, !panelScrolls && styles.pinnedBanner]}>
					<Banner
						tone="error"
						icon="plug-circle-xmark"
						{...(offlineNotice ?? { title: t('offline.title'), message: t('offline.message') })}
					/>
				</View>
			)}
		</>
	);
	const bodyLayout =
		body === 'fixed'
			? NESTED_BODY_LAYOUT
			: {
					scrollingHeader: panelScrolls ? lowerHeader : null,
					bottomInset: footer ? 0 : bottomInset,
					needsScroller: true,
				};

	return (
		// Edge-to-edge Android does not resize the window, so both platforms pad. The negative
		// offset lets the keyboard cover the bottom inset.
		<KeyboardAvoidingView
			behavior="padding"
			keyboardVerticalOffset={-bottomInset}
			style={[
				styles.fill,
				{
					backgroundColor: colors.background,
					paddingLeft: insets.left,
					paddingRight: insets.right,
				},
			]}
		>
			<StatusBar barStyle="light-content" />
			<HeaderBar {...bar} isRounded={!hasPanel} />
			{!panelScrolls && lowerHeader}
			<ScreenBodyContext value={bodyLayout}>
				{body === 'scroll' ? (
					<ScrollBody onRefresh={onRefresh}>{children}</ScrollBody>
				) : (
					<View
						style={[styles.fill, body === 'fixed' && !footer && { paddingBottom: bottomInset }]}
					>
						{children}
					</View>
				)}
			</ScreenBodyContext>
			{footer ? <ScreenFooter bottomInset={bottomInset}>{footer}</ScreenFooter> : null}
		</KeyboardAvoidingView>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	heading: { paddingHorizontal: SPACING.xs, gap: 2 },
	description: { flexShrink: 1 },
	offlineBanner: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
	pinnedBanner: { paddingBottom: SPACING.sm },
});
