import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useCallback, useEffect, type PropsWithChildren } from 'react';

import pretendardBold from '../../../assets/fonts/Pretendard-Bold.otf';
import pretendardExtraBold from '../../../assets/fonts/Pretendard-ExtraBold.otf';
import pretendardRegular from '../../../assets/fonts/Pretendard-Regular.otf';
import pretendardSemiBold from '../../../assets/fonts/Pretendard-SemiBold.otf';
import { Button, EmptyState, Screen } from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useStrings } from '../../hooks/useStrings';
import { resumeApp } from '../../store/app/appThunks';
import { logOnFailure } from '../../store/asyncHelpers';
import { fonts } from '../../theme';

const FONT_ASSETS = {
  ...Ionicons.font,
  [fonts.regular]: pretendardRegular,
  [fonts.semibold]: pretendardSemiBold,
  [fonts.bold]: pretendardBold,
  [fonts.extraBold]: pretendardExtraBold,
};

/** Holds the splash screen until the fonts, the theme and the language are known. */
export function StartupGate({ children }: PropsWithChildren) {
  const dispatch = useAppDispatch();
  const { common } = useStrings();
  const status = useAppSelector((state) => state.app.status);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isLoading = status === 'loading' || !(areFontsLoaded || fontError);

  const openApp = useCallback(
    () => void logOnFailure('resumeApp', dispatch(resumeApp())),
    [dispatch],
  );
  useEffect(openApp, [openApp]);

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;
  if (status === 'ready') return children;
  return (
    <Screen>
      <EmptyState
        icon="file-tray-outline"
        title={common.storageErrorTitle}
        body={common.storageErrorBody}
      >
        <Button label={common.retry} onPress={openApp} />
      </EmptyState>
    </Screen>
  );
}
