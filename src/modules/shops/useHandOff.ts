import { showToast } from '../../components/Toast';
import { useServices } from '../../services/ServicesContext';

/** Returns a function that opens the first of `urls` that an app accepts, or shows the error. */
export function useHandOff(): (
  urls: string[],
  errorMessage: string,
  errorDetail?: string,
) => Promise<void> {
  const { linking } = useServices();
  return async (urls, errorMessage, errorDetail) => {
    for (const url of urls) {
      const wasOpened = await linking.openUrl(url).then(
        () => true,
        () => false,
      );
      if (wasOpened) return;
    }
    showToast({ kind: 'error', message: errorMessage, description: errorDetail });
  };
}
