import type { ErrorBoundaryProps } from 'expo-router';

import { Button, EmptyState, Screen } from '../../components/ui';
import { useStrings } from '../../hooks/useStrings';

export function ErrorScreen({ retry }: ErrorBoundaryProps) {
  const { common } = useStrings();
  return (
    <Screen>
      <EmptyState icon="construct-outline" title={common.errorTitle} body={common.errorBody}>
        <Button label={common.retry} onPress={() => void retry()} />
      </EmptyState>
    </Screen>
  );
}
