export interface CrisisContact {
  channel: 'call' | 'text';
  number: string;
  /** The word that starts a text conversation. */
  keyword?: string;
}

export interface CrisisLine {
  name: string;
  hours: string;
  url: string;
  contacts: CrisisContact[];
}

export interface CrisisRegion {
  /** ISO 3166-1 alpha-2. */
  code: string;
  name: string;
  emergencyNumber: string;
  lines: CrisisLine[];
}
