import { NavigationContext } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SIZES, SPACING, useAppTheme } from '../../theme';
import { HeaderSurfaceContext } from '../basics/header-surface';
import { Text } from '../basics/Text';
import { IconButton } from '../controls/IconButton';
import { Row, Stack } from './Stack';

const BAR_MAX_FONT_SCALE = 1.4;

export interface HeaderBarProps {
	/** `console` puts `subtitle` above a large, left-aligned `title` and has no back button. */
	variant?: 'standard' | 'console';
	title?: string;
	subtitle?: string;
	leading?: 'back' | 'close' | 'none';
	/** Replaces `navigation.goBack`. */
	onLeadingPress?: () => void;
	/** `IconButton`s and `Button`s, which take the header's colours. */
	actions?: ReactNode;
}

export function HeaderBar({
	variant = 'standard',
	title,
	subtitle,
	leading = 'back',
	onLeadingPress,
	actions,
	isRounded,
}: HeaderBarProps & { isRounded: boolean }): ReactElement {
	const { t } = useTranslation();
	const { colors } = useAppTheme();
	const insets = useSafeAreaInsets();
	const navigation = useContext(NavigationContext);
	const isEmpty = !title && !actions && leading === 'none';
	return (
		<HeaderSurfaceContext value>
			<View
				style={[
					{ backgroundColor: colors.header, paddingTop: insets.top + SPACING.sm },
					Boolean(subtitle) && styles.barWithSubtitle,
					isRounded && styles.roundedBar,
				]}
			>
				{variant === 'console' ? (
					<Row wrap style={styles.consoleBar}>
						<View style={styles.consoleTitles}>
							{subtitle ? (
								<Text
									variant="supporting"
									color="textSecondary"
									testID="header-subtitle"
									numberOfLines={1}
									maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
								>
									{subtitle}
								</Text>
							) : null}
							<Text role="heading" variant="title" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
								{title}
							</Text>
						</View>
						<Row>{actions}</Row>
					</Row>
				) : (
					!isEmpty && (
						<Row gap="xs" style={styles.bar}>
							<View style={styles.barSide}>
								{leading !== 'none' && (
									<IconButton
										icon={leading === 'back' ? 'arrow-left' : 'xmark'}
										label={t(`actions.${leading}`)}
										onPress={onLeadingPress ?? (() => navigation?.goBack())}
									/>
								)}
							</View>
							<Stack fill gap="none">
								{title ? (
									<Text
										role="heading"
										variant="rowTitle"
										align="center"
										numberOfLines={2}
										maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
									>
										{title}
									</Text>
								) : null}
								{subtitle ? (
									<Text
										variant="caption"
										color="textSecondary"
										align="center"
										testID="header-subtitle"
										numberOfLines={1}
										maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
									>
										{subtitle}
									</Text>
								) : null}
							</Stack>
							<Row gap="none" style={styles.barSide}>
								{actions}
							</Row>
						</Row>
					)
				)}
			</View>
		</HeaderSurfaceContext>
	);
}

/** The lower part of the header. `scrolls` extends its colour upwards, to cover iOS overscroll. */
export function HeaderPanel({
	scrolls,
	children,
}: {
	scrolls: boolean;
	children: ReactNode;
}): ReactElement {
	const { colors } = useAppTheme();
	return (
		<HeaderSurfaceContext value>
			<View style={[styles.panel, { backgroundColor: colors.header }]}>
				{scrolls && <View style={[styles.overscroll, { backgroundColor: colors.header }]} />}
				{children}
			</View>
		</HeaderSurfaceContext>
	);
}

interface HeroProps {
	/** Usually a `SealMark`. */
	mark?: ReactNode;
	title: string;
	message?: string;
}

/** A centred mark, title and sentence for a screen's `hero`. */
export function Hero({ mark, title, message }: HeroProps): ReactElement {
	return (
		<Stack align="center" gap="xs" style={styles.hero}>
			{mark && <View style={styles.heroMark}>{mark}</View>}
			<Text role="heading" variant="title" align="center">
				{title}
			</Text>
			{message ? (
				<Text variant="supporting" color="textSecondary" align="center">
					{message}
				</Text>
			) : null}
		</Stack>
	);
}

const roundedBottom = {
	borderBottomLeftRadius: RADII.header,
	borderBottomRightRadius: RADII.header,
};

const styles = StyleSheet.create({
	roundedBar: { ...roundedBottom, paddingBottom: SPACING.md },
	barWithSubtitle: { paddingBottom: SPACING.sm },
	bar: { minHeight: SIZES.touchTarget, paddingHorizontal: 6 },
	barSide: { minWidth: SIZES.touchTarget },
	consoleBar: {
		justifyContent: 'flex-end',
		paddingLeft: 20,
		paddingRight: SPACING.lg,
		paddingBottom: SPACING.xs,
	},
	consoleTitles: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
	panel: { ...roundedBottom, gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.sm },
	overscroll: { position: 'absolute', left: 0, right: 0, top: -600, height: 601 },
	hero: { paddingBottom: SPACING.sm },
	heroMark: { marginBottom: SPACING.xs },
});
