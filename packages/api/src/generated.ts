import { baseApi as api } from './base-api';
const injectedRtkApi = api.injectEndpoints({
	endpoints: (build) => ({
		signUp: build.mutation<SignUpApiResponse, SignUpApiArg>({
			query: (queryArg) => ({ url: `/sign-ups`, method: 'POST', body: queryArg.signUpRequest }),
		}),
		resendVerification: build.mutation<ResendVerificationApiResponse, ResendVerificationApiArg>({
			query: (queryArg) => ({
				url: `/sign-ups/resend`,
				method: 'POST',
				body: queryArg.emailRequest,
			}),
		}),
		verifyEmail: build.mutation<VerifyEmailApiResponse, VerifyEmailApiArg>({
			query: (queryArg) => ({
				url: `/sign-ups/verify`,
				method: 'POST',
				body: queryArg.verifyEmailRequest,
			}),
		}),
		claimSession: build.mutation<ClaimSessionApiResponse, ClaimSessionApiArg>({
			query: (queryArg) => ({
				url: `/sign-ups/claim`,
				method: 'POST',
				body: queryArg.claimSessionRequest,
			}),
		}),
		signIn: build.mutation<SignInApiResponse, SignInApiArg>({
			query: (queryArg) => ({ url: `/sessions`, method: 'POST', body: queryArg.signInRequest }),
		}),
		requestPasswordReset: build.mutation<
			RequestPasswordResetApiResponse,
			RequestPasswordResetApiArg
		>({
			query: (queryArg) => ({
				url: `/password-resets`,
				method: 'POST',
				body: queryArg.emailRequest,
			}),
		}),
		resetPassword: build.mutation<ResetPasswordApiResponse, ResetPasswordApiArg>({
			query: (queryArg) => ({
				url: `/password-resets/confirm`,
				method: 'POST',
				body: queryArg.resetPasswordRequest,
			}),
		}),
		getAccount: build.query<GetAccountApiResponse, GetAccountApiArg>({
			query: () => ({ url: `/account` }),
			providesTags: ['ServerData'],
		}),
		updateAccount: build.mutation<UpdateAccountApiResponse, UpdateAccountApiArg>({
			query: (queryArg) => ({ url: `/account`, method: 'PUT', body: queryArg.profileRequest }),
		}),
		changePassword: build.mutation<ChangePasswordApiResponse, ChangePasswordApiArg>({
			query: (queryArg) => ({
				url: `/account/password`,
				method: 'PUT',
				body: queryArg.changePasswordRequest,
			}),
		}),
		updateOrganisation: build.mutation<UpdateOrganisationApiResponse, UpdateOrganisationApiArg>({
			query: (queryArg) => ({ url: `/organisation`, method: 'PUT', body: queryArg.profileRequest }),
		}),
		createOrganisation: build.mutation<CreateOrganisationApiResponse, CreateOrganisationApiArg>({
			query: (queryArg) => ({
				url: `/organisation`,
				method: 'POST',
				body: queryArg.profileRequest,
			}),
		}),
		listTeamMembers: build.query<ListTeamMembersApiResponse, ListTeamMembersApiArg>({
			query: (queryArg) => ({
				url: `/team`,
				params: {
					cursor: queryArg.cursor,
					limit: queryArg.limit,
				},
			}),
			providesTags: ['ServerData'],
		}),
		getAmendments: build.query<GetAmendmentsApiResponse, GetAmendmentsApiArg>({
			query: (queryArg) => ({
				url: `/elections/${encodeURIComponent(String(queryArg.electionId))}/amendments`,
			}),
			providesTags: ['ServerData'],
		}),
		extendElection: build.mutation<ExtendElectionApiResponse, ExtendElectionApiArg>({
			query: (queryArg) => ({
				url: `/elections/${encodeURIComponent(String(queryArg.electionId))}/amendments/extension`,
				method: 'POST',
				body: queryArg.extensionRequest,
			}),
		}),
		withdrawCandidate: build.mutation<WithdrawCandidateApiResponse, WithdrawCandidateApiArg>({
			query: (queryArg) => ({
				url: `/elections/${encodeURIComponent(String(queryArg.electionId))}/amendments/withdrawal`,
				method: 'POST',
				body: queryArg.withdrawalRequest,
			}),
		}),
		cancelElection: build.mutation<CancelElectionApiResponse, CancelElectionApiArg>({
			query: (queryArg) => ({
				url: `/elections/${encodeURIComponent(String(queryArg.electionId))}/amendments/cancellation`,
				method: 'POST',
				body: queryArg.cancellationRequest,
			}),
		}),
		listAuditEntries: build.query<ListAuditEntriesApiResponse, ListAuditEntriesApiArg>({
			query: (queryArg) => ({
				url: `/audit`,
				params: {
					maxSeq: queryArg.maxSeq,
					cursor: queryArg.cursor,
					limit: queryArg.limit,
				},
			}),
			providesTags: ['ServerData'],
		}),
		verifyAuditChain: build.query<VerifyAuditChainApiResponse, VerifyAuditChainApiArg>({
			query: (queryArg) => ({
				url: `/audit/verify`,
				params: {
					knownSeq: queryArg.knownSeq,
					knownHash: queryArg.knownHash,
				},
			}),
			providesTags: ['ServerData'],
		}),
		exportAuditChain: build.query<ExportAuditChainApiResponse, ExportAuditChainApiArg>({
			query: () => ({ url: `/audit/export` }),
			providesTags: ['ServerData'],
		}),
		getPlan: build.query<GetPlanApiResponse, GetPlanApiArg>({
			query: () => ({ url: `/plan` }),
			providesTags: ['ServerData'],
		}),
		listOffers: build.query<ListOffersApiResponse, ListOffersApiArg>({
			query: (queryArg) => ({
				url: `/offers`,
				params: {
					cursor: queryArg.cursor,
					limit: queryArg.limit,
				},
			}),
			providesTags: ['ServerData'],
		}),
		acceptOffer: build.mutation<AcceptOfferApiResponse, AcceptOfferApiArg>({
			query: (queryArg) => ({
				url: `/offers/${encodeURIComponent(String(queryArg.offerId))}/accept`,
				method: 'POST',
			}),
		}),
		declineOffer: build.mutation<DeclineOfferApiResponse, DeclineOfferApiArg>({
			query: (queryArg) => ({
				url: `/offers/${encodeURIComponent(String(queryArg.offerId))}/decline`,
				method: 'POST',
			}),
		}),
		downloadInvoice: build.query<DownloadInvoiceApiResponse, DownloadInvoiceApiArg>({
			query: (queryArg) => ({
				url: `/offers/${encodeURIComponent(String(queryArg.offerId))}/invoice`,
			}),
			providesTags: ['ServerData'],
		}),
		getBoard: build.query<GetBoardApiResponse, GetBoardApiArg>({
			query: (queryArg) => ({
				url: `/elections/${encodeURIComponent(String(queryArg.electionId))}/board`,
			}),
			providesTags: ['ServerData'],
		}),
		configureBoard: build.mutation<ConfigureBoardApiResponse, ConfigureBoardApiArg>({
			query: (queryArg) => ({
				url: `/elections/${encodeURIComponent(String(queryArg.electionId))}/board`,
				method: 'PUT',
				body: queryArg.boardSettings,
			}),
		}),
		removeBoard: build.mutation<RemoveBoardApiResponse, RemoveBoardApiArg>({
			query: (queryArg) => ({
				url: `/elections/${encodeURIComponent(String(queryArg.electionId))}/board`,
				method: 'DELETE',
			}),
		}),
		restartBoard: build.mutation<RestartBoardApiResponse, RestartBoardApiArg>({
			query: (queryArg) => ({
				url: `/elections/${encodeURIComponent(String(queryArg.electionId))}/board/restart`,
				method: 'POST',
			}),
		}),
		remindBoardMember: build.mutation<RemindBoardMemberApiResponse, RemindBoardMemberApiArg>({
			query: (queryArg) => ({
				url: `/elections/${encodeURIComponent(String(queryArg.electionId))}/board/members/${encodeURIComponent(String(queryArg.memberId))}/reminder`,
				method: 'POST',
			}),
		}),
		listBoardMemberships: build.query<ListBoardMembershipsApiResponse, ListBoardMembershipsApiArg>({
			query: (queryArg) => ({
				url: `/board-memberships`,
				params: {
					cursor: queryArg.cursor,
					limit: queryArg.limit,
				},
			}),
			providesTags: ['ServerData'],
		}),
		getBoardMembership: build.query<GetBoardMembershipApiResponse, GetBoardMembershipApiArg>({
			query: (queryArg) => ({
				url: `/board-memberships/${encodeURIComponent(String(queryArg.electionId))}`,
			}),
			providesTags: ['ServerData'],
		}),
		submitBoardPackage: build.mutation<SubmitBoardPackageApiResponse, SubmitBoardPackageApiArg>({
			query: (queryArg) => ({
				url: `/board-memberships/${encodeURIComponent(String(queryArg.electionId))}/package`,
				method: 'PUT',
				body: queryArg.packageSubmission,
			}),
		}),
		submitSubShares: build.mutation<SubmitSubSharesApiResponse, SubmitSubSharesApiArg>({
			query: (queryArg) => ({
				url: `/board-memberships/${encodeURIComponent(String(queryArg.electionId))}/sub-shares`,
				method: 'POST',
				body: queryArg.subShareSubmission,
			}),
		}),
		confirmBoardKey: build.mutation<ConfirmBoardKeyApiResponse, ConfirmBoardKeyApiArg>({
			query: (queryArg) => ({
				url: `/board-memberships/${encodeURIComponent(String(queryArg.electionId))}/confirmation`,
				method: 'POST',
				body: queryArg.possessionSubmission,
			}),
		}),
		checkBoardKey: build.mutation<CheckBoardKeyApiResponse, CheckBoardKeyApiArg>({
			query: (queryArg) => ({
				url: `/board-memberships/${encodeURIComponent(String(queryArg.electionId))}/key-checks`,
				method: 'POST',
				body: queryArg.possessionSubmission,
			}),
		}),
		relayShare: build.mutation<RelayShareApiResponse, RelayShareApiArg>({
			query: (queryArg) => ({
				url: `/board-memberships/${encodeURIComponent(String(queryArg.electionId))}/relay`,
				method: 'PUT',
				body: queryArg.relayedShare,
			}),
		}),
		getRelayedShare: build.query<GetRelayedShareApiResponse, GetRelayedShareApiArg>({
			query: (queryArg) => ({
				url: `/board-memberships/${encodeURIComponent(String(queryArg.electionId))}/relay`,
			}),
			providesTags: ['ServerData'],
		}),
		deleteRelayedShare: build.mutation<DeleteRelayedShareApiResponse, DeleteRelayedShareApiArg>({
			query: (queryArg) => ({
				url: `/board-memberships/${encodeURIComponent(String(queryArg.electionId))}/relay`,
				method: 'DELETE',
			}),
		}),
		submitBoardDecryption: build.mutation<
			SubmitBoardDecryptionApiResponse,
			SubmitBoardDecryptionApiArg
		>({
			query: (queryArg) => ({
				url: `/board-memberships/${encodeURIComponent(String(queryArg.electionId))}/decryption`,
				method: 'POST',
				body: queryArg.decryptionSubmission,
			}),
		}),
		getCertificate: build.query<GetCertificateApiResponse, GetCertificateApiArg>({
			query: (queryArg) => ({ url: `/verify/${encodeURIComponent(String(queryArg.verifyCode))}` }),
			providesTags: ['ServerData'],
		}),
		listCertificates: build.query<ListCertificatesApiResponse, ListCertificatesApiArg>({
			query: (queryArg) => ({
				url: `/elections/${encodeURIComponent(String(queryArg.electionId))}/certificates`,
				params: {
					cursor: queryArg.cursor,
					limit: queryArg.limit,
				},
			}),
			providesTags: ['ServerData'],
		}),
		downloadCertificate: build.query<DownloadCertificateApiResponse, DownloadCertificateApiArg>({
			query: (queryArg) => ({
				url: `/elections/${encodeURIComponent(String(queryArg.electionId))}/certificates/${encodeURIComponent(String(queryArg.certificateId))}/pdf`,
			}),
			providesTags: ['ServerData'],
		}),
		settleTie: build.mutation<SettleTieApiResponse, SettleTieApiArg>({
			query: (queryArg) => ({
				url: `/elections/${encodeURIComponent(String(queryArg.electionId))}/tie-settlements`,
				method: 'POST',
				body: queryArg.tieSettlementRequest,
			}),
		}),
		listElections: build.query<ListElectionsApiResponse, ListElectionsApiArg>({
			query: (queryArg) => ({
				url: `/elections`,
				params: {
					cursor: queryArg.cursor,
					limit: queryArg.limit,
				},
			}),
			providesTags: ['ServerData'],
		}),
		getElectionOverview: build.query<GetElectionOverviewApiResponse, GetElectionOverviewApiArg>({
			query: (queryArg) => ({
				url: `/elections/${encodeURIComponent(String(queryArg.electionId))}/overview`,
			}),
			providesTags: ['ServerData'],
		}),
		getConsoleBadges: build.query<GetConsoleBadgesApiResponse, GetConsoleBadgesApiArg>({
			query: () => ({ url: `/console/badges` }),
			providesTags: ['ServerData'],
		}),
		getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
			query: () => ({ url: `/health` }),
			providesTags: ['ServerData'],
		}),
		getReadiness: build.query<GetReadinessApiResponse, GetReadinessApiArg>({
			query: () => ({ url: `/ready` }),
			providesTags: ['ServerData'],
		}),
		getDeletionPlan: build.query<GetDeletionPlanApiResponse, GetDeletionPlanApiArg>({
			query: () => ({ url: `/account/deletion` }),
			providesTags: ['ServerData'],
		}),
		deleteAccount: build.mutation<DeleteAccountApiResponse, DeleteAccountApiArg>({
			query: (queryArg) => ({
				url: `/account/deletion`,
				method: 'POST',
				body: queryArg.deletionRequest,
			}),
		}),
		removeTeamMember: build.mutation<RemoveTeamMemberApiResponse, RemoveTeamMemberApiArg>({
			query: (queryArg) => ({
				url: `/team/${encodeURIComponent(String(queryArg.accountId))}`,
				method: 'DELETE',
			}),
		}),
		submitDeliveryReport: build.mutation<
			SubmitDeliveryReportApiResponse,
			SubmitDeliveryReportApiArg
		>({
			query: (queryArg) => ({ url: `/delivery-reports`, method: 'POST', body: queryArg.body }),
		}),
		getDeliverySummary: build.query<GetDeliverySummaryApiResponse, GetDeliverySummaryApiArg>({
			query: (queryArg) => ({
				url: `/elections/${encodeURIComponent(String(queryArg.electionId))}/delivery-summary`,
			}),
			providesTags: ['ServerData'],
		}),
		listNotices: build.query<ListNoticesApiResponse, ListNoticesApiArg>({
			query: (queryArg) => ({
				url: `/elections/${encodeURIComponent(String(queryArg.electionId))}/notices`,
				params: {
					status: queryArg.status,
					search: queryArg.search,
					cursor: queryArg.cursor,
					limit: queryArg.limit,
				},
			}),
			providesTags: ['ServerData'],
		}),
		retryFailedNotices: build.mutation<RetryFailedNoticesApiResponse, RetryFailedNoticesApiArg>({
			query: (queryArg) => ({
				url: `/elections/${encodeURIComponent(String(queryArg.electionId))}/notices/retry`,
				method: 'POST',
			}),
		}),
		getResendOptions: build.query<GetResendOptionsApiResponse, GetResendOptionsApiArg>({
			query: (queryArg) => ({
				url: `/elections/${encodeURIComponent(String(queryArg.electionId))}/notices/${encodeURIComponent(String(queryArg.noticeId))}/resend-options`,
			}),
			providesTags: ['ServerData'],
		}),
		resendNotice: build.mutation<ResendNoticeApiResponse, ResendNoticeApiArg>({
			query: (queryArg) => ({
				url: `/elections/${encodeURIComponent(String(queryArg.electionId))}/notices/${encodeURIComponent(String(queryArg.noticeId))}/resend`,
				method: 'POST',
				body: queryArg.resendRequest,
			}),
		}),
		dismissNotice: build.mutation<DismissNoticeApiResponse, DismissNoticeApiArg>({
			query: (queryArg) => ({
				url: `/elections/${encodeURIComponent(String(queryArg.electionId))}/notices/${encodeURIComponent(String(queryArg.noticeId))}/dismiss`,
				method: 'POST',
			}),
		}),
		getMailPreferences: build.query<GetMailPreferencesApiResponse, GetMailPreferencesApiArg>({
			query: (queryArg) => ({
				url: `/elections/${encodeURIComponent(String(queryArg.electionId))}/mail-preferences`,
			}),
			providesTags: ['ServerData'],
		}),
		updateMailPreferences: build.mutation<
			UpdateMailPreferencesApiResponse,
			UpdateMailPreferencesApiArg
		>({
			query: (queryArg) => ({
				url: `/elections/${encodeURIComponent(String(queryArg.electionId))}/mail-preferences`,
				method: 'PUT',
				body: queryArg.mailPreferencesBody,
			}),
		}),
		sendTestNotice: build.mutation<SendTestNoticeApiResponse, SendTestNoticeApiArg>({
			query: (queryArg) => ({
				url: `/elections/${encodeURIComponent(String(queryArg.electionId))}/test-notices`,
				method: 'POST',
				body: queryArg.testNoticeRequest,
			}),
		}),
		getReminders: build.query<GetRemindersApiResponse, GetRemindersApiArg>({
			query: (queryArg) => ({
				url: `/elections/${encodeURIComponent(String(queryArg.electionId))}/reminders`,
			}),
			providesTags: ['ServerData'],
		}),
		createReminder: build.mutation<CreateReminderApiResponse, CreateReminderApiArg>({
			query: (queryArg) => ({
				url: `/elections/${encodeURIComponent(String(queryArg.electionId))}/reminders`,
				method: 'POST',
				body: queryArg.reminderRequest,
			}),
		}),
		cancelReminder: build.mutation<CancelReminderApiResponse, CancelReminderApiArg>({
			query: (queryArg) => ({
				url: `/elections/${encodeURIComponent(String(queryArg.electionId))}/reminders/${encodeURIComponent(String(queryArg.reminderId))}`,
				method: 'DELETE',
			}),
		}),
		listMembers: build.query<ListMembersApiResponse, ListMembersApiArg>({
			query: (queryArg) => ({
				url: `/members`,
				params: {
					search: queryArg.search,
					cursor: queryArg.cursor,
					limit: queryArg.limit,
				},
			}),
			providesTags: ['ServerData'],
		}),
		createMember: build.mutation<CreateMemberApiResponse, CreateMemberApiArg>({
			query: (queryArg) => ({ url: `/members`, method: 'POST', body: queryArg.memberInput }),
		}),
		getMember: build.query<GetMemberApiResponse, GetMemberApiArg>({
			query: (queryArg) => ({ url: `/members/${encodeURIComponent(String(queryArg.memberId))}` }),
			providesTags: ['ServerData'],
		}),
		updateMember: build.mutation<UpdateMemberApiResponse, UpdateMemberApiArg>({
			query: (queryArg) => ({
				url: `/members/${encodeURIComponent(String(queryArg.memberId))}`,
				method: 'PUT',
				body: queryArg.memberInput,
			}),
		}),
		deleteMember: build.mutation<DeleteMemberApiResponse, DeleteMemberApiArg>({
			query: (queryArg) => ({
				url: `/members/${encodeURIComponent(String(queryArg.memberId))}`,
				method: 'DELETE',
			}),
		}),
		listCustomColumns: build.query<ListCustomColumnsApiResponse, ListCustomColumnsApiArg>({
			query: () => ({ url: `/directory/custom-columns` }),
			providesTags: ['ServerData'],
		}),
		listCustomValues: build.query<ListCustomValuesApiResponse, ListCustomValuesApiArg>({
			query: (queryArg) => ({
				url: `/directory/custom-values`,
				params: {
					label: queryArg.label,
				},
			}),
			providesTags: ['ServerData'],
		}),
		exportMembers: build.query<ExportMembersApiResponse, ExportMembersApiArg>({
			query: () => ({ url: `/directory/export` }),
			providesTags: ['ServerData'],
		}),
		uploadMemberFile: build.mutation<UploadMemberFileApiResponse, UploadMemberFileApiArg>({
			query: (queryArg) => ({
				url: `/directory/imports`,
				method: 'POST',
				body: queryArg.bodyUploadMemberFile,
				params: {
					encoding: queryArg.encoding,
				},
			}),
		}),
		previewMemberImport: build.mutation<PreviewMemberImportApiResponse, PreviewMemberImportApiArg>({
			query: (queryArg) => ({
				url: `/directory/imports/${encodeURIComponent(String(queryArg.importId))}/preview`,
				method: 'POST',
				body: queryArg.importOptions,
			}),
		}),
		confirmMemberImport: build.mutation<ConfirmMemberImportApiResponse, ConfirmMemberImportApiArg>({
			query: (queryArg) => ({
				url: `/directory/imports/${encodeURIComponent(String(queryArg.importId))}/confirmation`,
				method: 'POST',
				body: queryArg.importOptions,
			}),
		}),
		getDraft: build.query<GetDraftApiResponse, GetDraftApiArg>({
			query: (queryArg) => ({
				url: `/elections/${encodeURIComponent(String(queryArg.electionId))}/draft`,
			}),
			providesTags: ['ServerData'],
		}),
		saveDraft: build.mutation<SaveDraftApiResponse, SaveDraftApiArg>({
			query: (queryArg) => ({
				url: `/elections/${encodeURIComponent(String(queryArg.electionId))}/draft`,
				method: 'PUT',
				body: queryArg.draftUpdate,
			}),
		}),
		deleteDraft: build.mutation<DeleteDraftApiResponse, DeleteDraftApiArg>({
			query: (queryArg) => ({
				url: `/elections/${encodeURIComponent(String(queryArg.electionId))}/draft`,
				method: 'DELETE',
			}),
		}),
		sendInvitation: build.mutation<SendInvitationApiResponse, SendInvitationApiArg>({
			query: (queryArg) => ({
				url: `/team/invitations`,
				method: 'POST',
				body: queryArg.invitationRequest,
			}),
		}),
		listSentInvitations: build.query<ListSentInvitationsApiResponse, ListSentInvitationsApiArg>({
			query: (queryArg) => ({
				url: `/team/invitations`,
				params: {
					cursor: queryArg.cursor,
					limit: queryArg.limit,
				},
			}),
			providesTags: ['ServerData'],
		}),
		revokeInvitation: build.mutation<RevokeInvitationApiResponse, RevokeInvitationApiArg>({
			query: (queryArg) => ({
				url: `/team/invitations/${encodeURIComponent(String(queryArg.invitationId))}`,
				method: 'DELETE',
			}),
		}),
		listReceivedInvitations: build.query<
			ListReceivedInvitationsApiResponse,
			ListReceivedInvitationsApiArg
		>({
			query: (queryArg) => ({
				url: `/invitations`,
				params: {
					email: queryArg.email,
					cursor: queryArg.cursor,
					limit: queryArg.limit,
				},
			}),
			providesTags: ['ServerData'],
		}),
		acceptInvitation: build.mutation<AcceptInvitationApiResponse, AcceptInvitationApiArg>({
			query: (queryArg) => ({
				url: `/invitations/${encodeURIComponent(String(queryArg.invitationId))}/accept`,
				method: 'POST',
			}),
		}),
		getPageSettings: build.query<GetPageSettingsApiResponse, GetPageSettingsApiArg>({
			query: () => ({ url: `/page-settings` }),
			providesTags: ['ServerData'],
		}),
		uploadPhoto: build.mutation<UploadPhotoApiResponse, UploadPhotoApiArg>({
			query: (queryArg) => ({ url: `/photos`, method: 'POST', body: queryArg.bodyUploadPhoto }),
		}),
		getPhoto: build.query<GetPhotoApiResponse, GetPhotoApiArg>({
			query: (queryArg) => ({ url: `/photos/${encodeURIComponent(String(queryArg.photoHash))}` }),
			providesTags: ['ServerData'],
		}),
		listPolls: build.query<ListPollsApiResponse, ListPollsApiArg>({
			query: (queryArg) => ({
				url: `/polls`,
				params: {
					cursor: queryArg.cursor,
					limit: queryArg.limit,
				},
			}),
			providesTags: ['ServerData'],
		}),
		createPoll: build.mutation<CreatePollApiResponse, CreatePollApiArg>({
			query: (queryArg) => ({ url: `/polls`, method: 'POST', body: queryArg.pollInput }),
		}),
		getPoll: build.query<GetPollApiResponse, GetPollApiArg>({
			query: (queryArg) => ({ url: `/polls/${encodeURIComponent(String(queryArg.slug))}` }),
			providesTags: ['ServerData'],
		}),
		deletePoll: build.mutation<DeletePollApiResponse, DeletePollApiArg>({
			query: (queryArg) => ({
				url: `/polls/${encodeURIComponent(String(queryArg.slug))}`,
				method: 'DELETE',
			}),
		}),
		closePoll: build.mutation<ClosePollApiResponse, ClosePollApiArg>({
			query: (queryArg) => ({
				url: `/polls/${encodeURIComponent(String(queryArg.slug))}/close`,
				method: 'POST',
			}),
		}),
		answerPoll: build.mutation<AnswerPollApiResponse, AnswerPollApiArg>({
			query: (queryArg) => ({
				url: `/polls/${encodeURIComponent(String(queryArg.slug))}/votes`,
				method: 'POST',
				body: queryArg.pollVoteInput,
			}),
		}),
		getPublicationSummary: build.query<
			GetPublicationSummaryApiResponse,
			GetPublicationSummaryApiArg
		>({
			query: (queryArg) => ({
				url: `/elections/${encodeURIComponent(String(queryArg.electionId))}/publication-summary`,
			}),
			providesTags: ['ServerData'],
		}),
		publishElection: build.mutation<PublishElectionApiResponse, PublishElectionApiArg>({
			query: (queryArg) => ({
				url: `/elections/${encodeURIComponent(String(queryArg.electionId))}/publish`,
				method: 'POST',
				body: queryArg.publicationRequest,
			}),
		}),
		getResults: build.query<GetResultsApiResponse, GetResultsApiArg>({
			query: (queryArg) => ({
				url: `/elections/${encodeURIComponent(String(queryArg.electionId))}/results`,
			}),
			providesTags: ['ServerData'],
		}),
		getRecordHeader: build.query<GetRecordHeaderApiResponse, GetRecordHeaderApiArg>({
			query: (queryArg) => ({
				url: `/elections/${encodeURIComponent(String(queryArg.electionId))}/record`,
			}),
			providesTags: ['ServerData'],
		}),
		getRollPage: build.query<GetRollPageApiResponse, GetRollPageApiArg>({
			query: (queryArg) => ({
				url: `/elections/${encodeURIComponent(String(queryArg.electionId))}/record/roll/${encodeURIComponent(String(queryArg.pageIndex))}`,
			}),
			providesTags: ['ServerData'],
		}),
		getBallotsPage: build.query<GetBallotsPageApiResponse, GetBallotsPageApiArg>({
			query: (queryArg) => ({
				url: `/elections/${encodeURIComponent(String(queryArg.electionId))}/record/ballots/${encodeURIComponent(String(queryArg.pageIndex))}`,
			}),
			providesTags: ['ServerData'],
		}),
		getProofsPage: build.query<GetProofsPageApiResponse, GetProofsPageApiArg>({
			query: (queryArg) => ({
				url: `/elections/${encodeURIComponent(String(queryArg.electionId))}/record/proofs/${encodeURIComponent(String(queryArg.pageIndex))}`,
			}),
			providesTags: ['ServerData'],
		}),
		downloadRecord: build.query<DownloadRecordApiResponse, DownloadRecordApiArg>({
			query: (queryArg) => ({
				url: `/elections/${encodeURIComponent(String(queryArg.electionId))}/record/download`,
			}),
			providesTags: ['ServerData'],
		}),
		requestLostCode: build.mutation<RequestLostCodeApiResponse, RequestLostCodeApiArg>({
			query: (queryArg) => ({
				url: `/lost-code-requests`,
				method: 'POST',
				body: queryArg.lostCodeRequest,
			}),
		}),
		confirmNewCode: build.mutation<ConfirmNewCodeApiResponse, ConfirmNewCodeApiArg>({
			query: (queryArg) => ({
				url: `/lost-code-confirmations`,
				method: 'POST',
				body: queryArg.newCodeConfirmation,
			}),
		}),
		getRegistrationForm: build.query<GetRegistrationFormApiResponse, GetRegistrationFormApiArg>({
			query: (queryArg) => ({
				url: `/elections/${encodeURIComponent(String(queryArg.electionId))}/registration-form`,
			}),
			providesTags: ['ServerData'],
		}),
		registerVoter: build.mutation<RegisterVoterApiResponse, RegisterVoterApiArg>({
			query: (queryArg) => ({
				url: `/elections/${encodeURIComponent(String(queryArg.electionId))}/registrants`,
				method: 'POST',
				body: queryArg.registrationRequest,
			}),
		}),
		listRegistrants: build.query<ListRegistrantsApiResponse, ListRegistrantsApiArg>({
			query: (queryArg) => ({
				url: `/elections/${encodeURIComponent(String(queryArg.electionId))}/registrants`,
				params: {
					status: queryArg.status,
					search: queryArg.search,
					cursor: queryArg.cursor,
					limit: queryArg.limit,
				},
			}),
			providesTags: ['ServerData'],
		}),
		getRollSummary: build.query<GetRollSummaryApiResponse, GetRollSummaryApiArg>({
			query: (queryArg) => ({
				url: `/elections/${encodeURIComponent(String(queryArg.electionId))}/roll-summary`,
			}),
			providesTags: ['ServerData'],
		}),
		updateSelfRegistration: build.mutation<
			UpdateSelfRegistrationApiResponse,
			UpdateSelfRegistrationApiArg
		>({
			query: (queryArg) => ({
				url: `/elections/${encodeURIComponent(String(queryArg.electionId))}/self-registration`,
				method: 'PUT',
				body: queryArg.selfRegistrationUpdate,
			}),
		}),
		approveAllRegistrants: build.mutation<
			ApproveAllRegistrantsApiResponse,
			ApproveAllRegistrantsApiArg
		>({
			query: (queryArg) => ({
				url: `/elections/${encodeURIComponent(String(queryArg.electionId))}/registrants/approve`,
				method: 'POST',
				body: queryArg.bulkReviewRequest,
			}),
		}),
		rejectAllRegistrants: build.mutation<
			RejectAllRegistrantsApiResponse,
			RejectAllRegistrantsApiArg
		>({
			query: (queryArg) => ({
				url: `/elections/${encodeURIComponent(String(queryArg.electionId))}/registrants/reject`,
				method: 'POST',
				body: queryArg.bulkReviewRequest,
			}),
		}),
		approveRegistrant: build.mutation<ApproveRegistrantApiResponse, ApproveRegistrantApiArg>({
			query: (queryArg) => ({
				url: `/elections/${encodeURIComponent(String(queryArg.electionId))}/registrants/${encodeURIComponent(String(queryArg.registrantId))}/approve`,
				method: 'POST',
			}),
		}),
		rejectRegistrant: build.mutation<RejectRegistrantApiResponse, RejectRegistrantApiArg>({
			query: (queryArg) => ({
				url: `/elections/${encodeURIComponent(String(queryArg.electionId))}/registrants/${encodeURIComponent(String(queryArg.registrantId))}/reject`,
				method: 'POST',
			}),
		}),
		removeVoter: build.mutation<RemoveVoterApiResponse, RemoveVoterApiArg>({
			query: (queryArg) => ({
				url: `/elections/${encodeURIComponent(String(queryArg.electionId))}/registrants/${encodeURIComponent(String(queryArg.registrantId))}/remove`,
				method: 'POST',
				body: queryArg.removalRequest,
			}),
		}),
		listRollMembers: build.query<ListRollMembersApiResponse, ListRollMembersApiArg>({
			query: (queryArg) => ({
				url: `/elections/${encodeURIComponent(String(queryArg.electionId))}/directory-members`,
				params: {
					search: queryArg.search,
					field: queryArg.field,
					label: queryArg.label,
					operator: queryArg.operator,
					value: queryArg.value,
					cursor: queryArg.cursor,
					limit: queryArg.limit,
				},
			}),
			providesTags: ['ServerData'],
		}),
		countRollMembers: build.query<CountRollMembersApiResponse, CountRollMembersApiArg>({
			query: (queryArg) => ({
				url: `/elections/${encodeURIComponent(String(queryArg.electionId))}/directory-member-counts`,
				params: {
					field: queryArg.field,
					label: queryArg.label,
					operator: queryArg.operator,
					value: queryArg.value,
				},
			}),
			providesTags: ['ServerData'],
		}),
		addVoters: build.mutation<AddVotersApiResponse, AddVotersApiArg>({
			query: (queryArg) => ({
				url: `/elections/${encodeURIComponent(String(queryArg.electionId))}/voters`,
				method: 'POST',
				body: queryArg.addVotersRequest,
			}),
		}),
		listParticipants: build.query<ListParticipantsApiResponse, ListParticipantsApiArg>({
			query: (queryArg) => ({
				url: `/elections/${encodeURIComponent(String(queryArg.electionId))}/participants`,
				params: {
					search: queryArg.search,
					cursor: queryArg.cursor,
					limit: queryArg.limit,
				},
			}),
			providesTags: ['ServerData'],
		}),
		exportParticipants: build.query<ExportParticipantsApiResponse, ExportParticipantsApiArg>({
			query: (queryArg) => ({
				url: `/elections/${encodeURIComponent(String(queryArg.electionId))}/participants.csv`,
			}),
			providesTags: ['ServerData'],
		}),
		exportTotals: build.query<ExportTotalsApiResponse, ExportTotalsApiArg>({
			query: (queryArg) => ({
				url: `/elections/${encodeURIComponent(String(queryArg.electionId))}/totals.csv`,
			}),
			providesTags: ['ServerData'],
		}),
		downloadReport: build.query<DownloadReportApiResponse, DownloadReportApiArg>({
			query: (queryArg) => ({
				url: `/elections/${encodeURIComponent(String(queryArg.electionId))}/report.pdf`,
			}),
			providesTags: ['ServerData'],
		}),
		lookUpCredential: build.mutation<LookUpCredentialApiResponse, LookUpCredentialApiArg>({
			query: (queryArg) => ({
				url: `/credentials/lookup`,
				method: 'POST',
				body: queryArg.credentialLookup,
			}),
		}),
		castBallot: build.mutation<CastBallotApiResponse, CastBallotApiArg>({
			query: (queryArg) => ({
				url: `/elections/${encodeURIComponent(String(queryArg.electionId))}/ballots`,
				method: 'POST',
				body: queryArg.ballotSubmission,
			}),
		}),
		lookUpReceipt: build.mutation<LookUpReceiptApiResponse, LookUpReceiptApiArg>({
			query: (queryArg) => ({
				url: `/elections/${encodeURIComponent(String(queryArg.electionId))}/receipts/lookup`,
				method: 'POST',
				body: queryArg.receiptLookup,
			}),
		}),
		listWriteIns: build.query<ListWriteInsApiResponse, ListWriteInsApiArg>({
			query: (queryArg) => ({
				url: `/elections/${encodeURIComponent(String(queryArg.electionId))}/write-ins`,
				params: {
					status: queryArg.status,
					search: queryArg.search,
					cursor: queryArg.cursor,
					limit: queryArg.limit,
				},
			}),
			providesTags: ['ServerData'],
		}),
		getWriteInSummary: build.query<GetWriteInSummaryApiResponse, GetWriteInSummaryApiArg>({
			query: (queryArg) => ({
				url: `/elections/${encodeURIComponent(String(queryArg.electionId))}/write-ins/summary`,
			}),
			providesTags: ['ServerData'],
		}),
		approveWriteIn: build.mutation<ApproveWriteInApiResponse, ApproveWriteInApiArg>({
			query: (queryArg) => ({
				url: `/elections/${encodeURIComponent(String(queryArg.electionId))}/write-ins/${encodeURIComponent(String(queryArg.writeInId))}/approve`,
				method: 'POST',
			}),
		}),
		rejectWriteIn: build.mutation<RejectWriteInApiResponse, RejectWriteInApiArg>({
			query: (queryArg) => ({
				url: `/elections/${encodeURIComponent(String(queryArg.electionId))}/write-ins/${encodeURIComponent(String(queryArg.writeInId))}/reject`,
				method: 'POST',
				body: queryArg.writeInRejection,
			}),
		}),
	}),
	overrideExisting: false,
});
export { injectedRtkApi as api };
export type SignUpApiResponse = /** status 202 Successful Response */ PendingSignUp;
export type SignUpApiArg = {
	signUpRequest: SignUpRequest;
};
export type ResendVerificationApiResponse = unknown;
export type ResendVerificationApiArg = {
	emailRequest: EmailRequest;
};
export type VerifyEmailApiResponse = /** status 200 Successful Response */ AccountSession;
export type VerifyEmailApiArg = {
	verifyEmailRequest: VerifyEmailRequest;
};
export type ClaimSessionApiResponse = /** status 200 Successful Response */ SessionClaim;
export type ClaimSessionApiArg = {
	claimSessionRequest: ClaimSessionRequest;
};
export type SignInApiResponse = /** status 200 Successful Response */ AccountSession;
export type SignInApiArg = {
	signInRequest: SignInRequest;
};
export type RequestPasswordResetApiResponse = unknown;
export type RequestPasswordResetApiArg = {
	emailRequest: EmailRequest;
};
export type ResetPasswordApiResponse = /** status 200 Successful Response */ AccountSession;
export type ResetPasswordApiArg = {
	resetPasswordRequest: ResetPasswordRequest;
};
export type GetAccountApiResponse = /** status 200 Successful Response */ AccountDetails;
export type GetAccountApiArg = void;
export type UpdateAccountApiResponse = /** status 200 Successful Response */ AccountDetails;
export type UpdateAccountApiArg = {
	profileRequest: ProfileRequest;
};
export type ChangePasswordApiResponse = /** status 200 Successful Response */ AccountSession;
export type ChangePasswordApiArg = {
	changePasswordRequest: ChangePasswordRequest;
};
export type UpdateOrganisationApiResponse = /** status 200 Successful Response */ AccountDetails;
export type UpdateOrganisationApiArg = {
	profileRequest: ProfileRequest;
};
export type CreateOrganisationApiResponse = /** status 201 Successful Response */ AccountDetails;
export type CreateOrganisationApiArg = {
	profileRequest: ProfileRequest;
};
export type ListTeamMembersApiResponse = /** status 200 Successful Response */ PageTeamMember;
export type ListTeamMembersApiArg = {
	cursor?: string | null;
	limit?: number;
};
export type GetAmendmentsApiResponse = /** status 200 Successful Response */ AmendmentList;
export type GetAmendmentsApiArg = {
	electionId: string;
};
export type ExtendElectionApiResponse = unknown;
export type ExtendElectionApiArg = {
	electionId: string;
	extensionRequest: ExtensionRequest;
};
export type WithdrawCandidateApiResponse = unknown;
export type WithdrawCandidateApiArg = {
	electionId: string;
	withdrawalRequest: WithdrawalRequest;
};
export type CancelElectionApiResponse = unknown;
export type CancelElectionApiArg = {
	electionId: string;
	cancellationRequest: CancellationRequest;
};
export type ListAuditEntriesApiResponse =
	/** status 200 Successful Response */ PageAuditEntryDetails;
