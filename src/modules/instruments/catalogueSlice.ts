import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

import { api, type Instrument } from '../../api/generated';
import { useAppSelector } from '../../store/hooks';
import type { PersistOptions } from '../../store/persistSlice';

interface CatalogueState {
  instruments: Instrument[];
}

const initialState: CatalogueState = { instruments: [] };

export const catalogueSlice = createSlice({
  name: 'catalogue',
  initialState,
  reducers: {},
  extraReducers(builder) {
    builder.addMatcher(api.endpoints.listInstruments.matchFulfilled, (state, { payload }) => {
      state.instruments = payload;
    });
  },
});

export const cataloguePersistence: PersistOptions<CatalogueState> = {
  version: 1,
  fields: {
    instruments: z.array(
      z.object({
        code: z.string(),
        kind: z.enum(['currency', 'gold']),
        unit: z.enum(['unit', 'gram', 'piece', 'ounce']),
        nameTr: z.string(),
        nameEn: z.string(),
        order: z.number(),
        weightGrams: z.number().nullable(),
        karat: z.number().nullable(),
      }),
    ),
  },
};

export function useInstruments(): Instrument[] {
  return useAppSelector((state) => state.catalogue.instruments);
}

export function useInstrument(instrumentCode: string): Instrument | undefined {
  return useInstruments().find(({ code }) => code === instrumentCode);
}
