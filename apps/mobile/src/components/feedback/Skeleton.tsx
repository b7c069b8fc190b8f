import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, type DimensionValue, StyleSheet, View } from 'react-native';

import { RADII, SPACING, useAppTheme } from '../../theme';
import { useReducedMotion } from '../basics/accessibility';
import { Card, RowGroup } from '../layout/Card';
import { Row, Stack } from '../layout/Stack';

const PULSE_DURATION_MS = 800;

function SkeletonBlock({ width, height }: { width: DimensionValue; height: number }): ReactElement {
	const { colors } = useAppTheme();
	return <View style={[styles.block, { width, height, backgroundColor: colors.track }]} />;
}

interface SkeletonProps {
	/** `rows` is one card of list rows; `cards` is separate cards of text. */
	shape?: 'rows' | 'cards';
	count?: number;
}

export function Skeleton({
	shape = 'rows',
	count = shape === 'rows' ? 4 : 2,
}: SkeletonProps): ReactElement {
	const { t } = useTranslation();
	const isMotionReduced = useReducedMotion();
	const [opacity] = useState(() => new Animated.Value(1));
	useEffect(() => {
		if (isMotionReduced) {
			return;
		}
		const steps = [0.5, 1].map((toValue) =>
			Animated.timing(opacity, { toValue, duration: PULSE_DURATION_MS, useNativeDriver: true }),
		);
		const pulse = Animated.loop(Animated.sequence(steps));
		pulse.start();
		return () => pulse.stop();
	}, [isMotionReduced, opacity]);

	const indexes = Array.from({ length: count }, (_, index) => index);
	return (
		<Animated.View
			accessible
			role="progressbar"
			aria-label={t('loading')}
			style={[styles.container, { opacity }]}
		>
			{shape === 'rows' ? (
				<RowGroup>
					{indexes.map((index) => (
						<Row key={index} gap="md" style={styles.row}>
							<SkeletonBlock width={36} height={36} />
							<Stack fill gap="sm">
								<SkeletonBlock width="60%" height={14} />
								<SkeletonBlock width="40%" height={10} />
							</Stack>
						</Row>
					))}
				</RowGroup>
			) : (
				indexes.map((index) => (
					<Card key={index}>
						<SkeletonBlock width="55%" height={20} />
						<SkeletonBlock width="80%" height={12} />
						<SkeletonBlock width="100%" height={48} />
					</Card>
				))
			)}
		</Animated.View>
	);
}

const styles = StyleSheet.create({
	container: { gap: SPACING.md },
	block: { borderRadius: RADII.inset },
	row: { paddingVertical: 14 },
});
