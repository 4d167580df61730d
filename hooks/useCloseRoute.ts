import { useRouter } from 'expo-router';

/** Returns a function that goes back, or to Now Playing if a link opened the route directly. */
export function useCloseRoute(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}
