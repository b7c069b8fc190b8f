import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { createContext, type ReactNode, useContext } from 'react';

import type { ScreenLayoutProps } from '../../../components';
import type { Contest } from './ballot-form';
import type { Choice, Choices } from './choices';

export type BallotParamList = {
	/** `isChange` marks a visit from the review, to which the page returns. */
	Contest: { index: number; isChange?: boolean };
	Review: undefined;
};

export type BallotPageProps<Name extends keyof BallotParamList> = NativeStackScreenProps<
	BallotParamList,
	Name
>;

/** What the pages of a real ballot and of a preview share. */
export interface BallotState {
	electionTitle: string;
	contests: Contest[];
	/** By candidate id. */
	photoUris: Partial<Record<string, string>>;
	choices: Choices;
	onChangeChoice: (officeId: string, choice: Choice) => void;
	/** Under the title of each page's bar. */
	subtitle?: string;
	offlineNotice: ScreenLayoutProps['offlineNotice'];
	/** Hides the ways to change or leave the ballot while it is being cast. */
	isLocked: boolean;
	renderReviewFooter: (isValid: boolean) => ReactNode;
	onClose: () => void;
}

export const BallotContext = createContext<BallotState | null>(null);

export function useBallot(): BallotState {
	const ballot = useContext(BallotContext);
	if (ballot === null) {
		throw new Error('useBallot requires a BallotPages ancestor.');
	}
	return ballot;
}
