import type { ErrorResponse } from './types';

/** A handler throws it to answer with an error of the API. */
export class FakeApiError extends Error {
  constructor(readonly response: ErrorResponse) {
    super(response.message);
  }
}

export function findById<Item extends { id: string }>(items: Item[], id: string | undefined): Item {
  const item = items.find(candidateItem => candidateItem.id === id);
  if (!item) {
    throw new FakeApiError({ status: 404, code: 'not_found', message: "This item doesn't exist." });
  }
  return item;
}