export type ListAuditEntriesApiArg = {
	maxSeq?: number;
	cursor?: string | null;
	limit?: number;
};
export type VerifyAuditChainApiResponse = /** status 200 Successful Response */ ChainVerification;
export type VerifyAuditChainApiArg = {
	knownSeq?: number | null;
	knownHash?: string;
};
export type ExportAuditChainApiResponse = unknown;
export type ExportAuditChainApiArg = void;
export type GetPlanApiResponse = /** status 200 Successful Response */ PlanView;
export type GetPlanApiArg = void;
export type ListOffersApiResponse = /** status 200 Successful Response */ PageOfferView;
export type ListOffersApiArg = {
	cursor?: string | null;
	limit?: number;
};
export type AcceptOfferApiResponse = /** status 200 Successful Response */ OfferView;
export type AcceptOfferApiArg = {
	offerId: string;
};
export type DeclineOfferApiResponse = /** status 200 Successful Response */ OfferView;
export type DeclineOfferApiArg = {
	offerId: string;
};
export type DownloadInvoiceApiResponse = unknown;
export type DownloadInvoiceApiArg = {
	offerId: string;
};
export type GetBoardApiResponse = /** status 200 Successful Response */ BoardProgress | null;
export type GetBoardApiArg = {
	electionId: string;
};
export type ConfigureBoardApiResponse = /** status 200 Successful Response */ BoardProgress;
export type ConfigureBoardApiArg = {
	electionId: string;
	boardSettings: BoardSettings;
};
export type RemoveBoardApiResponse = unknown;
export type RemoveBoardApiArg = {
	electionId: string;
};
export type RestartBoardApiResponse = unknown;
export type RestartBoardApiArg = {
	electionId: string;
};
export type RemindBoardMemberApiResponse = unknown;
export type RemindBoardMemberApiArg = {
	memberId: string;
	electionId: string;
};
export type ListBoardMembershipsApiResponse =
	/** status 200 Successful Response */ PageBoardProgress;
