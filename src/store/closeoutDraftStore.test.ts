import { renderHook } from '@testing-library/react-native';
import { createMemoryStorage } from '../../test/memoryStorage';
import { persistCloseoutDrafts, setCloseoutDraft, useCloseoutDraft } from './closeoutDraftStore';

it("does not load one user's draft for another user of the phone", async () => {
  const storage = createMemoryStorage();
  const stopPersistence = await persistCloseoutDrafts(storage, 'user-priya');
  setCloseoutDraft('exam-started', { irregularities: 'Started late.', incidentNotes: '' });
  stopPersistence();

  await persistCloseoutDrafts(storage, 'user-maria');

  expect(renderHook(() => useCloseoutDraft('exam-started')).result.current).toBeUndefined();
});
