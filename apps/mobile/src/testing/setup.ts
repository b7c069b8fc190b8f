import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

jest.mock(
	'react-native-safe-area-context',
	() => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The first render of a screen also transforms the React Native modules that it loads lazily.
configure({ asyncUtilTimeout: 60_000 });

// Replies of the in-memory API arrive outside act(), so tests wait for their effects instead.
beforeEach(() => {
	globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
