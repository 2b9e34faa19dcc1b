import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback, useState } from 'react';

import { useAppSelector } from '../../hooks/useAppStore';
import { useStrings } from '../../hooks/useStrings';
import { selectPermissions } from '../../store/location/locationSlice';
import { selectSettings } from '../../store/settings/settingsSlice';
import { useSettingsUpdate } from '../../hooks/useSettingsUpdate';
import { Introduction } from './Introduction';
import { PermissionStep } from './PermissionStep';
import { getNextStep, type PermissionStepKind } from './permissionSteps';

function Steps() {
  const strings = useStrings().onboarding;
  const permissions = useAppSelector(selectPermissions);
  const saveSettings = useSettingsUpdate();
  const [step, setStep] = useState<'introduction' | PermissionStepKind>('introduction');

  if (step === 'introduction') {
    return <Introduction onContinue={() => setStep('foregroundLocation')} />;
  }
  const nextStep = getNextStep(step, permissions);
  return (
    <PermissionStep
      key={step}
      kind={step}
      nextLabel={nextStep ? strings.next : strings.finish}
      onNext={() => (nextStep ? setStep(nextStep) : saveSettings({ isOnboarded: true }))}
    />
  );
}

/** A Redirect would stack a second Home on the one that a deep link opens beneath this screen. */
function DismissToHome() {
  const router = useRouter();
  useFocusEffect(useCallback(() => router.dismissTo('/'), [router]));
  return null;
}

export function OnboardingScreen() {
  const isOnboarded = useAppSelector((state) => selectSettings(state).isOnboarded);
  return isOnboarded ? <DismissToHome /> : <Steps />;
}
