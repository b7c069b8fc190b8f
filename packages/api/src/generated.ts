import { baseApi as api } from './base-api';
const injectedRtkApi = api.injectEndpoints({
	endpoints: (build) => ({
		getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
			query: () => ({ url: `/health` }),
			providesTags: ['ServerData'],
		}),
		getReadiness: build.query<GetReadinessApiResponse, GetReadinessApiArg>({
			query: () => ({ url: `/ready` }),
			providesTags: ['ServerData'],
		}),
		getPageSettings: build.query<GetPageSettingsApiResponse, GetPageSettingsApiArg>({
			query: () => ({ url: `/page-settings` }),
			providesTags: ['ServerData'],
		}),
	}),
	overrideExisting: false,
});
export { injectedRtkApi as api };
export type GetHealthApiResponse = /** status 200 Successful Response */ Health;
export type GetHealthApiArg = void;
export type GetReadinessApiResponse = /** status 200 Successful Response */ Readiness;
export type GetReadinessApiArg = void;
export type GetPageSettingsApiResponse = /** status 200 Successful Response */ PageSettings;
export type GetPageSettingsApiArg = void;
export type Health = {
	status: 'ok';
};
export type ErrorBody = {
	/** Each domain lists its codes in a subclass; OpenAPI shows their union. */
	code;
	message: string;
	params: {
		[key: string]: unknown;
	};
};
export type Readiness = {
	status: 'ok';
	isRedisAvailable: boolean;
};
export type PageSettings = {
	appLinkUrl: string;
	appStoreUrl: string | null;
	playStoreUrl: string | null;
};
export const {
	useGetHealthQuery,
	useLazyGetHealthQuery,
	useGetReadinessQuery,
	useLazyGetReadinessQuery,
	useGetPageSettingsQuery,
	useLazyGetPageSettingsQuery,
} = injectedRtkApi;
