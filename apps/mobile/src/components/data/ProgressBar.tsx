import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, type Tone, TONE_COLORS } from '../../theme';
import { useSurfaceColor } from '../basics/header-surface';

interface ProgressProps {
	value: number;
	total: number;
	/** The accessible name. Omit it when adjacent text gives the same numbers. */
	label?: string;
}

function getAccessibilityProps({ value, total, label }: ProgressProps): object {
	if (label === undefined) {
		return { 'aria-hidden': true };
	}
	return {
		accessible: true,
		role: 'progressbar',
		'aria-label': label,
		'aria-valuemin': 0,
		'aria-valuemax': total,
		'aria-valuenow': Math.min(value, total),
	};
}

export function ProgressBar({
	tone = 'primary',
	...progress
}: ProgressProps & { tone?: Tone }): ReactElement {
	const trackColor = useSurfaceColor('track');
	const fillColor = useSurfaceColor(tone === 'neutral' ? 'outline' : TONE_COLORS[tone].foreground);
	const fraction = progress.total > 0 ? Math.min(1, progress.value / progress.total) : 0;
	return (
		<View
			{...getAccessibilityProps(progress)}
			style={[styles.track, { backgroundColor: trackColor }]}
		>
			{fraction > 0 && (
				<View style={[styles.fill, { width: `${fraction * 100}%`, backgroundColor: fillColor }]} />
			)}
		</View>
	);
}

/** `total` segments, of which the first `value` are filled. */
export function StepBar(progress: ProgressProps): ReactElement {
	const trackColor = useSurfaceColor('track');
	const fillColor = useSurfaceColor('primary');
	return (
		<View
			{...getAccessibilityProps(progress)}
			style={[styles.steps, { gap: progress.total > 12 ? 2 : 6 }]}
		>
			{Array.from({ length: progress.total }, (_, index) => (
				<View
					key={index}
					style={[
						styles.step,
						{ backgroundColor: index < progress.value ? fillColor : trackColor },
					]}
				/>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	track: { height: 8, borderRadius: RADII.full },
	fill: { height: 8, minWidth: 8, borderRadius: RADII.full },
	steps: { flexDirection: 'row', paddingHorizontal: 4 },
	step: { flex: 1, height: 6, borderRadius: RADII.full },
});
