import { useAppSwitcherCover } from '@/hooks/useAppSwitcherCover';
import { useBillingUpdates } from '@/hooks/useBillingUpdates';
import { useNotificationTaps } from '@/hooks/useNotificationTaps';
import { useOrphanedPhotoCleanup } from '@/hooks/useOrphanedPhotoCleanup';
import { useQuickActions } from '@/hooks/useQuickActions';
import { useTemporaryFileCleanup } from '@/hooks/useTemporaryFileCleanup';

/** Runs the app-wide subscriptions that belong to no screen. */
export function BackgroundTasks(): null {
  useNotificationTaps();
  useAppSwitcherCover();
  useQuickActions();
  useBillingUpdates();
  useTemporaryFileCleanup();
  useOrphanedPhotoCleanup();
  return null;
}
