import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ErrorScreen } from '@/components/ui/ErrorScreen';

export default function NotFoundRoute(): ReactElement {
  return <ErrorScreen kind="notFound" onAction={() => router.dismissTo('/')} />;
}
