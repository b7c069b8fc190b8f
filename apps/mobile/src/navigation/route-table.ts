import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

export interface RouteDefinition {
	component: ComponentType<never> | ((props: never) => React.ReactNode);
	/** `signedIn` means a verified account that belongs to an organisation. */
	access: 'public' | 'signedOut' | 'signedIn';
	options?: NativeStackNavigationOptions;
}

/** One feature's routes, by name. */
export type RouteTable<ParamList> = Record<keyof ParamList, RouteDefinition>;