export type ListBoardMembershipsApiArg = {
	cursor?: string | null;
	limit?: number;
};
export type GetBoardMembershipApiResponse = /** status 200 Successful Response */ BoardMembership;
export type GetBoardMembershipApiArg = {
	electionId: string;
};
export type SubmitBoardPackageApiResponse = unknown;
export type SubmitBoardPackageApiArg = {
	electionId: string;
	packageSubmission: PackageSubmission;
};
export type SubmitSubSharesApiResponse = unknown;
export type SubmitSubSharesApiArg = {
	electionId: string;
	subShareSubmission: SubShareSubmission;
};
export type ConfirmBoardKeyApiResponse = unknown;
export type ConfirmBoardKeyApiArg = {
	electionId: string;
	possessionSubmission: PossessionSubmission;
};
export type CheckBoardKeyApiResponse = unknown;
export type CheckBoardKeyApiArg = {
	electionId: string;
	possessionSubmission: PossessionSubmission;
};
export type RelayShareApiResponse = unknown;
export type RelayShareApiArg = {
	electionId: string;
	relayedShare: RelayedShare;
};
export type GetRelayedShareApiResponse = /** status 200 Successful Response */ RelayedShare;
export type GetRelayedShareApiArg = {
	electionId: string;
};
export type DeleteRelayedShareApiResponse = unknown;
export type DeleteRelayedShareApiArg = {
	electionId: string;
};
export type SubmitBoardDecryptionApiResponse = unknown;
export type SubmitBoardDecryptionApiArg = {
	electionId: string;
	decryptionSubmission: DecryptionSubmission;
};
export type GetCertificateApiResponse = /** status 200 Successful Response */ CertificateItem;
export type GetCertificateApiArg = {
	verifyCode: string;
};
export type ListCertificatesApiResponse = /** status 200 Successful Response */ PageCertificateItem;
export type ListCertificatesApiArg = {
	electionId: string;
	cursor?: string | null;
	limit?: number;
};
export type DownloadCertificateApiResponse = unknown;
export type DownloadCertificateApiArg = {
	certificateId: string;
	electionId: string;
};
export type SettleTieApiResponse = /** status 201 Successful Response */ RecordTieSettlement;
export type SettleTieApiArg = {
	electionId: string;
	tieSettlementRequest: TieSettlementRequest;
};
export type ListElectionsApiResponse = /** status 200 Successful Response */ PageElectionSummary;
export type ListElectionsApiArg = {
	cursor?: string | null;
	limit?: number;
};
export type GetElectionOverviewApiResponse = /** status 200 Successful Response */ ElectionOverview;
export type GetElectionOverviewApiArg = {
	electionId: string;
};
export type GetConsoleBadgesApiResponse = /** status 200 Successful Response */ ConsoleBadges;
export type GetConsoleBadgesApiArg = void;
export type GetHealthApiResponse = /** status 200 Successful Response */ Health;
export type GetHealthApiArg = void;
export type GetReadinessApiResponse = /** status 200 Successful Response */ Readiness;
export type GetReadinessApiArg = void;
export type GetDeletionPlanApiResponse = /** status 200 Successful Response */ DeletionPlan;
export type GetDeletionPlanApiArg = void;
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = {
	deletionRequest: DeletionRequest;
};
export type RemoveTeamMemberApiResponse = unknown;
export type RemoveTeamMemberApiArg = {
	accountId: string;
};
export type SubmitDeliveryReportApiResponse = unknown;
export type SubmitDeliveryReportApiArg = {
	body: string;
};
export type GetDeliverySummaryApiResponse = /** status 200 Successful Response */ DeliverySummary;
export type GetDeliverySummaryApiArg = {
	electionId: string;
};
export type ListNoticesApiResponse = /** status 200 Successful Response */ PageNoticeItem;
export type ListNoticesApiArg = {
	electionId: string;
	status?: NoticeStatus | null;
	search?: string;
	cursor?: string | null;
	limit?: number;
};
export type RetryFailedNoticesApiResponse = /** status 200 Successful Response */ RetryResult;
export type RetryFailedNoticesApiArg = {
	electionId: string;
};
export type GetResendOptionsApiResponse = /** status 200 Successful Response */ ResendOptions;
export type GetResendOptionsApiArg = {
	noticeId: string;
	electionId: string;
};
export type ResendNoticeApiResponse = unknown;
export type ResendNoticeApiArg = {
	noticeId: string;
	electionId: string;
	resendRequest: ResendRequest;
};
export type DismissNoticeApiResponse = unknown;
export type DismissNoticeApiArg = {
	noticeId: string;
	electionId: string;
};
export type GetMailPreferencesApiResponse =
	/** status 200 Successful Response */ MailPreferencesBody;
