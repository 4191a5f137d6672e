import { buildSosPath, isSosLink } from '@/utils/sosLink';

export function redirectSystemPath({ path }: { path: string }): string {
  return isSosLink(path) ? buildSosPath(Date.now()) : path;
}
