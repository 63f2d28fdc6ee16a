import { useEffect, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { createReport, type Report } from '../../services/export/createReport';
import type { ExportOptions } from '../../types/export';

type ReportState =
  { status: 'building'; fraction: number } | { status: 'failed' } | { status: 'ready'; report: Report };

const INITIAL_STATE: ReportState = { status: 'building', fraction: 0 };

/** Builds the report once, so that the document that is shared is the one that was previewed. */
export const useReport = (options: ExportOptions) => {
  const services = useServices();
  const [state, setState] = useState<ReportState>(INITIAL_STATE);
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = (fraction: number) => setState({ status: 'building', fraction });
    createReport(services, options, { signal, onProgress }).then(
      (report) => setState({ status: 'ready', report }),
      (error: unknown) => {
        if (signal.aborted) return;
        services.log.record('createReport.failed', error);
        setState({ status: 'failed' });
      },
    );
    return () => controller.abort();
  }, [services, options, attemptCount]);

  const retry = () => {
    setState(INITIAL_STATE);
    setAttemptCount(attemptCount + 1);
  };

  return { state, retry };
};
