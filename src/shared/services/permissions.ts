export interface Grants {
  location: 'always' | 'foreground' | 'none';
  preciseLocation: boolean;
  notifications: boolean;
}

export interface Permissions {
  check(): Promise<Grants>;
  /** Prompts for what is missing: foreground location, background location, notifications. */
  request(): Promise<Grants>;
  /** Prompts for notifications alone. */
  requestNotifications(): Promise<Grants>;
  openSettings(): Promise<void>;
}
