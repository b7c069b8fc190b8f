import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { StatTiles } from './StatTiles';
import { useNow } from './use-now';

interface CountdownProps {
	/** An ISO 8601 instant. */
	target: string;
	/** The server's clock minus the device's. */
	clockOffsetMs?: number;
	onElapsed?: () => void;
}

/** Days, hours and minutes until `target`; hours, minutes and seconds on the last day. */
export function Countdown({ target, clockOffsetMs = 0, onElapsed }: CountdownProps): ReactElement {
	const { t } = useTranslation();
	const now = useNow(1000) + clockOffsetMs;
	const totalSeconds = Math.max(0, Math.ceil((Date.parse(target) - now) / 1000));
	const hasElapsed = totalSeconds === 0;
	const notifyElapsed = useEffectEvent(() => onElapsed?.());
	useEffect(() => {
		if (hasElapsed) {
			notifyElapsed();
		}
	}, [hasElapsed]);

	const counts = {
		days: Math.floor(totalSeconds / 86_400),
		hours: Math.floor(totalSeconds / 3600) % 24,
		minutes: Math.floor(totalSeconds / 60) % 60,
		seconds: totalSeconds % 60,
	};
	const units =
		counts.days > 0
			? (['days', 'hours', 'minutes'] as const)
			: (['hours', 'minutes', 'seconds'] as const);
	return (
		<StatTiles
			prominent
			tiles={units.map((unit) => ({
				value: String(counts[unit]).padStart(2, '0'),
				label: t(`countdown.${unit}`, { count: counts[unit] }),
			}))}
		/>
	);
}
