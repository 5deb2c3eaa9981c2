import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorResponse } from '../../../api/errors';
import { type OwnerShop, type QuoteInput, useSaveQuotesMutation } from '../../../api/generated';
import { showToast } from '../../../components/Toast';
import { useRequestFeedback } from '../../../modules/connection/useRequestFeedback';
import type { PricePair } from '../../../modules/money/tradeDirection';

/** A side is null while its field is empty or cannot be parsed. */
export type PriceDraft = Record<keyof PricePair, number | null>;

export interface PriceEditor {
  draftsByCode: Record<string, PriceDraft>;
  errorsByCode: Record<string, string>;
  editCount: number;
  isSaving: boolean;
  /** Without `draft`, discards the edit of that instrument. */
  setDraft: (instrumentCode: string, draft?: PriceDraft) => void;
  saveEdits: () => Promise<void>;
  /** Saves `quotes` unchanged, which validates them again and renews their age. */
  confirmQuotes: (quotes: QuoteInput[]) => Promise<unknown>;
}

function filterEntries<Value>(
  record: Record<string, Value>,
  isKept: (key: string, value: Value) => boolean,
): Record<string, Value> {
  return Object.fromEntries(Object.entries(record).filter(([key, value]) => isKept(key, value)));
}

export function usePriceEditor(shop: OwnerShop): PriceEditor {
  const { t } = useTranslation();
  const reportOutcome = useRequestFeedback();
  const [saveQuotes, { isLoading: isSaving }] = useSaveQuotesMutation();
  const [draftsByCode, setDraftsByCode] = useState<Record<string, PriceDraft>>({});
  const [errorsByCode, setErrorsByCode] = useState<Record<string, string>>({});

  function setDraft(instrumentCode: string, draft?: PriceDraft): void {
    const isOtherCode = (code: string): boolean => code !== instrumentCode;
    setDraftsByCode((drafts) =>
      draft ? { ...drafts, [instrumentCode]: draft } : filterEntries(drafts, isOtherCode),
    );
    setErrorsByCode((errors) => filterEntries(errors, isOtherCode));
  }

  async function sendQuotes(quotes: QuoteInput[], successMessage: string): Promise<boolean> {
    const request = saveQuotes(quotes);
    setErrorsByCode(getErrorResponse((await request).error)?.fields ?? {});
    return reportOutcome(request, successMessage);
  }

  async function saveEdits(): Promise<void> {
    const quotes: QuoteInput[] = [];
    const incompleteCodes: string[] = [];
    for (const [instrumentCode, { buy, sell }] of Object.entries(draftsByCode)) {
      if (buy && sell) quotes.push({ instrumentCode, buy, sell });
      else incompleteCodes.push(instrumentCode);
    }
    if (incompleteCodes.length > 0) {
      setErrorsByCode(
        Object.fromEntries(incompleteCodes.map((code) => [code, t('ownerPrices.incomplete')])),
      );
      return showToast({ kind: 'error', message: t('ownerPrices.notSaved') });
    }

    const overridesAutopilot = shop.quotes.some(
      (quote) => quote.source === 'autopilot' && quote.instrumentCode in draftsByCode,
    );
    if (
      await sendQuotes(
        quotes,
        t(overridesAutopilot ? 'ownerPrices.savedWithoutAutopilot' : 'ownerPrices.saved'),
      )
    ) {
      // Keeps what was typed while the request was under way.
      setDraftsByCode((drafts) =>
        filterEntries(drafts, (code, draft) => draft !== draftsByCode[code]),
      );
    }
  }

  return {
    draftsByCode,
    errorsByCode,
    editCount: Object.keys(draftsByCode).length,
    isSaving,
    setDraft,
    saveEdits,
    confirmQuotes: (quotes) => sendQuotes(quotes, t('ownerPrices.confirmed')),
  };
}
