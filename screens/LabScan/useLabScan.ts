import { useEffect, useRef, useState } from 'react';
import { useRetainedState } from '../../hooks/useRetainedState';
import { useServiceAction } from '../../hooks/useServiceAction';
import { useServices } from '../../hooks/useServices';
import { deleteScanCopies, scanLabReport } from '../../services/labScan/scanLabReport';
import type { ScanProgress, ScanResult, ScanSource } from '../../types/scan';

/** Runs one scan at a time, and deletes its copies when the user leaves the screen. */
export const useLabScan = () => {
  const services = useServices();
  const { runAction } = useServiceAction();
  const [result, setResult] = useRetainedState<ScanResult | null>('scanResult', null);
  const [progress, setProgress] = useState<ScanProgress | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  const startScan = (source: ScanSource) =>
    runAction(async () => {
      const controller = new AbortController();
      controllerRef.current = controller;
      setResult(
        await scanLabReport(services, source, { signal: controller.signal, onProgress: setProgress }),
      );
      setProgress(null);
    });

  useEffect(
    () => () => {
      controllerRef.current?.abort();
      // The lock unmounts the screen too, and the review goes on after unlocking.
      if (!services.lockRuntime.store.getState().isLocked) void deleteScanCopies(services);
    },
    [services],
  );

  return { result, progress, startScan, cancelScan: () => controllerRef.current?.abort() };
};
