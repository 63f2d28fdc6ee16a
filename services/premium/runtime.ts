import { createSerialQueue } from '../../utils/createSerialQueue';

/** In-memory state that lives as long as the process. */
export const createPremiumRuntime = () => ({
  /** Keeps a slow store answer from overwriting a newer one. */
  statusQueue: createSerialQueue(),
  /** Keeps the cleanup of an abandoned scan from deleting the files of the next one. */
  scanQueue: createSerialQueue(),
});
