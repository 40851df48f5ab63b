import type {Unsubscribe} from './unsubscribe';

export interface Connectivity {
  /** Reports the present state, then each change. */
  subscribe(listener: (connected: boolean) => void): Unsubscribe;
}

export interface Visibility {
  /** Reports whether the app is in the foreground now, then each change. */
  subscribe(listener: (foreground: boolean) => void): Unsubscribe;
}

export interface BatteryState {
  /** From 0 to 1, or null when unknown. */
  level: number | null;
  pluggedIn: boolean;
}

export interface Battery {
  /** Reports the present state, then each change. */
  subscribe(listener: (state: BatteryState) => void): Unsubscribe;
}

export interface Locale {
  /** The phone's languages as BCP 47 tags, the preferred one first. */
  languageTags(): string[];
  /** ISO 3166-1 alpha-2. */
  country(): string;
  /** An IANA name. */
  timeZone(): string;
}

export interface LinkOpener {
  /** False when no app on the phone takes the link. */
  open(url: string): Promise<boolean>;
}
