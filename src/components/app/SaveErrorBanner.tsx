import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { useAppSelector } from '@/src/state/hooks';

import { Notice } from '../controls/Notice';

export function SaveErrorBanner(): ReactNode {
  const isFocused = useIsFocused();
  const hasSaveError = useAppSelector((state) => state.storage.hasSaveError);
  if (!hasSaveError || !isFocused) return null;
  return (
    <Notice testID="save-error-banner" text="Couldn't save session — changes kept in memory." />
  );
}
