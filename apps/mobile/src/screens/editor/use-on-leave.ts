import { useEffect, useEffectEvent } from 'react';
import { useRootNavigation } from '../../navigation/use-root-navigation';

/** Calls `onLeave` when the screen is removed from the stack. */
export function useOnLeave(onLeave: () => void): void {
	const navigation = useRootNavigation();
	const handleLeave = useEffectEvent(onLeave);
	useEffect(() => navigation.addListener('beforeRemove', () => handleLeave()), [navigation]);
}
