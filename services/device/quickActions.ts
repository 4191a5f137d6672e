import type { QuickActions } from '@/types/quickActions';

export const quickActions: QuickActions = {};
