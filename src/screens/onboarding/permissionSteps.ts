import type { PermissionState } from '../../services/interfaces/permissions';

export const PERMISSION_STEPS = [
  'foregroundLocation',
  'backgroundLocation',
  'notifications',
] as const;

export type PermissionStepKind = (typeof PERMISSION_STEPS)[number];

/** Returns null after the last step. */
export function getNextStep(
  step: PermissionStepKind,
  permissions: PermissionState,
): PermissionStepKind | null {
  if (step === 'notifications') return null;
  // Neither platform grants "always" without "while using".
  const canRequestBackground =
    step === 'foregroundLocation' && permissions.foregroundLocation === 'granted';
  return canRequestBackground ? 'backgroundLocation' : 'notifications';
}
