import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { MessageView } from './MessageView';

export function NotFoundScreen(): ReactNode {
  return (
    <MessageView
      testID="not-found-view"
      icon="help"
      title="Page not found"
      message="This link doesn't lead anywhere in Tonecomb. Your session is just as you left it."
      action={{ text: 'Back to Play', onPress: () => router.dismissTo('/') }}
    />
  );
}
