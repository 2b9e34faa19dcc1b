import { useGoBack } from '../../hooks/useGoBack';
import { useStrings } from '../../hooks/useStrings';
import { IconButton } from './IconButton';

export function BackButton() {
  const goBack = useGoBack();
  return <IconButton icon="chevron-back" label={useStrings().common.back} onPress={goBack} />;
}
