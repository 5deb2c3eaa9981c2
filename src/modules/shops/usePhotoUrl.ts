import { useServices } from '../../services/ServicesContext';

/** Returns a function that resolves a shop's photo path against the API origin. */
export function usePhotoUrl(): (photoPath: string) => string {
  const { baseUrl } = useServices().http;
  return (photoPath) => baseUrl.replace(/\/$/, '') + photoPath;
}
