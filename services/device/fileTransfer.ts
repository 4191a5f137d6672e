import type { FileTransfer } from '@/types/fileTransfer';

export const fileTransfer: FileTransfer = {};
