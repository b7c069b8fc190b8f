import { baseApi as api } from "./base-api";
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    getPlan: build.query<GetPlanApiResponse, GetPlanApiArg>({
      query: () => ({ url: `/plan` }),
      providesTags: ["ServerData"],
    }),
    listOffers: build.query<ListOffersApiResponse, ListOffersApiArg>({
      query: (queryArg) => ({
        url: `/offers`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
      providesTags: ["ServerData"],
    }),
    acceptOffer: build.mutation<AcceptOfferApiResponse, AcceptOfferApiArg>({
      query: (queryArg) => ({
        url: `/offers/${encodeURIComponent(String(queryArg.offerId))}/accept`,
        method: "POST",
      }),
    }),
    declineOffer: build.mutation<DeclineOfferApiResponse, DeclineOfferApiArg>({
      query: (queryArg) => ({
        url: `/offers/${encodeURIComponent(String(queryArg.offerId))}/decline`,
        method: "POST",
      }),
    }),
    downloadInvoice: build.query<
      DownloadInvoiceApiResponse,
      DownloadInvoiceApiArg
    >({
      query: (queryArg) => ({
        url: `/offers/${encodeURIComponent(String(queryArg.offerId))}/invoice`,
      }),
      providesTags: ["ServerData"],
    }),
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
    listPolls: build.query<ListPollsApiResponse, ListPollsApiArg>({
      query: (queryArg) => ({
        url: `/polls`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
      providesTags: ["ServerData"],
    }),
    createPoll: build.mutation<CreatePollApiResponse, CreatePollApiArg>({
      query: (queryArg) => ({
        url: `/polls`,
        method: "POST",
        body: queryArg.pollInput,
      }),
    }),
    getPoll: build.query<GetPollApiResponse, GetPollApiArg>({
      query: (queryArg) => ({
        url: `/polls/${encodeURIComponent(String(queryArg.slug))}`,
      }),
      providesTags: ["ServerData"],
    }),
    deletePoll: build.mutation<DeletePollApiResponse, DeletePollApiArg>({
      query: (queryArg) => ({
        url: `/polls/${encodeURIComponent(String(queryArg.slug))}`,
        method: "DELETE",
      }),
    }),
    closePoll: build.mutation<ClosePollApiResponse, ClosePollApiArg>({
      query: (queryArg) => ({
        url: `/polls/${encodeURIComponent(String(queryArg.slug))}/close`,
        method: "POST",
      }),
    }),
    answerPoll: build.mutation<AnswerPollApiResponse, AnswerPollApiArg>({
      query: (queryArg) => ({
        url: `/polls/${encodeURIComponent(String(queryArg.slug))}/votes`,
        method: "POST",
        body: queryArg.pollVoteInput,
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as api };
export type GetPlanApiResponse =
  /** status 200 Successful Response */ PlanViewRead;
export type GetPlanApiArg = void;
export type ListOffersApiResponse =
  /** status 200 Successful Response */ PageOfferViewRead;
export type ListOffersApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type AcceptOfferApiResponse =
  /** status 200 Successful Response */ OfferViewRead;
export type AcceptOfferApiArg = {
  offerId: string;
};
export type DeclineOfferApiResponse =
  /** status 200 Successful Response */ OfferViewRead;
export type DeclineOfferApiArg = {
  offerId: string;
};
export type DownloadInvoiceApiResponse = unknown;
export type DownloadInvoiceApiArg = {
  offerId: string;
};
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
export type ListPollsApiResponse =
  /** status 200 Successful Response */ PagePollView;
export type ListPollsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type CreatePollApiResponse =
  /** status 201 Successful Response */ PollView;
export type CreatePollApiArg = {
  pollInput: PollInput;
};
export type GetPollApiResponse = /** status 200 Successful Response */ PollView;
export type GetPollApiArg = {
  slug: string;
};
export type DeletePollApiResponse = unknown;
export type DeletePollApiArg = {
  slug: string;
};
export type ClosePollApiResponse =
  /** status 200 Successful Response */ PollView;
export type ClosePollApiArg = {
  slug: string;
};
export type AnswerPollApiResponse =
  /** status 201 Successful Response */ PollView;
export type AnswerPollApiArg = {
  slug: string;
  pollVoteInput: PollVoteInput;
};
export type OfferStatus = "pending" | "accepted" | "declined";
export type OfferView = {
  id: string;
  planName: string;
  terms: string;
  amount: string;
  currency: string;
  status: OfferStatus;
  createdAt: string;
  decidedAt: string | null;
};
export type OfferViewRead = {
  id: string;
  planName: string;
  terms: string;
  amount: string;
  currency: string;
  status: OfferStatus;
  createdAt: string;
  decidedAt: string | null;
  /** Relative to the API's address; it needs the session token. */
  invoicePdfUrl: string | null;
};
export type PlanView = {
  /** The most recently accepted offer */
  offer: OfferView | null;
  pendingOfferCount: number;
  /** Published elections */
  electionCount: number;
  /** Approved voters, summed over all elections */
  voterCount: number;
};
export type PlanViewRead = {
  /** The most recently accepted offer */
  offer: OfferViewRead | null;
  pendingOfferCount: number;
  /** Published elections */
  electionCount: number;
  /** Approved voters, summed over all elections */
  voterCount: number;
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
  | "offer_already_decided"
  | "office_missing"
  | "office_needs_candidates"
  | "office_title_missing"
  | "open_time_missing"
  | "poll_already_answered"
  | "poll_close_time_passed"
  | "poll_closed"
  | "poll_option_repeated"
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
export type PageOfferView = {
  items: OfferView[];
  nextCursor: string | null;
};
export type PageOfferViewRead = {
  items: OfferViewRead[];
  nextCursor: string | null;
};
export type Health = {
  status: "ok";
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
export type PollOption = {
  label: string;
  voteCount: number;
};
export type PollView = {
  slug: string;
  url: string;
  organisationName: string;
  question: string;
  options: PollOption[];
  voteCount: number;
  closesAt: string;
  isOpen: boolean;
};
export type PagePollView = {
  items: PollView[];
  nextCursor: string | null;
};
export type PollInput = {
  question: string;
  options: string[];
  closesAt: string;
};
export type PollVoteInput = {
  optionIndex: number;
  deviceToken: string;
};
export const {
  useGetPlanQuery,
  useLazyGetPlanQuery,
  useListOffersQuery,
  useLazyListOffersQuery,
  useAcceptOfferMutation,
  useDeclineOfferMutation,
  useDownloadInvoiceQuery,
  useLazyDownloadInvoiceQuery,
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
  useListPollsQuery,
  useLazyListPollsQuery,
  useCreatePollMutation,
  useGetPollQuery,
  useLazyGetPollQuery,
  useDeletePollMutation,
  useClosePollMutation,
  useAnswerPollMutation,
} = injectedRtkApi;
