import type { OptionRow } from '@tallyseal/verification';
import { useMemo } from 'react';
import { useCandidatePhotos } from '../voting/ballot/use-candidate-photos';

/**
 * @param options Must be memoised.
 * @returns Local URIs by option id, of the photos that have their sealed hash.
 */
export function useOptionPhotos(options: OptionRow[]): Partial<Record<string, string>> {
	return useCandidatePhotos(
		useMemo(
			() => options.map(({ optionId, photoHash }) => ({ id: optionId, photoHash })),
			[options],
		),
	);
}
