import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { api, type OwnerShop } from '../../api/generated';
import { photoUploadApi } from '../../api/photoUpload';
import type { PersistOptions } from '../../store/persistSlice';
import { sessionEnded } from '../session/sessionSlice';
import { shopFormSchema, type ShopFormValues } from './shopForm';

interface SetupDraft {
  userId: string;
  stepIndex: number;
  values: ShopFormValues;
}

interface OwnerState {
  /** Undefined until loaded, and null for a user without a shop. */
  shop?: OwnerShop | null;
  setupDraft: SetupDraft | null;
  /** The running read of the shop. A change clears it, because that read may then be outdated. */
  readRequestId?: string;
}

const initialState: OwnerState = { setupDraft: null };

// Every owner route answers with the whole shop.
const isShopChanged = isAnyOf(
  api.endpoints.createOwnerShop.matchFulfilled,
  api.endpoints.updateOwnerShop.matchFulfilled,
  api.endpoints.saveQuotes.matchFulfilled,
  api.endpoints.withdrawQuote.matchFulfilled,
  api.endpoints.saveAutopilot.matchFulfilled,
  api.endpoints.reorderPhotos.matchFulfilled,
  api.endpoints.removePhoto.matchFulfilled,
  photoUploadApi.endpoints.uploadPhotoFile.matchFulfilled,
);

export const ownerSlice = createSlice({
  name: 'owner',
  initialState,
  reducers: {
    setupDraftChanged(state, { payload }: PayloadAction<SetupDraft>) {
      state.setupDraft = payload;
    },
  },
  extraReducers(builder) {
    builder.addCase(sessionEnded, (state) => {
      state.shop = undefined;
      state.readRequestId = undefined;
    });
    builder.addMatcher(api.endpoints.getOwnerShop.matchPending, (state, { meta }) => {
      state.readRequestId = meta.requestId;
    });
    builder.addMatcher(api.endpoints.getOwnerShop.matchFulfilled, (state, { meta, payload }) => {
      if (meta.requestId === state.readRequestId) state.shop = payload;
    });
    builder.addMatcher(isShopChanged, (state, { payload }) => {
      state.shop = payload;
      state.setupDraft = null;
      state.readRequestId = undefined;
    });
  },
});

export const { setupDraftChanged } = ownerSlice.actions;

export const ownerPersistence: PersistOptions<OwnerState> = {
  version: 1,
  fields: {
    setupDraft: z
      .object({ userId: z.string(), stepIndex: z.int().min(0).max(2), values: shopFormSchema })
      .nullable(),
  },
};
