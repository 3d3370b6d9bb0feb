import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { sendRequest } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import { useDeviceServices } from '../../services/device/DeviceServicesContext';
import { toLocalDateTime } from '../../utils/time';

const BYTE_ORDER_MARK = '\uFEFF';
const EXPORT_ENDPOINTS = {
  candidates: 'GET /exams/{id}/exports/candidates',
  results: 'GET /exams/{id}/exports/results',
} as const;

/** Downloads one of an exam's CSV files and opens the share sheet with it. */
export function useCsvExport(
  exam: Schemas['Exam'],
  exportName: keyof typeof EXPORT_ENDPOINTS,
): UseMutationResult<void, Error, void> {
  const { shareTextFile } = useDeviceServices();

  return useMutation({
    meta: { skipsInvalidation: true },
    async mutationFn() {
      const text = await sendRequest(EXPORT_ENDPOINTS[exportName], {
        path: { id: exam.id },
      });
      const { date } = toLocalDateTime(exam.startAt, exam.timezone);
      await shareTextFile({
        name: `${exam.product.code}-${date}-${exportName}.csv`,
        mimeType: 'text/csv',
        // Decoding the response can drop the mark, without which Excel does not read UTF-8.
        content: text.startsWith(BYTE_ORDER_MARK) ? text : BYTE_ORDER_MARK + text,
      });
    },
  });
}
