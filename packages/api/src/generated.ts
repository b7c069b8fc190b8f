import { baseApi as api } from "./base-api";
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({ url: `/health` }),
      providesTags: ["ServerData"],
    }),
    getReadiness: build.query<GetReadinessApiResponse, GetReadinessApiArg>({
      query: () => ({ url: `/ready` }),
      providesTags: ["ServerData"],
    }),
    getDraft: build.query<GetDraftApiResponse, GetDraftApiArg>({
      query: (queryArg) => ({
        url: `/elections/${encodeURIComponent(String(queryArg.electionId))}/draft`,
      }),
      providesTags: ["ServerData"],
    }),
    saveDraft: build.mutation<SaveDraftApiResponse, SaveDraftApiArg>({
      query: (queryArg) => ({
        url: `/elections/${encodeURIComponent(String(queryArg.electionId))}/draft`,
        method: "PUT",
        body: queryArg.draftUpdate,
      }),
    }),
    deleteDraft: build.mutation<DeleteDraftApiResponse, DeleteDraftApiArg>({
      query: (queryArg) => ({
        url: `/elections/${encodeURIComponent(String(queryArg.electionId))}/draft`,
        method: "DELETE",
      }),
    }),
    getPageSettings: build.query<
      GetPageSettingsApiResponse,
      GetPageSettingsApiArg
    >({
      query: () => ({ url: `/page-settings` }),
      providesTags: ["ServerData"],
    }),
    uploadPhoto: build.mutation<UploadPhotoApiResponse, UploadPhotoApiArg>({
      query: (queryArg) => ({
        url: `/photos`,
        method: "POST",
        body: queryArg.bodyUploadPhoto,
      }),
    }),
    getPhoto: build.query<GetPhotoApiResponse, GetPhotoApiArg>({
      query: (queryArg) => ({
        url: `/photos/${encodeURIComponent(String(queryArg.photoHash))}`,
      }),
      providesTags: ["ServerData"],
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as api };
export type GetHealthApiResponse = /** status 200 Successful Response */ Health;
export type GetHealthApiArg = void;
export type GetReadinessApiResponse =
  /** status 200 Successful Response */ Readiness;
export type GetReadinessApiArg = void;
export type GetDraftApiResponse =
  /** status 200 Successful Response */ SavedDraft;
export type GetDraftApiArg = {
  electionId: string;
};
export type SaveDraftApiResponse =
  /** status 200 Successful Response */ SavedDraft;
export type SaveDraftApiArg = {
  electionId: string;
  draftUpdate: DraftUpdate;
};
export type DeleteDraftApiResponse = unknown;
export type DeleteDraftApiArg = {
  electionId: string;
};
export type GetPageSettingsApiResponse =
  /** status 200 Successful Response */ PageSettings;
export type GetPageSettingsApiArg = void;
export type UploadPhotoApiResponse =
  /** status 200 Successful Response */ StoredPhoto;
export type UploadPhotoApiArg = {
  bodyUploadPhoto: BodyUploadPhoto;
};
export type GetPhotoApiResponse = unknown;
export type GetPhotoApiArg = {
  photoHash: string;
};
export type Health = {
  status: "ok";
};
export type ErrorCode =
  | "board_key_not_ready"
  | "body_too_large"
  | "candidate_name_missing"
  | "candidate_name_repeated"
  | "close_not_after_open"
  | "close_time_missing"
  | "close_time_passed"
  | "draft_conflict"
  | "election_frozen"
  | "email_not_verified"
  | "field_choices_invalid"
  | "field_label_missing"
  | "field_pattern_invalid"
  | "forbidden"
  | "image_too_large"
  | "invalid_characters"
  | "invalid_email"
  | "invalid_image"
  | "invalid_input"
  | "invalid_value"
  | "method_not_allowed"
  | "motion_rule_invalid"
  | "motion_text_missing"
  | "not_authenticated"
  | "not_found"
  | "office_missing"
  | "office_needs_candidates"
  | "office_title_missing"
  | "open_time_missing"
  | "quorum_invalid"
  | "rate_limited"
  | "required"
  | "service_unavailable"
  | "time_does_not_exist"
  | "title_missing"
  | "too_few"
  | "too_large"
  | "too_long"
  | "too_many"
  | "too_many_options"
  | "too_short"
  | "too_small";
export type ErrorBody = {
  code: ErrorCode;
  message: string;
  params: {
    [key: string]: unknown;
  };
};
export type Readiness = {
  status: "ok";
  isRedisAvailable: boolean;
};
export type ElectionState =
  | "draft"
  | "published"
  | "open"
  | "closed"
  | "tallied"
  | "certified"
  | "cancelled";
export type Quorum = {
  kind: "count" | "percentage";
  value: number;
};
export type Motion = {
  text: string;
  numerator: number;
  denominator: number;
  comparison: "at_least" | "more_than";
  base: "yes_and_no" | "ballots_cast" | "roll";
};
export type DraftCandidate = {
  id: string;
  name: string;
  statement: string;
  photoHash: string | null;
};
export type DraftOffice = {
  id: string;
  title: string;
  seats: number;
  motion: Motion | null;
  candidates: DraftCandidate[];
};
export type RegistrationFieldType = "text" | "number" | "choice";
export type DraftField = {
  id: string;
  label: string;
  type: RegistrationFieldType;
  required: boolean;
  pattern: string | null;
  choices: string[];
};
export type ElectionDraft = {
  title: string;
  timeZone: string;
  localOpensAt: string | null;
  localClosesAt: string | null;
  allowWriteIns: boolean;
  allowSelfRegistration: boolean;
  randomCandidateOrder: boolean;
  quorum: Quorum | null;
  offices: DraftOffice[];
  registrationFields: DraftField[];
};
export type SavedDraft = {
  id: string;
  state: ElectionState;
  revision: number;
  editedAt: string;
  draft: ElectionDraft;
};
export type DraftUpdate = {
  /** The revision that was edited, or 0 for a new election */
  baseRevision: number;
  draft: ElectionDraft;
};
export type PageSettings = {
  appLinkUrl: string;
  appStoreUrl: string | null;
  playStoreUrl: string | null;
};
export type StoredPhoto = {
  photoHash: string;
};
export type BodyUploadPhoto = {
  file: Blob;
};
export const {
  useGetHealthQuery,
  useLazyGetHealthQuery,
  useGetReadinessQuery,
  useLazyGetReadinessQuery,
  useGetDraftQuery,
  useLazyGetDraftQuery,
  useSaveDraftMutation,
  useDeleteDraftMutation,
  useGetPageSettingsQuery,
  useLazyGetPageSettingsQuery,
  useUploadPhotoMutation,
  useGetPhotoQuery,
  useLazyGetPhotoQuery,
} = injectedRtkApi;
