import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/errors';
import { showToast } from '../../components/Toast';

/** Returns a function that awaits a mutation, shows its outcome, and resolves to its success. */
export function useRequestFeedback(): (
  request: Promise<{ error?: unknown }>,
  successMessage?: string,
) => Promise<boolean> {
  const { t } = useTranslation();
  return async (request, successMessage) => {
    const { error } = await request;
    if (error) showToast({ kind: 'error', message: getErrorMessage(error, t) });
    else if (successMessage) showToast({ kind: 'success', message: successMessage });
    return !error;
  };
}
