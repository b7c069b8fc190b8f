import { combineSlices } from '@reduxjs/toolkit';
import { api } from '@tallyseal/api';
import { auditHeadSlice } from './audit-head-slice';
import { ceremonySlice } from './ceremony-slice';
import { draftOrganisationsSlice } from './draft-organisations-slice';
import { draftsSlice } from './drafts-slice';
import { languageSlice } from './language-slice';
import { pollDeviceSlice } from './poll-device-slice';
import { receiptsSlice } from './receipts-slice';
import { retainedDraftsSlice } from './retained-drafts-slice';
import { sessionSlice } from './session-slice';

const PERSISTED_SLICES = [
	auditHeadSlice,
	ceremonySlice,
	draftOrganisationsSlice,
	draftsSlice,
	languageSlice,
	pollDeviceSlice,
	receiptsSlice,
	retainedDraftsSlice,
] as const;

export const PERSISTED_SLICE_NAMES = PERSISTED_SLICES.map((slice) => slice.name);

export const rootReducer = combineSlices(api, sessionSlice, ...PERSISTED_SLICES);

export type RootState = ReturnType<typeof rootReducer>;
