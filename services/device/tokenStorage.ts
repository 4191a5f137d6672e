import type { TokenStorage } from '@/types/account';

export const tokenStorage: TokenStorage = {};
