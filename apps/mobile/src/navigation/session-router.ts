import type {
	NavigationAction,
	ParamListBase,
	Router,
	StackNavigationState,
} from '@react-navigation/native';

type StackState = StackNavigationState<ParamListBase>;

/**
 * Overrides how the root stack follows a change of session: the first route name becomes the bottom
 * route, and the routes that remain valid, such as an open ballot, stay mounted above it.
 */
export function createSessionRouter<Action extends NavigationAction>(
	stackRouter: Router<StackState, Action>,
): Partial<Router<StackState, Action>> {
	return {
		getStateForRouteNamesChange(state, options) {
			const homeState = stackRouter.getInitialState(options);
			const remainingRoutes = state.routes.filter(
				({ name }) => options.routeNames.includes(name) && !options.routeKeyChanges.includes(name),
			);
			const routes = [...homeState.routes, ...remainingRoutes];
			return { ...homeState, key: state.key, routes, index: routes.length - 1 };
		},
	};
}
