import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';

export interface RouteDefinition {
	component: ComponentType<never> | ((props: never) => ReactNode);
	/**
	 * `signedIn` needs an account in an organisation, `signedOut` the lack of one, and `account` any
	 * account. Only `public` screens stay open when the session ends or changes.
	 */
	access: 'public' | 'account' | 'signedOut' | 'signedIn';
	options?: NativeStackNavigationOptions;
}

/** One feature's routes, by name. */
export type RouteTable<ParamList> = Record<keyof ParamList, RouteDefinition>;
