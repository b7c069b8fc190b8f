import { type RefObject, useEffect, useRef } from 'react';
import {
	Keyboard,
	type NativeScrollEvent,
	type NativeSyntheticEvent,
	TextInput,
	type View,
} from 'react-native';

/** Vertical space for the hint or error under the field. */
const BOTTOM_MARGIN = 40;
const LAYOUT_DELAY_MS = 100;

interface RevealFocusedInput {
	/** For the view that bounds the visible part of the scroller. */
	viewportRef: RefObject<View | null>;
	onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/** Scrolls the focused input above the footer once the keyboard has shrunk the viewport. */
export function useRevealFocusedInput(
	scrollToOffset: (offset: number) => void,
): RevealFocusedInput {
	const viewportRef = useRef<View>(null);
	const offsetRef = useRef(0);
	useEffect(() => {
		const revealInput = (): void => {
			const viewport = viewportRef.current;
			const input = TextInput.State.currentlyFocusedInput();
			if (viewport === null || !input) {
				return;
			}
			viewport.measureInWindow((_left, viewportTop, _width, viewportHeight) => {
				input.measureInWindow((_inputLeft, inputTop, _inputWidth, inputHeight) => {
					const overlap = inputTop + inputHeight + BOTTOM_MARGIN - (viewportTop + viewportHeight);
					if (overlap > 0 && inputHeight < viewportHeight) {
						scrollToOffset(offsetRef.current + overlap);
					}
				});
			});
		};
		// Android applies the keyboard padding after this event, so measure after the next layout.
		const subscription = Keyboard.addListener('keyboardDidShow', () =>
			setTimeout(revealInput, LAYOUT_DELAY_MS),
		);
		return () => subscription.remove();
	}, [scrollToOffset]);
	return {
		viewportRef,
		onScroll: (event) => {
			offsetRef.current = event.nativeEvent.contentOffset.y;
		},
	};
}
