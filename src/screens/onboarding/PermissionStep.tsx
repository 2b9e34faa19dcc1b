import { useState } from 'react';

import { Button } from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsInDoubleTapWindow } from '../../hooks/useIsInDoubleTapWindow';
import { useServices } from '../../hooks/useServices';
import { useStrings } from '../../hooks/useStrings';
import { selectPermissions } from '../../store/location/locationSlice';
import { requestPermission } from '../../store/location/locationUpdates';
import { NavigationIllustration } from './illustrations/NavigationIllustration';
import { NotificationIllustration } from './illustrations/NotificationIllustration';
import { RadarIllustration } from './illustrations/RadarIllustration';
import { PermissionFeedback } from './PermissionFeedback';
import type { PermissionStepKind } from './permissionSteps';
import { StepIndicator } from './StepIndicator';
import { StepLayout } from './StepLayout';

const ILLUSTRATIONS = {
  foregroundLocation: <RadarIllustration />,
  backgroundLocation: <NavigationIllustration />,
  notifications: <NotificationIllustration />,
};

interface PermissionStepProps {
  kind: PermissionStepKind;
  nextLabel: string;
  onNext: () => void;
}

/** Explains one permission, opens its system prompt, and shows the outcome. */
export function PermissionStep({ kind, nextLabel, onNext }: PermissionStepProps) {
  const dispatch = useAppDispatch();
  const strings = useStrings().onboarding;
  const { device } = useServices();
  const status = useAppSelector(selectPermissions)[kind];
  const isInDoubleTapWindow = useIsInDoubleTapWindow();
  // A dismissed or failed prompt leaves the status undetermined, and must not block the next step.
  const [hasRequested, setHasRequested] = useState(false);
  const request = useAsyncAction(
    () => dispatch(requestPermission(kind)).finally(() => setHasRequested(true)),
    strings.requestFailed,
  );

  const isAnswered = hasRequested || status === 'granted';
  // Google Play requires a way to decline this disclosure; Apple forbids one before a prompt.
  const canDecline = !isAnswered && kind === 'backgroundLocation' && device.platform === 'android';

  return (
    <StepLayout
      illustration={ILLUSTRATIONS[kind]}
      title={strings[kind].title}
      body={strings[kind].body}
      footer={
        <>
          <StepIndicator step={kind} />
          <Button
            label={isAnswered ? nextLabel : strings.continue}
            isLoading={request.isRunning}
            isDisabled={isInDoubleTapWindow}
            onPress={isAnswered ? onNext : () => request.run()}
          />
          {canDecline && (
            <Button
              variant="plain"
              size="regular"
              label={strings.notNow}
              isDisabled={isInDoubleTapWindow || request.isRunning}
              onPress={onNext}
            />
          )}
        </>
      }
    >
      <PermissionFeedback kind={kind} isAnswered={isAnswered} />
    </StepLayout>
  );
}