export type GetMailPreferencesApiArg = {
	electionId: string;
};
export type UpdateMailPreferencesApiResponse = unknown;
export type UpdateMailPreferencesApiArg = {
	electionId: string;
	mailPreferencesBody: MailPreferencesBody;
};
export type SendTestNoticeApiResponse = /** status 200 Successful Response */ TestNoticeResult;
export type SendTestNoticeApiArg = {
	electionId: string;
	testNoticeRequest: TestNoticeRequest;
};
export type GetRemindersApiResponse = /** status 200 Successful Response */ ReminderOverview;
export type GetRemindersApiArg = {
	electionId: string;
};
export type CreateReminderApiResponse = /** status 201 Successful Response */ ReminderItem;
export type CreateReminderApiArg = {
	electionId: string;
	reminderRequest: ReminderRequest;
};
export type CancelReminderApiResponse = unknown;
export type CancelReminderApiArg = {
	reminderId: string;
	electionId: string;
};
export type ListMembersApiResponse = /** status 200 Successful Response */ MemberPage;
export type ListMembersApiArg = {
	search?: string;
	cursor?: string | null;
	limit?: number;
};
export type CreateMemberApiResponse = /** status 201 Successful Response */ MemberDetails;
export type CreateMemberApiArg = {
	memberInput: MemberInput;
};
export type GetMemberApiResponse = /** status 200 Successful Response */ MemberDetails;
export type GetMemberApiArg = {
	memberId: string;
};
export type UpdateMemberApiResponse = /** status 200 Successful Response */ MemberDetails;
export type UpdateMemberApiArg = {
	memberId: string;
	memberInput: MemberInput;
};
export type DeleteMemberApiResponse = unknown;
export type DeleteMemberApiArg = {
	memberId: string;
};
export type ListCustomColumnsApiResponse = /** status 200 Successful Response */ CustomColumns;
export type ListCustomColumnsApiArg = void;
export type ListCustomValuesApiResponse = /** status 200 Successful Response */ ColumnValue[];
export type ListCustomValuesApiArg = {
	label: string;
};
export type ExportMembersApiResponse = unknown;
export type ExportMembersApiArg = void;
export type UploadMemberFileApiResponse = /** status 201 Successful Response */ ImportPreview;
export type UploadMemberFileApiArg = {
	encoding?: TextEncoding | null;
	bodyUploadMemberFile: BodyUploadMemberFile;
};
export type PreviewMemberImportApiResponse = /** status 200 Successful Response */ ImportPreview;
export type PreviewMemberImportApiArg = {
	importId: string;
	importOptions: ImportOptions;
};
export type ConfirmMemberImportApiResponse = /** status 200 Successful Response */ ImportCounts;
export type ConfirmMemberImportApiArg = {
	importId: string;
	importOptions: ImportOptions;
};
export type GetDraftApiResponse = /** status 200 Successful Response */ SavedDraft;
export type GetDraftApiArg = {
	electionId: string;
};
export type SaveDraftApiResponse = /** status 200 Successful Response */ SavedDraft;
export type SaveDraftApiArg = {
	electionId: string;
	draftUpdate: DraftUpdate;
};
export type DeleteDraftApiResponse = unknown;
export type DeleteDraftApiArg = {
	electionId: string;
};
export type SendInvitationApiResponse = /** status 201 Successful Response */ SentInvitation;
export type SendInvitationApiArg = {
	invitationRequest: InvitationRequest;
};
export type ListSentInvitationsApiResponse =
	/** status 200 Successful Response */ PageSentInvitation;
