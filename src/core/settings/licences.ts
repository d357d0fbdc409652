/** A package that ships in the app, or a library that is compiled into one. */
export interface Credit {
  name: string;
  version?: string;
  /** The package that holds it. */
  inside?: string;
  /** An SPDX expression. */
  licence: string;
  /** Where its source is. */
  source?: string;
  /** Places in `Licences.texts`, since many packages share one. */
  texts: number[];
}

/** What scripts/licences gathers at build time. */
export interface Licences {
  credits: Credit[];
  texts: string[];
  /** By the kinds that FFmpeg's `configure` takes. */
  ffmpegComponents: Record<string, string[]>;
}
