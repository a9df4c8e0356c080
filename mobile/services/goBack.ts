import { router } from 'expo-router';

/** A screen that was opened by a link, or restored at launch, has nothing behind it: go to Today. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