export type ListSentInvitationsApiArg = {
	cursor?: string | null;
	limit?: number;
};
export type RevokeInvitationApiResponse = unknown;
export type RevokeInvitationApiArg = {
	invitationId: string;
};
export type ListReceivedInvitationsApiResponse =
	/** status 200 Successful Response */ PageReceivedInvitation;
export type ListReceivedInvitationsApiArg = {
	email: string;
	cursor?: string | null;
	limit?: number;
};
export type AcceptInvitationApiResponse = unknown;
export type AcceptInvitationApiArg = {
	invitationId: string;
};
export type GetPageSettingsApiResponse = /** status 200 Successful Response */ PageSettings;
export type GetPageSettingsApiArg = void;
export type UploadPhotoApiResponse = /** status 200 Successful Response */ StoredPhoto;
export type UploadPhotoApiArg = {
	bodyUploadPhoto: BodyUploadPhoto;
};
export type GetPhotoApiResponse = unknown;
export type GetPhotoApiArg = {
	photoHash: string;
};
export type ListPollsApiResponse = /** status 200 Successful Response */ PagePollView;
export type ListPollsApiArg = {
	cursor?: string | null;
	limit?: number;
};
export type CreatePollApiResponse = /** status 201 Successful Response */ PollView;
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
export type ClosePollApiResponse = /** status 200 Successful Response */ PollView;
export type ClosePollApiArg = {
	slug: string;
};
export type AnswerPollApiResponse = /** status 201 Successful Response */ PollView;
export type AnswerPollApiArg = {
	slug: string;
	pollVoteInput: PollVoteInput;
};
export type GetPublicationSummaryApiResponse =
	/** status 200 Successful Response */ PublicationSummary;
export type GetPublicationSummaryApiArg = {
	electionId: string;
};
export type PublishElectionApiResponse = /** status 200 Successful Response */ PublishedElection;
export type PublishElectionApiArg = {
	electionId: string;
	publicationRequest: PublicationRequest;
};
export type GetResultsApiResponse = /** status 200 Successful Response */ ElectionResults;
export type GetResultsApiArg = {
	electionId: string;
};
export type GetRecordHeaderApiResponse = /** status 200 Successful Response */ RecordHeader;
export type GetRecordHeaderApiArg = {
	electionId: string;
};
export type GetRollPageApiResponse = /** status 200 Successful Response */ RollPage;
export type GetRollPageApiArg = {
	electionId: string;
	pageIndex: number;
};
export type GetBallotsPageApiResponse = /** status 200 Successful Response */ BallotsPage;
export type GetBallotsPageApiArg = {
	electionId: string;
	pageIndex: number;
};
export type GetProofsPageApiResponse = /** status 200 Successful Response */ ProofsPage;
export type GetProofsPageApiArg = {
	electionId: string;
	pageIndex: number;
};
export type DownloadRecordApiResponse = unknown;
export type DownloadRecordApiArg = {
	electionId: string;
};
export type RequestLostCodeApiResponse = unknown;
export type RequestLostCodeApiArg = {
	lostCodeRequest: LostCodeRequest;
};
export type ConfirmNewCodeApiResponse = /** status 200 Successful Response */ NewCodeResult;
export type ConfirmNewCodeApiArg = {
	newCodeConfirmation: NewCodeConfirmation;
};
export type GetRegistrationFormApiResponse = /** status 200 Successful Response */ RegistrationForm;
export type GetRegistrationFormApiArg = {
	electionId: string;
};
export type RegisterVoterApiResponse = unknown;
export type RegisterVoterApiArg = {
	electionId: string;
	registrationRequest: RegistrationRequest;
};
export type ListRegistrantsApiResponse = /** status 200 Successful Response */ PageRegistrantItem;
export type ListRegistrantsApiArg = {
	electionId: string;
	status?: RegistrantStatus;
	search?: string;
	cursor?: string | null;
	limit?: number;
};
export type GetRollSummaryApiResponse = /** status 200 Successful Response */ RollSummary;
export type GetRollSummaryApiArg = {
	electionId: string;
};
export type UpdateSelfRegistrationApiResponse = unknown;
export type UpdateSelfRegistrationApiArg = {
	electionId: string;
	selfRegistrationUpdate: SelfRegistrationUpdate;
};
export type ApproveAllRegistrantsApiResponse = /** status 200 Successful Response */ ApprovalResult;
export type ApproveAllRegistrantsApiArg = {
	electionId: string;
	bulkReviewRequest: BulkReviewRequest;
};
export type RejectAllRegistrantsApiResponse = /** status 200 Successful Response */ ReviewResult;
export type RejectAllRegistrantsApiArg = {
	electionId: string;
	bulkReviewRequest: BulkReviewRequest;
};
export type ApproveRegistrantApiResponse = unknown;
export type ApproveRegistrantApiArg = {
	registrantId: string;
	electionId: string;
};
export type RejectRegistrantApiResponse = unknown;
export type RejectRegistrantApiArg = {
	registrantId: string;
	electionId: string;
};
export type RemoveVoterApiResponse = unknown;
export type RemoveVoterApiArg = {
	registrantId: string;
	electionId: string;
	removalRequest: RemovalRequest;
};
export type ListRollMembersApiResponse = /** status 200 Successful Response */ PageRollMember;
export type ListRollMembersApiArg = {
	electionId: string;
	search?: string;
	field?: MemberField | null;
	label?: string;
	operator?: FilterOperator;
	value?: string;
	cursor?: string | null;
	limit?: number;
};
export type CountRollMembersApiResponse = /** status 200 Successful Response */ SelectionCounts;
export type CountRollMembersApiArg = {
	electionId: string;
	field?: MemberField | null;
	label?: string;
	operator?: FilterOperator;
	value?: string;
};
export type AddVotersApiResponse = /** status 200 Successful Response */ AddedVoters;
export type AddVotersApiArg = {
	electionId: string;
	addVotersRequest: AddVotersRequest;
};
export type ListParticipantsApiResponse = /** status 200 Successful Response */ PageParticipant;
export type ListParticipantsApiArg = {
	electionId: string;
	search?: string;
	cursor?: string | null;
	limit?: number;
};
export type ExportParticipantsApiResponse = unknown;
export type ExportParticipantsApiArg = {
	electionId: string;
};
export type ExportTotalsApiResponse = unknown;
export type ExportTotalsApiArg = {
	electionId: string;
};
export type DownloadReportApiResponse = unknown;
export type DownloadReportApiArg = {
	electionId: string;
};
export type LookUpCredentialApiResponse = /** status 200 Successful Response */ VoterElection;
export type LookUpCredentialApiArg = {
	credentialLookup: CredentialLookup;
};
export type CastBallotApiResponse = /** status 201 Successful Response */ BallotReceipt;
export type CastBallotApiArg = {
	electionId: string;
	ballotSubmission: BallotSubmission;
};
export type LookUpReceiptApiResponse = /** status 200 Successful Response */ ReceiptStatus;
export type LookUpReceiptApiArg = {
	electionId: string;
	receiptLookup: ReceiptLookup;
};
export type ListWriteInsApiResponse = /** status 200 Successful Response */ PageWriteInItem;
export type ListWriteInsApiArg = {
	electionId: string;
	status?: WriteInStatus | null;
	search?: string;
	cursor?: string | null;
	limit?: number;
};
export type GetWriteInSummaryApiResponse = /** status 200 Successful Response */ WriteInSummary;
export type GetWriteInSummaryApiArg = {
	electionId: string;
};
export type ApproveWriteInApiResponse = /** status 200 Successful Response */ WriteInItem;
export type ApproveWriteInApiArg = {
	electionId: string;
	writeInId: string;
};
export type RejectWriteInApiResponse = /** status 200 Successful Response */ WriteInItem;
export type RejectWriteInApiArg = {
	electionId: string;
	writeInId: string;
	writeInRejection: WriteInRejection;
};
export type PendingSignUp = {
	signUpToken: string;
};
export type ErrorCode =
	| 'address_in_use'
	| 'address_not_editable'
	| 'already_in_organisation'
	| 'already_on_team'
	| 'already_registered'
	| 'already_reviewed'
	| 'already_voted'
	| 'board_attempt_outdated'
	| 'board_key_not_ready'
	| 'board_member_is_observer'
	| 'board_member_repeated'
	| 'board_reminder_not_needed'
	| 'board_restart_required'
	| 'board_step_not_open'
	| 'board_step_repeated'
	| 'body_too_large'
	| 'cancellation_during_decryption'
	| 'candidate_name_missing'
	| 'candidate_name_repeated'
	| 'candidate_not_standing'
	| 'cannot_remove_self'
	| 'close_not_after_open'
	| 'close_time_missing'
	| 'close_time_passed'
	| 'custom_label_repeated'
	| 'deletion_plan_changed'
	| 'directory_full'
	| 'draft_conflict'
	| 'duplicate_ballot'
	| 'election_cancelled'
	| 'election_closed'
	| 'election_frozen'
	| 'election_not_open'
	| 'elections_unfinished'
	| 'email_already_verified'
	| 'email_not_verified'
	| 'extension_needs_open_voting'
	| 'extension_not_later'
	| 'field_choices_invalid'
	| 'field_label_missing'
	| 'field_pattern_invalid'
	| 'file_empty'
	| 'file_encoding_unknown'
	| 'file_has_no_addresses'
	| 'file_has_too_many_columns'
	| 'file_has_too_many_rows'
	| 'file_has_unclosed_quote'
	| 'file_is_image'
	| 'file_is_pdf'
	| 'file_is_workbook'
	| 'file_not_csv'
	| 'file_row_too_long'
	| 'forbidden'
	| 'holds_key_share'
	| 'image_too_large'
	| 'import_needs_email_column'
	| 'invalid_ballot'
	| 'invalid_board_package'
	| 'invalid_characters'
	| 'invalid_email'
	| 'invalid_image'
	| 'invalid_input'
	| 'invalid_partial_decryption'
	| 'invalid_possession_proof'
	| 'invalid_tie_selection'
	| 'invalid_value'
	| 'invitation_not_pending'
	| 'link_invalid'
	| 'member_email_in_use'
	| 'member_selection_changed'
	| 'membership_number_in_use'
	| 'method_not_allowed'
	| 'motion_rule_invalid'
	| 'motion_text_missing'
	| 'new_code_link_invalid'
	| 'no_tie'
	| 'not_a_number'
	| 'not_amendable'
	| 'not_authenticated'
	| 'not_found'
	| 'not_on_roll'
	| 'notice_not_resendable'
	| 'offer_already_decided'
	| 'office_missing'
	| 'office_needs_candidates'
	| 'office_title_missing'
	| 'open_time_missing'
	| 'partial_decryption_repeated'
	| 'pattern_mismatch'
	| 'photo_missing'
	| 'poll_already_answered'
	| 'poll_close_time_passed'
	| 'poll_closed'
	| 'poll_option_repeated'
	| 'quorum_invalid'
	| 'rate_limited'
	| 'record_not_published'
	| 'reminder_already_sent'
	| 'reminder_before_publish'
	| 'reminder_limit_reached'
	| 'reminder_time_after_close'
	| 'reminder_time_nonexistent'
	| 'reminder_time_passed'
	| 'report_malformed'
	| 'report_not_authorised'
	| 'report_unmatched'
	| 'required'
	| 'resend_limit_reached'
	| 'results_already_opened'
	| 'results_not_ready'
	| 'roll_final'
	| 'roll_full'
	| 'self_registration_off'
	| 'service_unavailable'
	| 'sign_in_failed'
	| 'tie_already_settled'
	| 'time_does_not_exist'
	| 'title_missing'
	| 'too_few'
	| 'too_large'
	| 'too_long'
	| 'too_many'
	| 'too_many_custom_columns'
	| 'too_many_options'
	| 'too_short'
	| 'too_small'
	| 'transfer_expired'
	| 'transfer_not_found'
	| 'unknown_credential'
	| 'unknown_verify_code'
	| 'withdrawal_after_close'
	| 'write_in_already_moderated'
	| 'write_in_limit_reached'
	| 'wrong_commitment_count'
	| 'wrong_password'
	| 'wrong_sub_share_recipients';
