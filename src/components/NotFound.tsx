import { useRouter } from 'expo-router';

import { useStrings } from '../hooks/useStrings';
import { Button, EmptyState, ScrollScreen } from './ui';

/** The whole screen for an unknown path, or for a link to something that no longer exists. */
export function NotFound({ body }: { body?: string }) {
  const router = useRouter();
  const { common } = useStrings();
  return (
    <ScrollScreen title="">
      <EmptyState
        icon="trail-sign-outline"
        title={common.notFoundTitle}
        body={body ?? common.notFoundBody}
      >
        <Button label={common.goHome} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </ScrollScreen>
  );
}
