import { useWindowDimensions } from 'react-native';

/** Returns the window's width divided by the font scale: the width that text effectively has. */
export function useScaledWidth(): number {
	const { width, fontScale } = useWindowDimensions();
	return width / fontScale;
}