export type ErrorBody = {
	code: ErrorCode;
	message: string;
	params: {
		[key: string]: unknown;
	};
};
export type Locale = 'en' | 'fr' | 'es' | 'de' | 'it' | 'pt' | 'nl' | 'pl';
export type SignUpRequest = {
	name: string;
	email: string;
	password: string;
	organisationName?: string | null;
	locale?: Locale;
};
export type EmailRequest = {
	email: string;
};
export type Role = 'organiser' | 'board' | 'observer';
export type OrganisationDetails = {
	id: string;
	name: string;
	locale: Locale;
};
export type AccountDetails = {
	id: string;
	name: string;
	email: string;
	locale: Locale;
	role: Role | null;
	organisation: OrganisationDetails | null;
};
export type AccountSession = {
	token: string;
	account: AccountDetails;
};
export type VerifyEmailRequest = {
	token: string;
	signUpToken?: string | null;
	password?: string | null;
};
export type SessionClaim = {
	session: AccountSession | null;
};
export type ClaimSessionRequest = {
	signUpToken: string;
};
export type SignInRequest = {
	email: string;
	password: string;
};
export type ResetPasswordRequest = {
	token: string;
	password: string;
};
export type ProfileRequest = {
	name: string;
	locale: Locale;
};
export type ChangePasswordRequest = {
	currentPassword: string;
	newPassword: string;
};
export type TeamMember = {
	id: string;
	name: string;
	email: string;
	role: Role;
};
export type PageTeamMember = {
	items: TeamMember[];
	nextCursor: string | null;
};
export type AmendmentKind = 'extension' | 'withdrawal' | 'cancellation';
export type BallotCandidate = {
	officeId: string;
	officeTitle: string;
	optionId: string;
	name: string;
};
export type AmendmentDetails = {
	id: string;
	kind: AmendmentKind;
	reason: string;
	amendedAt: string;
	closesAt: string | null;
	candidate: BallotCandidate | null;
};
export type AmendmentList = {
	amendments: AmendmentDetails[];
	standingCandidates: BallotCandidate[];
};
export type ExtensionRequest = {
	reason: string;
	localClosesAt: string;
};
export type WithdrawalRequest = {
	reason: string;
	officeId: string;
	optionId: string;
};
export type CancellationRequest = {
	reason: string;
};
export type AuditEntryDetails = {
	seq: number;
	action: string;
	at: string;
	actorId: string | null;
	actorName: string | null;
	actorRole: Role | null;
	electionTitle: string | null;
	details: {
		[key: string]: unknown;
	};
	payload: string;
	prevHash: string;
	hash: string;
	recomputedHash: string;
};
export type PageAuditEntryDetails = {
	items: AuditEntryDetails[];
	nextCursor: string | null;
};
export type ChainHead = {
	seq: number;
	hash: string;
};
export type ChainFaultKind =
	'entry_altered' | 'entry_missing' | 'link_broken' | 'tail_removed' | 'history_rewritten';
