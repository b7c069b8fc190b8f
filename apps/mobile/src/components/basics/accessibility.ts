import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Makes the screen reader speak `message` whenever it changes to a non-empty value. */
export function useAnnouncement(message: string | undefined): void {
	useEffect(() => {
		if (message) {
			AccessibilityInfo.announceForAccessibility(message);
		}
	}, [message]);
}

export function useReducedMotion(): boolean {
	const [isReduced, setIsReduced] = useState(false);
	useEffect(() => {
		void AccessibilityInfo.isReduceMotionEnabled().then(
			(isEnabled) => isEnabled && setIsReduced(true),
		);
		const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
		return () => subscription.remove();
	}, []);
	return isReduced;
}
