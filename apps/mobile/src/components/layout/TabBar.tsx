import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RADII, SPACING, useAppTheme } from '../../theme';
import { CountBadge } from '../basics/Badge';
import { Icon } from '../basics/Icon';
import type { IconName } from '../basics/icons';
import { Text } from '../basics/Text';
import { Touchable } from '../controls/Touchable';

/** The window width that five labels fill at their unscaled size. */
const UNSCALED_LABELS_WIDTH = 320;
const MAX_LABEL_SCALE = 1.3;

interface TabBarProps extends BottomTabBarProps {
	/** By route name. */
	icons: Record<string, IconName>;
}

/** The `tabBar` of the Console. It reads each screen's `title` and `tabBarBadge` options. */
export function TabBar({
	state,
	descriptors,
	navigation,
	insets,
	icons,
}: TabBarProps): ReactElement {
	const { t } = useTranslation();
	const { colors } = useAppTheme();
	const { width } = useWindowDimensions();
	const maxLabelScale = Math.min(MAX_LABEL_SCALE, Math.max(1, width / UNSCALED_LABELS_WIDTH));
	return (
		<View
			role="tablist"
			style={[
				styles.bar,
				{
					backgroundColor: colors.card,
					borderTopColor: colors.divider,
					paddingBottom: insets.bottom,
					paddingLeft: insets.left,
					paddingRight: insets.right,
				},
			]}
		>
			{state.routes.map((route, index) => {
				const { title = route.name, tabBarBadge } = descriptors[route.key]?.options ?? {};
				const isSelected = state.index === index;
				const color = isSelected ? 'primary' : 'textSecondary';
				const icon = icons[route.name];
				const selectTab = (): void => {
					const event = navigation.emit({
						type: 'tabPress',
						target: route.key,
						canPreventDefault: true,
					});
					if (!isSelected && !event.defaultPrevented) {
						navigation.navigate(route.name, route.params);
					}
				};
				return (
					<Touchable
						key={route.key}
						role="tab"
						aria-selected={isSelected}
						aria-label={
							tabBarBadge ? t('tabWithBadge', { title, count: Number(tabBarBadge) }) : title
						}
						onPress={selectTab}
						style={styles.tab}
					>
						<View
							style={[
								styles.pill,
								{ backgroundColor: isSelected ? colors.primaryTint : colors.card },
							]}
						>
							{icon && <Icon name={icon} size={18} color={color} />}
							{tabBarBadge ? (
								<View style={styles.badge}>
									<CountBadge count={tabBarBadge} />
								</View>
							) : null}
						</View>
						<Text
							variant="badge"
							color={color}
							numberOfLines={1}
							adjustsFontSizeToFit
							maxFontSizeMultiplier={maxLabelScale}
						>
							{title}
						</Text>
					</Touchable>
				);
			})}
		</View>
	);
}

const styles = StyleSheet.create({
	bar: { flexDirection: 'row', borderTopWidth: 1 },
	tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
	pill: {
		width: 56,
		height: 30,
		alignItems: 'center',
		justifyContent: 'center',
		borderRadius: RADII.full,
	},
	badge: { position: 'absolute', top: -4, left: 35 },
});
