import { keepPreviousData, skipToken, useMutation, useQuery } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { sendRequest } from '../../services/api/client';
import type { RequestBody, Schemas } from '../../services/api/types';
import { MEMORY_ONLY_QUERY, queryClient } from '../../services/cache/queryClient';
import { examQueries } from '../../services/cache/queryOptions';

export interface TimeSlot {
  startAt: string;
  durationMin: number;
  /** The exam that is being edited, which does not clash with itself. */
  excludedExamId?: string;
}

function cacheExam(exam: Schemas['Exam']): void {
  queryClient.setQueryData(examQueries.createDetail(exam.id).queryKey, exam);
}

export function useBookExam(
  centerId: string,
): UseMutationResult<Schemas['Exam'], Error, RequestBody<'POST /centers/{id}/exams'>> {
  return useMutation({
    mutationFn: body => sendRequest('POST /centers/{id}/exams', { path: { id: centerId }, body }),
    onSuccess: cacheExam,
  });
}

export function useUpdateExam(
  examId: string,
): UseMutationResult<Schemas['Exam'], Error, RequestBody<'PATCH /exams/{id}'>> {
  return useMutation({
    mutationFn: body => sendRequest('PATCH /exams/{id}', { path: { id: examId }, body }),
    onSuccess: cacheExam,
  });
}

/** Disabled until both `roomId` and `timeSlot` are set. */
export function useRoomAvailability(
  centerId: string,
  roomId: string,
  timeSlot: TimeSlot | undefined,
): UseQueryResult<Schemas['RoomAvailability']> {
  return useQuery({
    ...MEMORY_ONLY_QUERY,
    queryKey: ['roomAvailability', centerId, roomId, timeSlot],
    queryFn:
      roomId && timeSlot
        ? () =>
            sendRequest('GET /centers/{id}/room-availability', {
              path: { id: centerId },
              query: { ...timeSlot, roomId },
            })
        : skipToken,
    placeholderData: keepPreviousData,
  });
}

export function useProctorAvailability(
  centerId: string,
  proctorId: string,
  timeSlot: TimeSlot,
): UseQueryResult<Schemas['ProctorAvailability']> {
  return useQuery({
    ...MEMORY_ONLY_QUERY,
    queryKey: ['proctorAvailability', centerId, proctorId, timeSlot],
    queryFn: () =>
      sendRequest('GET /centers/{id}/proctor-availability', {
        path: { id: centerId },
        query: { ...timeSlot, proctorId },
      }),
  });
}
