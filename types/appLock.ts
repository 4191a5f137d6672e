/** "unavailable" means that the phone has no passcode. */
export type AuthenticationResult = 'success' | 'failure' | 'unavailable';

export interface Authenticator {
  /** Asks for biometrics, with the phone's passcode as the fallback. */
  authenticate(): Promise<AuthenticationResult>;
}

export interface AppSwitcherCover {
  setEnabled(isEnabled: boolean): Promise<void>;
}
