import { useMutation, useQuery } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { sendRequest } from '../../services/api/client';
import type { RequestBody, ResponseBody, Schemas } from '../../services/api/types';

export function useVenues(centerId: string): UseQueryResult<Schemas['Venue'][]> {
  return useQuery({
    queryKey: ['venues', centerId],
    queryFn: async () =>
      (await sendRequest('GET /centers/{id}/venues', { path: { id: centerId } })).items,
  });
}

/** Updates the venue `venueId`, or creates one when `venueId` is undefined. */
export function useSaveVenue(
  centerId: string,
  venueId: string | undefined,
): UseMutationResult<
  ResponseBody<'POST /centers/{id}/venues'>,
  Error,
  RequestBody<'POST /centers/{id}/venues'>
> {
  return useMutation({
    mutationFn: body =>
      venueId
        ? sendRequest('PATCH /venues/{id}', { path: { id: venueId }, body })
        : sendRequest('POST /centers/{id}/venues', { path: { id: centerId }, body }),
  });
}

export function useDeleteVenue(): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: id => sendRequest('DELETE /venues/{id}', { path: { id } }) });
}

/** Updates the room `roomId`, or creates one when `roomId` is undefined. */
export function useSaveRoom(
  venueId: string,
  roomId: string | undefined,
): UseMutationResult<
  ResponseBody<'POST /venues/{id}/rooms'>,
  Error,
  RequestBody<'POST /venues/{id}/rooms'>
> {
  return useMutation({
    mutationFn: body =>
      roomId
        ? sendRequest('PATCH /rooms/{id}', { path: { id: roomId }, body })
        : sendRequest('POST /venues/{id}/rooms', { path: { id: venueId }, body }),
  });
}

export function useDeleteRoom(): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: id => sendRequest('DELETE /rooms/{id}', { path: { id } }) });
}
