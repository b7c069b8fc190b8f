import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING, useAppTheme } from '../../theme';
import { Text } from '../basics/Text';
import { IconButton } from '../controls/IconButton';
import { Row } from '../layout/Stack';
import { ModalFrame, type ModalProps } from './ModalFrame';

/** A bottom sheet whose children supply their own scroller. */
export function SheetFrame({
	isFullHeight,
	children,
	...modal
}: ModalProps & { isFullHeight?: boolean }): ReactElement {
	const { t } = useTranslation();
	const { colors } = useAppTheme();
	const insets = useSafeAreaInsets();
	return (
		<ModalFrame {...modal} position="flex-end">
			<View
				style={[
					styles.sheet,
					isFullHeight && styles.fill,
					{ backgroundColor: colors.card, paddingBottom: insets.bottom },
				]}
			>
				<Row style={styles.header}>
					<Text role="heading" variant="cardTitle" style={styles.fill}>
						{modal.title}
					</Text>
					<IconButton
						icon="xmark"
						color="textSecondary"
						label={t('actions.close')}
						onPress={modal.onClose}
					/>
				</Row>
				{children}
			</View>
		</ModalFrame>
	);
}

/** A bottom sheet for a short form or a menu of `ListRow`s. */
export function Sheet({
	footer,
	children,
	...modal
}: ModalProps & { footer?: ReactNode }): ReactElement {
	return (
		<SheetFrame {...modal}>
			<ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
				{children}
			</ScrollView>
			{footer ? <View style={styles.content}>{footer}</View> : null}
		</SheetFrame>
	);
}

const styles = StyleSheet.create({
	sheet: { flexShrink: 1, borderTopLeftRadius: RADII.header, borderTopRightRadius: RADII.header },
	fill: { flex: 1 },
	header: {
		paddingLeft: SPACING.lg,
		paddingRight: SPACING.xs,
		paddingTop: SPACING.md,
		paddingBottom: SPACING.sm,
	},
	content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
