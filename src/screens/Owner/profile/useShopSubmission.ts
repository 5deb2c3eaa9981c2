import type { UseFormReturn } from 'react-hook-form';

import { getErrorResponse } from '../../../api/errors';
import type { OwnerShop, ShopInput } from '../../../api/generated';
import { useRequestFeedback } from '../../../modules/connection/useRequestFeedback';
import {
  convertToFormValues,
  convertToShopInput,
  type ShopFormValues,
} from '../../../modules/owner/shopForm';

const TEXT_FIELD_NAMES = ['name', 'address', 'lat', 'lng', 'phone', 'whatsapp'] as const;

/** Returns the submit handler of a shop form. The server's field errors appear on their fields. */
export function useShopSubmission(
  form: UseFormReturn<ShopFormValues>,
  sendShop: (shopInput: ShopInput) => Promise<{ data?: OwnerShop; error?: unknown }>,
  successMessage: string,
): () => Promise<void> {
  const reportOutcome = useRequestFeedback();
  return form.handleSubmit(async (values) => {
    const request = sendShop(convertToShopInput(values));
    void reportOutcome(request, successMessage);
    const { data, error } = await request;
    if (data) form.reset(convertToFormValues(data), { keepDirtyValues: false });
    for (const name of TEXT_FIELD_NAMES) {
      const message = getErrorResponse(error)?.fields?.[name];
      if (message) form.setError(name, { message });
    }
  });
}
