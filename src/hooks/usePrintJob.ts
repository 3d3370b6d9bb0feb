import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getRemoteFile, sendRequest } from '../services/api/client';
import { RequestError } from '../services/api/RequestError';
import type { Schemas } from '../services/api/types';
import { useDeviceServices } from '../services/device/DeviceServicesContext';

const PRINT_MUTATION_KEY = ['print'];

/** A back-office PDF, or a document that the server generates. */
export type PrintSource = { fileUrl: string } | { examId: string; kind: Schemas['DocumentKind'] };

interface PrintJob {
  isRunning: boolean;
  /** True while any job runs: the system shows one print dialog at a time. */
  isPrinterBusy: boolean;
  /** The downloaded fraction, from 0 to 1. */
  progress: number;
  errorMessage: string | undefined;
  startJob(): void;
}

/** Downloads `source` and opens the system print dialog, which does not report its outcome. */
export function usePrintJob(jobName: string, source: PrintSource): PrintJob {
  const { t } = useTranslation();
  const { printer } = useDeviceServices();
  const [progress, setProgress] = useState(0);
  const runningJobCount = useIsMutating({ mutationKey: PRINT_MUTATION_KEY });

  async function printSource(): Promise<void> {
    setProgress(0);
    if ('fileUrl' in source) {
      const file = getRemoteFile(source.fileUrl);
      return printer.printPdf({ file, jobName, onProgress: setProgress });
    }
    const html = await sendRequest('GET /exams/{id}/documents/{kind}', {
      path: { id: source.examId, kind: source.kind },
      onDownloadProgress: event => setProgress(event.progress ?? 0),
    });
    setProgress(1);
    return printer.printHtml({ html, jobName });
  }

  const { mutate, isPending, error } = useMutation({
    mutationKey: PRINT_MUTATION_KEY,
    mutationFn: printSource,
  });
  const errorMessage = error instanceof RequestError ? error.message : t('materials.printFailed');

  return {
    isRunning: isPending,
    isPrinterBusy: runningJobCount > 0,
    progress,
    errorMessage: error ? errorMessage : undefined,
    startJob: mutate,
  };
}
