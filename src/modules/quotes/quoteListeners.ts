import { api } from '../../api/generated';
import type { AppStartListening } from '../../store/createStore';
import { storeQuotes } from './quotesSlice';

/** Stores fetched quote lists the same way as those that arrive on the socket. */
export function addQuoteListeners(startListening: AppStartListening): void {
  startListening({
    matcher: api.endpoints.listInstrumentQuotes.matchFulfilled,
    effect: ({ meta, payload }, { dispatch }) =>
      dispatch(storeQuotes({ room: `quotes:${meta.arg.originalArgs}`, quotes: payload })),
  });
  startListening({
    matcher: api.endpoints.listShopQuotes.matchFulfilled,
    effect: ({ meta, payload }, { dispatch }) =>
      dispatch(storeQuotes({ room: `shop:${meta.arg.originalArgs}`, quotes: payload })),
  });
}
