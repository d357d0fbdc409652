/** A React element. Core only hands it on. */
export type BannerView = object;

/** An ad network. Each call rejects when it has no ad, and shows nothing once its signal is aborted. */
export interface AdSlot {
  /** Resolves to the loaded banner, which the Bench draws. */
  showBanner(signal: AbortSignal): Promise<BannerView>;
  /** Resolves as soon as the ad is on screen. */
  showFullscreen(signal: AbortSignal): Promise<void>;
}
