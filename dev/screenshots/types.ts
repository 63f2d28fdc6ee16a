import type { PreviewDriver, PreviewOptions } from '../browser/openPreview';

/** One state of one screen. */
export type Scene = Pick<PreviewOptions, 'fixture' | 'now' | 'width' | 'height'> & {
  /** Starts with its area, such as today-pill. */
  name: string;
  /** Navigates from the first screen to the state. `capture` saves a state on the way as `name-suffix`. */
  prepare?: (driver: PreviewDriver, capture: (suffix: string) => Promise<void>) => Promise<unknown>;
};