export type ChainFault = {
	seq: number;
	kind: ChainFaultKind;
};
export type ChainVerification = {
	head: ChainHead | null;
	fault: ChainFault | null;
};
export type OfferStatus = 'pending' | 'accepted' | 'declined';
export type OfferView = {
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
export type PageOfferView = {
	items: OfferView[];
	nextCursor: string | null;
};
export type ElectionState =
	'draft' | 'published' | 'open' | 'closed' | 'tallied' | 'certified' | 'cancelled';
export type BoardStage =
	| 'packages'
	| 'sub_shares'
	| 'confirmations'
	| 'ready'
	| 'closing'
	| 'decryption'
	| 'opened'
	| 'cancelled';
export type BoardMemberStatus =
	'left' | 'invited' | 'invitation_expired' | 'due' | 'waiting' | 'holds_share' | 'submitted';
export type BoardMemberProgress = {
	id: string;
	accountId: string | null;
	name: string | null;
	email: string | null;
	status: BoardMemberStatus;
	completedStepCount: number;
	keyCheckedAt: string | null;
};
export type BoardProgress = {
	electionId: string;
	title: string;
	state: ElectionState;
	timeZone: string;
	closesAt: string | null;
	attempt: number;
	threshold: number;
	stage: BoardStage;
	members: BoardMemberProgress[];
};
export type BoardSettings = {
	threshold: number;
	emails: string[];
	/** Whether the change may discard the steps that members have done */
	allowRestart?: boolean;
};
export type PageBoardProgress = {
	items: BoardProgress[];
	nextCursor: string | null;
};
export type MemberPackage = {
	accountId: string;
	commitments: string[];
	proofOfKnowledge: string;
	transportPublicKey: string;
};
export type ReceivedSubShare = {
	senderAccountId: string;
	recipientAccountId: string;
	ciphertext: string;
};
export type RecordAmendment = {
	kind: 'extension' | 'withdrawal' | 'cancellation';
	reason: string;
	amendedAt: string;
	closesAt: string | null;
	officeId: string | null;
	optionId: string | null;
};
export type BoardPublication = {
	configurationJson: string;
	configSeal: string;
	amendments: RecordAmendment[];
};
export type BoardMembership = {
	board: BoardProgress;
	/** Empty until every package is in */
	packages: MemberPackage[];
	subShares: ReceivedSubShare[];
	checkNonce: string;
	publication: BoardPublication | null;
};
export type PackageSubmission = {
	attempt: number;
	commitments: string[];
	proofOfKnowledge: string;
	transportPublicKey: string;
};
export type SentSubShare = {
	recipientAccountId: string;
	ciphertext: string;
};
export type SubShareSubmission = {
	attempt: number;
	subShares: SentSubShare[];
};
export type PossessionSubmission = {
	attempt: number;
	proof: string;
};
export type RelayedShare = {
	blob: string;
};
export type DecryptionSubmission = {
	factors: (string | null)[];
};
export type CertificateItem = {
	id: string;
	electionId: string;
	officeId: string;
	officeTitle: string;
	optionId: string;
	holderName: string;
	verifyCode: string;
	issuedAt: string;
};
export type PageCertificateItem = {
	items: CertificateItem[];
	nextCursor: string | null;
};
export type RecordTieSettlement = {
	officeId: string;
	electedOptionIds: string[];
	statement: string;
	settledAt: string;
};
export type TieSettlementRequest = {
	officeId: string;
	electedOptionIds: string[];
	statement: string;
};
export type ElectionSummary = {
	pendingRegistrationCount: number;
	pendingWriteInCount: number;
	undeliveredCount: number;
	id: string;
	revision: number;
	title: string;
	state: ElectionState;
	timeZone: string;
	opensAt: string | null;
	closesAt: string | null;
	editedAt: string;
	cancelledAt: string | null;
	officeCount: number;
	motionCount: number;
	voterCount: number;
	ballotCount: number;
	requiredBallotCount: number | null;
};
export type PageElectionSummary = {
	items: ElectionSummary[];
	nextCursor: string | null;
};
export type ElectionOverview = {
	pendingRegistrationCount: number;
	pendingWriteInCount: number;
	undeliveredCount: number;
	id: string;
	revision: number;
	title: string;
	state: ElectionState;
	timeZone: string;
	opensAt: string | null;
	closesAt: string | null;
	editedAt: string;
	cancelledAt: string | null;
	officeCount: number;
	motionCount: number;
	voterCount: number;
	ballotCount: number;
	requiredBallotCount: number | null;
	serverTime: string;
	createdAt: string;
	publishedAt: string | null;
	talliedAt: string | null;
	certifiedAt: string | null;
	allowWriteIns: boolean;
	allowSelfRegistration: boolean;
	boardThreshold: number | null;
	boardSize: number | null;
	configSeal: string | null;
};
export type ConsoleBadges = {
	pendingRegistrationCount: number;
	pendingWriteInCount: number;
	undeliveredCount: number;
};
export type Health = {
	status: 'ok';
};
export type Readiness = {
	status: 'ok';
	isRedisAvailable: boolean;
};
export type DeletionError =
	'holds_key_share' | 'elections_unfinished' | 'cannot_remove_self' | 'deletion_plan_changed';
export type DeletionPlan = {
	deletesOrganisation: boolean;
	obstacle: DeletionError | null;
};
export type DeletionRequest = {
	password: string;
	deletesOrganisation: boolean;
};
export type NoticeCounts = {
	queued: number;
	sent: number;
	delivered: number;
	bounced: number;
	failed: number;
	cancelled: number;
};
export type CredentialChangeCounts = {
	resend: number;
	addressChange: number;
	lostCode: number;
};
export type DeliverySummary = {
	title: string;
	state: ElectionState;
	timeZone: string;
	noticeCounts: NoticeCounts;
	retryableCount: number;
	credentialChanges: CredentialChangeCounts;
};
export type NoticeKind =
	| 'email_verification'
	| 'account_exists'
	| 'password_reset'
	| 'password_changed'
	| 'invite'
	| 'credential'
	| 'rejection'
	| 'removal'
	| 'reminder'
	| 'result'
	| 'address_change'
	| 'lost_code'
	| 'board_reminder'
	| 'ceremony'
	| 'write_in_alert'
	| 'amendment'
	| 'test';
export type NoticeStatus = 'queued' | 'sent' | 'delivered' | 'bounced' | 'failed' | 'cancelled';
export type FailureReason =
	| 'address_not_found'
	| 'mailbox_full'
	| 'refused'
	| 'deferred'
	| 'server_unreachable'
	| 'internal_error';
export type NoticeItem = {
	id: string;
	kind: NoticeKind;
	recipient: string;
	recipientName: string;
	status: NoticeStatus;
	failureReason: FailureReason | null;
	needsAttention: boolean;
	updatedAt: string;
};
export type PageNoticeItem = {
	items: NoticeItem[];
	nextCursor: string | null;
};
export type RetryResult = {
	count: number;
};
export type ResendOptions = {
	/** The recipient's current address */
	email: string;
	canResend: boolean;
	canChangeAddress: boolean;
	remainingResendCount: number;
};
export type ResendRequest = {
	email?: string | null;
};
export type MailPreferencesBody = {
	replyTo: string;
	credentialMessage: string;
};
export type TestNoticeResult = {
	email: string;
};
export type TestNoticeRequest = {
	kind: 'credential' | 'reminder';
	message: string;
};
export type ReminderItem = {
	id: string;
	message: string;
	sendAt: string;
	/** Null while it is scheduled */
	recipientCount: number | null;
};
export type ReminderOverview = {
	title: string;
	state: ElectionState;
	timeZone: string;
	voterCount: number;
	reminders: ReminderItem[];
};
export type ReminderRequest = {
	message: string;
	/** In the election's time zone; null sends now */
	localSendAt?: string | null;
};
export type MemberSummary = {
	id: string;
	name: string;
	email: string;
	membershipNo: string | null;
};
export type MemberPage = {
	items: MemberSummary[];
	nextCursor: string | null;
	/** All members, whatever the search. */
	memberCount: number;
};
export type MemberDetails = {
	id: string;
	name: string;
	email: string;
	membershipNo: string | null;
	locale: Locale | null;
	customData: {
		[key: string]: string;
	};
};
export type CustomField = {
	label: string;
	value: string;
};
export type MemberInput = {
	name: string;
	email: string;
	membershipNo?: string;
	locale?: Locale | null;
	customFields?: CustomField[];
};
export type CustomColumns = {
	labels: string[];
};
export type ColumnValue = {
	value: string;
	memberCount: number;
};
export type TextEncoding =
	| 'utf-8'
	| 'utf-16le'
	| 'utf-16be'
	| 'windows-1252'
	| 'windows-1250'
	| 'iso-8859-2'
	| 'macintosh'
	| 'ibm850';
export type EncodingChoice = {
	encoding: TextEncoding;
	/** A word of the file, read in `encoding`. */
	example: string;
};
export type ColumnRole =
	| 'name'
	| 'first_name'
	| 'name_prefix'
	| 'last_name'
	| 'email'
	| 'membership_number'
	| 'locale'
	| 'custom'
	| 'ignored';
export type ImportColumn = {
	label: string;
	role: ColumnRole;
	example: string;
};
export type ImportCounts = {
	addedCount: number;
	updatedCount: number;
	skippedCount: number;
};
export type SampleMember = {
	rowNumber: number;
	name: string;
	email: string;
	membershipNo: string | null;
};
export type SkipReason =
	| 'missing_email'
	| 'invalid_email'
	| 'invalid_characters'
	| 'value_too_long'
	| 'too_many_cells'
	| 'repeated_email'
	| 'repeated_number'
	| 'email_of_other_member';
export type SkippedRow = {
	/** As a spreadsheet shows it, from 1. */
	rowNumber: number;
	reason: SkipReason;
	/** The start of the text that caused the skip. */
	value: string;
	/** The row that is repeated. */
	firstRowNumber: number | null;
};
export type ImportPreview = {
	id: string;
	encoding: TextEncoding;
	/** Unless empty, `encoding` is a guess, and the organiser must choose. */
	encodingChoices: EncodingChoice[];
	columns: ImportColumn[];
	counts: ImportCounts;
	sampleMembers: SampleMember[];
	/** At most 1,000. */
	skippedRows: SkippedRow[];
};
export type BodyUploadMemberFile = {
	file: Blob;
};
export type ImportOptions = {
	encoding?: TextEncoding | null;
	roles?: ColumnRole[] | null;
};
export type Quorum = {
	kind: 'count' | 'percentage';
	value: number;
};
export type Motion = {
	text: string;
	numerator: number;
	denominator: number;
	comparison: 'at_least' | 'more_than';
	base: 'yes_and_no' | 'ballots_cast' | 'roll';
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
export type RegistrationFieldType = 'text' | 'number' | 'choice';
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
export type InvitationStatus = 'pending' | 'accepted' | 'expired';
export type SentInvitation = {
	id: string;
	email: string;
	role: Role;
	status: InvitationStatus;
	expiresAt: string;
	isUndelivered: boolean;
};
export type InvitationRequest = {
	email: string;
	role: Role;
};
export type PageSentInvitation = {
	items: SentInvitation[];
	nextCursor: string | null;
};
export type ReceivedInvitation = {
	id: string;
	organisationName: string;
	role: Role;
	expiresAt: string;
};
export type PageReceivedInvitation = {
	items: ReceivedInvitation[];
	nextCursor: string | null;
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
export type PublicationError =
	| 'title_missing'
	| 'open_time_missing'
	| 'close_time_missing'
	| 'close_not_after_open'
	| 'close_time_passed'
	| 'office_missing'
	| 'too_many_options'
	| 'office_title_missing'
	| 'office_needs_candidates'
	| 'candidate_name_missing'
	| 'candidate_name_repeated'
	| 'motion_text_missing'
	| 'motion_rule_invalid'
	| 'quorum_invalid'
	| 'field_label_missing'
	| 'field_pattern_invalid'
	| 'field_choices_invalid'
	| 'board_key_not_ready';
export type ElectionError =
	'draft_conflict' | 'election_frozen' | 'photo_missing' | 'time_does_not_exist';
export type DraftProblem = {
	subjectId: string;
	field:
		| 'title'
		| 'localOpensAt'
		| 'localClosesAt'
		| 'offices'
		| 'quorum'
		| 'board'
		| 'candidates'
		| 'name'
		| 'motionText'
		| 'motionRule'
		| 'label'
		| 'pattern'
		| 'choices';
	code: PublicationError | ElectionError;
	params: {
		[key: string]: number;
	};
};
export type PublicationSummary = {
	revision: number;
	problems: DraftProblem[];
	opensAt: string | null;
	closesAt: string | null;
	checkedAt: string;
	voterCount: number;
	boardThreshold: number | null;
	boardSize: number | null;
};
export type PublishedElection = {
	id: string;
	configSeal: string;
};
export type PublicationRequest = {
	revision: number;
};
export type ElectionResults = {
	state: ElectionState;
	configurationJson: string;
	configSeal: string;
	rollSeal: string | null;
	resultsHash: string | null;
	tallyJson: string | null;
	talliedAt: string | null;
	certifiedAt: string | null;
	tieSettlements: RecordTieSettlement[];
};
export type RecordWriteIn = {
	officeId: string;
	optionId: string;
	name: string;
	normalizedName: string;
};
export type RecordClosing = {
	rollSeal: string;
	rollSize: number;
	rollPageCount: number;
	ballotsHash: string;
	ballotCount: number;
	ballotPageCount: number;
	encryptedTotalsHash: string;
	addressChangeCount: number;
	writeIns: RecordWriteIn[];
};
export type PartialDecryption = {
	accountId: string;
	factors: (string | null)[];
};
export type RecordCertificate = {
	verifyCode: string;
	officeId: string;
	optionId: string;
	holderName: string;
};
export type RecordResult = {
	tallyJson: string;
	resultsHash: string;
	partialDecryptions: PartialDecryption[];
	tieSettlements: RecordTieSettlement[];
	certificates: RecordCertificate[];
};
export type RecordHeader = {
	type: 'header';
	formatVersion: 1;
	state: 'closed' | 'tallied' | 'cancelled';
	configurationJson: string;
	configSeal: string;
	amendments: RecordAmendment[];
	closing: RecordClosing | null;
	result: RecordResult | null;
};
export type RollPage = {
	type: 'roll';
	pageIndex: number;
	credentialHashes: string[];
};
export type BallotOffice = {
	officeId: string;
	approvedOptionIds: string[];
	unapprovedOptionIds: string[];
	ciphertexts: string;
};
export type PublishedBallot = {
	receiptHash: string;
	offices: BallotOffice[];
};
export type BallotsPage = {
	type: 'ballots';
	pageIndex: number;
	ballots: PublishedBallot[];
};
export type ProofsPage = {
	type: 'proofs';
	pageIndex: number;
	proofs: string[];
};
export type LostCodeRequest = {
	email: string;
};
export type NewCodeResult = {
	electionTitle: string;
	email: string;
};
export type NewCodeConfirmation = {
	token: string;
};
export type RegistrationFormField = {
	id: string;
	label: string;
	type: RegistrationFieldType;
	required: boolean;
	choices: string[];
};
export type RegistrationForm = {
	title: string;
	organisationName: string;
	state: ElectionState;
	timeZone: string;
	opensAt: string;
	closesAt: string;
	allowSelfRegistration: boolean;
	fields: RegistrationFormField[];
};
export type RegistrationRequest = {
	name: string;
	email: string;
	locale?: Locale | null;
	/** By field id */
	answers: {
		[key: string]: string;
	};
};
export type RegistrantStatus = 'pending' | 'approved' | 'rejected' | 'removed';
export type LabelledAnswer = {
	label: string;
	value: string;
};
export type MatchKind =
	| 'address_matches_member'
	| 'number_matches_member'
	| 'number_matches_other_member'
	| 'number_matches_registrant'
	| 'member_already_on_roll'
	| 'no_member_matches';
export type MatchHint = {
	kind: MatchKind;
	/** The matching member or registrant */
	name: string | null;
};
export type RegistrantItem = {
	id: string;
	name: string;
	email: string;
	status: RegistrantStatus;
	answers: LabelledAnswer[];
	hints: MatchHint[];
};
export type PageRegistrantItem = {
	items: RegistrantItem[];
	nextCursor: string | null;
};
export type RollSummary = {
	title: string;
	state: ElectionState;
	allowSelfRegistration: boolean;
	registrationUrl: string;
	registrantCount: number;
	pendingCount: number;
	approvedCount: number;
	rejectedCount: number;
	removedCount: number;
};
export type SelfRegistrationUpdate = {
	isAllowed: boolean;
};
export type ApprovalResult = {
	count: number;
	/** Left pending, for sharing an address or membership number. */
	duplicateCount: number;
};
export type BulkReviewRequest = {
	/** From the roll summary that the organiser was shown. Whoever registered after that summary is left pending. */
	registrantCount: number;
};
export type ReviewResult = {
	count: number;
};
export type RemovalReason = 'not_eligible' | 'duplicate' | 'added_by_mistake' | 'own_request';
export type RemovalRequest = {
	reason: RemovalReason;
};
export type RollMember = {
	id: string;
	name: string;
	email: string;
	membershipNo: string | null;
	isAddable: boolean;
};
export type PageRollMember = {
	items: RollMember[];
	nextCursor: string | null;
};
export type MemberField = 'name' | 'email' | 'membership_number' | 'locale' | 'custom';
export type FilterOperator = 'equals' | 'not_equals' | 'contains' | 'is_empty' | 'is_not_empty';
export type SelectionCounts = {
	memberCount: number;
	addableCount: number;
};
export type AddedVoters = {
	addedCount: number;
	skippedCount: number;
};
export type AllMembers = {
	kind: 'all';
};
export type ChosenMembers = {
	kind: 'chosen';
	memberIds: string[];
};
export type MemberFilter = {
	field: MemberField;
	label?: string;
	operator: FilterOperator;
	value?: string;
};
export type FilteredMembers = {
	kind: 'filter';
	filter: MemberFilter;
};
export type AddVotersRequest = {
	selection:
		| ({
				kind: 'all';
		  } & AllMembers)
		| ({
				kind: 'chosen';
		  } & ChosenMembers)
		| ({
				kind: 'filter';
		  } & FilteredMembers);
	/** The count that the organiser confirmed. */
	expectedCount: number;
};
export type Participant = {
	id: string;
	name: string;
	email: string;
};
export type PageParticipant = {
	items: Participant[];
	nextCursor: string | null;
};
export type ApprovedWriteIn = {
	optionId: string;
	name: string;
};
export type OfficeWriteIns = {
	officeId: string;
	approved: ApprovedWriteIn[];
	pendingOptionIds: string[];
	rejectedOptionIds: string[];
};
export type VoterElection = {
	electionId: string;
	state: ElectionState;
	hasVoted: boolean;
	configurationJson: string;
	configSeal: string;
	closesAt: string;
	serverTime: string;
	amendments: RecordAmendment[];
	writeIns: OfficeWriteIns[];
};
export type CredentialLookup = {
	credential: string;
};
export type BallotReceipt = {
	receiptHash: string;
};
export type ProposedWriteIn = {
	officeId: string;
	name: string;
};
export type EncryptedBallot = {
	offices: BallotOffice[];
	proofs: string;
	writeIns: ProposedWriteIn[];
};
export type BallotSubmission = {
	credential: string;
	ballot: EncryptedBallot;
};
export type ReceiptStatus = {
	stored: boolean;
};
export type ReceiptLookup = {
	receiptHash: string;
};
export type WriteInStatus = 'pending' | 'approved' | 'rejected';
export type WriteInItem = {
	id: string;
	officeId: string;
	officeTitle: string;
	optionId: string;
	name: string;
	status: WriteInStatus;
	rejectionReason: string | null;
};
export type PageWriteInItem = {
	items: WriteInItem[];
	nextCursor: string | null;
};
export type WriteInSummary = {
	pendingCount: number;
	approvedCount: number;
	rejectedCount: number;
	isModerationOpen: boolean;
};
export type WriteInRejection = {
	reason: string;
};
export const {
	useSignUpMutation,
	useResendVerificationMutation,
	useVerifyEmailMutation,
	useClaimSessionMutation,
	useSignInMutation,
	useRequestPasswordResetMutation,
	useResetPasswordMutation,
	useGetAccountQuery,
	useLazyGetAccountQuery,
	useUpdateAccountMutation,
	useChangePasswordMutation,
	useUpdateOrganisationMutation,
	useCreateOrganisationMutation,
	useListTeamMembersQuery,
	useLazyListTeamMembersQuery,
	useGetAmendmentsQuery,
	useLazyGetAmendmentsQuery,
	useExtendElectionMutation,
	useWithdrawCandidateMutation,
	useCancelElectionMutation,
	useListAuditEntriesQuery,
	useLazyListAuditEntriesQuery,
	useVerifyAuditChainQuery,
	useLazyVerifyAuditChainQuery,
	useExportAuditChainQuery,
	useLazyExportAuditChainQuery,
	useGetPlanQuery,
	useLazyGetPlanQuery,
	useListOffersQuery,
	useLazyListOffersQuery,
	useAcceptOfferMutation,
	useDeclineOfferMutation,
	useDownloadInvoiceQuery,
	useLazyDownloadInvoiceQuery,
	useGetBoardQuery,
	useLazyGetBoardQuery,
	useConfigureBoardMutation,
	useRemoveBoardMutation,
	useRestartBoardMutation,
	useRemindBoardMemberMutation,
	useListBoardMembershipsQuery,
	useLazyListBoardMembershipsQuery,
	useGetBoardMembershipQuery,
	useLazyGetBoardMembershipQuery,
	useSubmitBoardPackageMutation,
	useSubmitSubSharesMutation,
	useConfirmBoardKeyMutation,
	useCheckBoardKeyMutation,
	useRelayShareMutation,
	useGetRelayedShareQuery,
	useLazyGetRelayedShareQuery,
	useDeleteRelayedShareMutation,
	useSubmitBoardDecryptionMutation,
	useGetCertificateQuery,
	useLazyGetCertificateQuery,
	useListCertificatesQuery,
	useLazyListCertificatesQuery,
	useDownloadCertificateQuery,
	useLazyDownloadCertificateQuery,
	useSettleTieMutation,
	useListElectionsQuery,
	useLazyListElectionsQuery,
	useGetElectionOverviewQuery,
	useLazyGetElectionOverviewQuery,
	useGetConsoleBadgesQuery,
	useLazyGetConsoleBadgesQuery,
	useGetHealthQuery,
	useLazyGetHealthQuery,
	useGetReadinessQuery,
	useLazyGetReadinessQuery,
	useGetDeletionPlanQuery,
	useLazyGetDeletionPlanQuery,
	useDeleteAccountMutation,
	useRemoveTeamMemberMutation,
	useSubmitDeliveryReportMutation,
	useGetDeliverySummaryQuery,
	useLazyGetDeliverySummaryQuery,
	useListNoticesQuery,
	useLazyListNoticesQuery,
	useRetryFailedNoticesMutation,
	useGetResendOptionsQuery,
	useLazyGetResendOptionsQuery,
	useResendNoticeMutation,
	useDismissNoticeMutation,
	useGetMailPreferencesQuery,
	useLazyGetMailPreferencesQuery,
	useUpdateMailPreferencesMutation,
	useSendTestNoticeMutation,
	useGetRemindersQuery,
	useLazyGetRemindersQuery,
	useCreateReminderMutation,
	useCancelReminderMutation,
	useListMembersQuery,
	useLazyListMembersQuery,
	useCreateMemberMutation,
	useGetMemberQuery,
	useLazyGetMemberQuery,
	useUpdateMemberMutation,
	useDeleteMemberMutation,
	useListCustomColumnsQuery,
	useLazyListCustomColumnsQuery,
	useListCustomValuesQuery,
	useLazyListCustomValuesQuery,
	useExportMembersQuery,
	useLazyExportMembersQuery,
	useUploadMemberFileMutation,
	usePreviewMemberImportMutation,
	useConfirmMemberImportMutation,
	useGetDraftQuery,
	useLazyGetDraftQuery,
	useSaveDraftMutation,
	useDeleteDraftMutation,
	useSendInvitationMutation,
	useListSentInvitationsQuery,
	useLazyListSentInvitationsQuery,
	useRevokeInvitationMutation,
	useListReceivedInvitationsQuery,
	useLazyListReceivedInvitationsQuery,
	useAcceptInvitationMutation,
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
	useGetPublicationSummaryQuery,
	useLazyGetPublicationSummaryQuery,
	usePublishElectionMutation,
	useGetResultsQuery,
	useLazyGetResultsQuery,
	useGetRecordHeaderQuery,
	useLazyGetRecordHeaderQuery,
	useGetRollPageQuery,
	useLazyGetRollPageQuery,
	useGetBallotsPageQuery,
	useLazyGetBallotsPageQuery,
	useGetProofsPageQuery,
	useLazyGetProofsPageQuery,
	useDownloadRecordQuery,
	useLazyDownloadRecordQuery,
	useRequestLostCodeMutation,
	useConfirmNewCodeMutation,
	useGetRegistrationFormQuery,
	useLazyGetRegistrationFormQuery,
	useRegisterVoterMutation,
	useListRegistrantsQuery,
	useLazyListRegistrantsQuery,
	useGetRollSummaryQuery,
	useLazyGetRollSummaryQuery,
	useUpdateSelfRegistrationMutation,
	useApproveAllRegistrantsMutation,
	useRejectAllRegistrantsMutation,
	useApproveRegistrantMutation,
	useRejectRegistrantMutation,
	useRemoveVoterMutation,
	useListRollMembersQuery,
	useLazyListRollMembersQuery,
	useCountRollMembersQuery,
	useLazyCountRollMembersQuery,
	useAddVotersMutation,
	useListParticipantsQuery,
	useLazyListParticipantsQuery,
	useExportParticipantsQuery,
	useLazyExportParticipantsQuery,
	useExportTotalsQuery,
	useLazyExportTotalsQuery,
	useDownloadReportQuery,
	useLazyDownloadReportQuery,
	useLookUpCredentialMutation,
	useCastBallotMutation,
	useLookUpReceiptMutation,
	useListWriteInsQuery,
	useLazyListWriteInsQuery,
	useGetWriteInSummaryQuery,
	useLazyGetWriteInSummaryQuery,
	useApproveWriteInMutation,
	useRejectWriteInMutation,
} = injectedRtkApi;
