import type { EngineLink } from '../link/protocol';
import type { Observable } from '../observable';
import type { AdSlot } from './ads';
import type { Contents } from './contents';
import type { Cropper } from './cropper';
import type { Compressor } from './compressor';
import type { SqlConnection } from './database';
import type { Files } from './files';
import type { Pickers } from './pickers';
import type { RateSource } from './rates';
import type { Sharing } from './sharing';
import type { Store } from './store';
import type { Support } from './support';
import type { Background, HomeScreen, Links, Outbox, SharedFolder } from './system';

/** What running a job needs. */
export interface JobDevice {
  now: () => Date;
  files: Files;
  database: SqlConnection;
  engineLink: EngineLink;
  /** Only a phone has one. */
  compressor?: Compressor;
  /** Only iOS's share extension has one. */
  outbox?: Outbox;
}

/** Everything outside the app. The phone entry builds it from native modules, the dev entry for a browser. */
export interface Device extends JobDevice {
  /** Changes whenever the app, its engine or the system is updated, so that the probe runs again. */
  build: string;
  contents: Contents;
  pickers: Pickers;
  cropper: Cropper;
  sharing: Sharing;
  store: Store;
  /** Without one, the app shows no ads. */
  adSlot?: AdSlot;
  support: Support;
  rateSource: RateSource;
  /** Whether the phone has a connection. */
  online: Observable<boolean>;
  links?: Links;
  homeScreen?: HomeScreen;
  background?: Background;
  sharedFolder?: SharedFolder;
}
