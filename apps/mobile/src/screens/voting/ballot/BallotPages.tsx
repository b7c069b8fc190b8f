import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { BallotContext, type BallotParamList, type BallotState } from './ballot-context';
import { ContestPage } from './ContestPage';
import { ReviewPage } from './ReviewPage';

const Stack = createNativeStackNavigator<BallotParamList>();

/** A stack of its own, so that the system's back action and swipe go to the previous contest. */
export function BallotPages(ballot: BallotState): ReactElement {
	return (
		<BallotContext value={ballot}>
			<Stack.Navigator screenOptions={{ headerShown: false, freezeOnBlur: true }}>
				<Stack.Screen name="Contest" component={ContestPage} initialParams={{ index: 0 }} />
				<Stack.Screen name="Review" component={ReviewPage} />
			</Stack.Navigator>
		</BallotContext>
	);
}
