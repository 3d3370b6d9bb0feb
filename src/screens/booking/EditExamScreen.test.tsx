import { screen } from '@testing-library/react-native';
import { EXAM_IDS } from '../../../dev/fakeApi/coreData';
import { USERS } from '../../../dev/fakeApi/fixtures';
import { createTestApp } from '../../../test/testApp';
import { enterText, pressButton, selectOption } from '../../../test/userActions';

function revokeMember(app, user) {
  app.api.data.staffMembers.find(({ userId }) => userId === user.id).status = 'revoked';
}

async function saveChanges(app) {
  await pressButton('Save changes');
  await screen.findByText('Exam updated');
  return app.api.getRequests('PATCH /exams/{id}')[0].body;
}

it.each([
  [
    'pending',
    [
      'Date',
      'Start',
      'Venue',
      'Room',
      'Proctor',
      'Trainer (optional)',
      'Registration deadline',
      'Closes at',
    ],
  ],
  ['approved', ['Proctor', 'Trainer (optional)', 'Registration deadline', 'Closes at']],
  ['started', ['Proctor', 'Trainer (optional)']],
])('enables only the fields that can change while an exam is %s', async (state, expectedLabels) => {
  await createTestApp().launch('EditExam', { examId: EXAM_IDS[state] });

  const fields = await screen.findAllByRole('button', { name: /: /, disabled: false });

  expect(fields.map(field => field.props.accessibilityLabel.split(': ')[0])).toEqual(
    expectedLabels,
  );
});

it.each([
  ['approved', /Time and room are fixed once an exam is approved/],
  ['started', /Exam has started. You can still change the proctor/],
])('says why fields are locked while an exam is %s', async (state, expectedText) => {
  await createTestApp().launch('EditExam', { examId: EXAM_IDS[state] });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('sends only the changed field', async () => {
  const app = createTestApp();
  await app.launch('EditExam', { examId: EXAM_IDS.approved });

  await selectOption('Proctor', /Maria Lindqvist/);

  expect(await saveChanges(app)).toEqual({ proctorId: USERS.manager.id });
});

it('says that candidates are told of a changed time', async () => {
  await createTestApp().launch('EditExam', { examId: EXAM_IDS.pending });

  await enterText('Duration', '150');

  expect(screen.getByText(/email about this change/)).toBeOnTheScreen();
});

it('asks for a replacement of a revoked proctor', async () => {
  const app = createTestApp();
  revokeMember(app, USERS.proctor);
  await app.launch('EditExam', { examId: EXAM_IDS.approved });

  await pressButton('Save changes');

  expect(await screen.findByText('Choose a proctor.')).toBeOnTheScreen();
});

it('removes a revoked trainer', async () => {
  const app = createTestApp();
  revokeMember(app, USERS.trainer);
  await app.launch('EditExam', { examId: EXAM_IDS.approved });

  expect(await saveChanges(app)).toEqual({ trainerId: null });
});
