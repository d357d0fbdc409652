import type { Job, JobItem } from '../jobs/job';
import type { HomeContent } from '../widget/home-content';

export interface Links {
  scheme: string;
  /** Tells of the link that opened the app, and of each later one, until the returned function is called. */
  subscribe(listener: (url: string) => void): () => void;
}

/** The widget and the system's shortcuts, which go on showing their content while the app is closed. */
export interface HomeScreen {
  show(content: HomeContent): Promise<void>;
}

export interface ProgressNotice {
  title: string;
  detail: string;
  percent: number;
}

/** Keeps the screen awake and the app running, for as long as the system allows. Calls come one at a time. */
export interface Background {
  start(notice: ProgressNotice): Promise<void>;
  update(notice: ProgressNotice): Promise<void>;
  stop(): Promise<void>;
  /** Asks the user, where the system shows no notice without their consent. */
  askToNotify(): void;
  /** Tells that the time has run out, and the app is about to be suspended. */
  onExpired(listener: () => void): void;
}

/** The folder that the app shares with its extensions on iOS. Paths start from it. */
export interface SharedFolder {
  uri(path: string): string;
  /** No names where there is no such folder. */
  list(path: string): Promise<string[]>;
  /** `null` where there is no such file. */
  read(path: string): Promise<string | null>;
  /** Makes any missing folders. A reader finds the old text or the new, never a part. */
  write(path: string, text: string): Promise<void>;
  moveIn(temporaryUri: string, path: string): Promise<void>;
  /** Resolves to the address of a temporary file. */
  copyOut(path: string): Promise<string>;
  /** Removes a file or a whole folder. One that is already gone is no error. */
  remove(path: string): Promise<void>;
}

/** Where a process that cannot reach the app's folder and database leaves each completed item for the app. */
export interface Outbox {
  post(job: Job, item: JobItem): Promise<void>;
}
