import { waitFor } from '@testing-library/react-native';
import { EXAM_IDS } from '../../../dev/fakeApi/coreData';
import { createTestApp } from '../../../test/testApp';
import { pressButton } from '../../../test/userActions';

it("shares the candidate list from the exam's menu", async () => {
  const app = createTestApp('proctor');
  await app.launch('ExamDetail', { examId: EXAM_IDS.approved });

  await pressButton('More actions');
  await pressButton(/Export candidate list/);

  await waitFor(() =>
    expect(app.device.services.shareTextFile).toHaveBeenCalledWith({
      name: expect.stringMatching(/^ITSE-.*-candidates\.csv$/),
      mimeType: 'text/csv',
      content: expect.stringContaining('Inés Díaz'),
    }),
  );
});
