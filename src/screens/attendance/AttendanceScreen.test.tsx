import { act, screen, waitFor } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { EXAM_IDS } from '../../../dev/fakeApi/coreData';
import { createExam, getTimestampAfter } from '../../../dev/fakeApi/fixtures';
import { createLargeRoster } from '../../../test/largeRoster';
import { createTestApp } from '../../../test/testApp';
import { ATTENDANCE_ENDPOINT, createErrorBehavior, getQueueItems } from '../../../test/testQueue';
import { enterText, pressButton, pressControl, pressTab } from '../../../test/userActions';
import * as listCardItemModule from '../../components/ListCardItem';
import { queryClient } from '../../services/cache/queryClient';
import { HOUR_MS, MINUTE_MS } from '../../utils/time';

const SEARCH_LABEL = 'Search name or seat';

async function openAttendance(app = createTestApp('proctor'), params = {}) {
  await app.launch('Attendance', { examId: EXAM_IDS.started, ...params });
  await screen.findByLabelText(SEARCH_LABEL);
  return app;
}

function findCheckedToggle(name) {
  return screen.findByRole('radio', { name, checked: true });
}

function listCandidateNames() {
  return screen
    .queryAllByRole('radio', { name: /^Present: / })
    .map(toggle => toggle.props.accessibilityLabel.replace('Present: ', ''));
}

describe('the list', () => {
  it("shows each candidate's seat, ID and extra time", async () => {
    const app = createTestApp('proctor');
    app.api.data.candidates[0].extraTimeMin = 15;

    await openAttendance(app);

    expect(screen.getByText('Seat 1 · Passport ••4821')).toBeOnTheScreen();
    expect(screen.getByText('+15 min extra time')).toBeOnTheScreen();
    expect(screen.getByText('Seat 4 · Not registered')).toBeOnTheScreen();
  });

  it.each([
    ['ines diaz', 'Inés Díaz'],
    ['2', 'Daniel Kim'],
  ])('finds "%s"', async (searchText, expectedName) => {
    await openAttendance();

    await enterText(SEARCH_LABEL, searchText);

    expect(listCandidateNames()).toEqual([expectedName]);
  });

  it('filters by a total', async () => {
    await openAttendance();
    await pressControl('radio', 'Absent: Daniel Kim');

    await pressTab('Absent: 1');

    expect(listCandidateNames()).toEqual(['Daniel Kim']);
  });

  it("opens with the route's filter", async () => {
    const app = createTestApp('proctor');
    app.api.data.candidates[0].attendance = 'present';

    await openAttendance(app, { filter: 'unknown' });

    expect(listCandidateNames()).toEqual(['Daniel Kim', 'Inés Díaz', 'Jonas Weber']);
  });

  it('keeps a row in the filtered list after it is marked', async () => {
    await openAttendance(createTestApp('proctor'), { filter: 'unknown' });

    await pressControl('radio', 'Present: Amara Okafor');

    expect(await findCheckedToggle('Present: Amara Okafor')).toBeOnTheScreen();
  });

  it("shows another phone's mark without any action", async () => {
    const { api } = await openAttendance();

    api.data.candidates[1].attendance = 'absent';

    expect(await findCheckedToggle('Absent: Daniel Kim')).toBeOnTheScreen();
  });

  it.each([
    [EXAM_IDS.approved, /^Attendance is locked\. Opens /],
    [EXAM_IDS.completed, 'Attendance is locked. Exam closed out.'],
  ])('is locked with the reason for %s', async (examId, expectedReason) => {
    await openAttendance(createTestApp('proctor'), { examId });

    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Absent: Daniel Kim' })).toBeDisabled();
  });
});

describe('marking', () => {
  it('renders no other row of 500 for a tap, its response and the next refetch', async () => {
    const app = createTestApp('proctor');
    app.api.data.candidates = createLargeRoster(EXAM_IDS.started, 500);
    const renderSpy = jest.spyOn(listCardItemModule, 'default');
    const listRenderedIndexes = () => [
      ...new Set(renderSpy.mock.calls.map(([{ index }]) => index)),
    ];
    await openAttendance(app);
    const mountedIndexes = listRenderedIndexes();
    renderSpy.mockClear();

    await pressControl('radio', 'Present: Candidate 3');
    await waitFor(() => expect(getQueueItems()).toEqual([]));
    app.api.data.exams[0].examDay.presentCount = 1;
    await act(() => queryClient.refetchQueries({ type: 'active' }));

    expect(await screen.findByRole('tab', { name: 'Not marked: 499' })).toBeOnTheScreen();
    expect(listRenderedIndexes().filter(index => mountedIndexes.includes(index))).toEqual([2]);
  });

  it('keeps an offline mark through a restart', async () => {
    const app = await openAttendance();
    await app.setConnected(false);
    await pressControl('radio', 'Present: Amara Okafor');

    await app.restart('Attendance', { examId: EXAM_IDS.started });

    expect(await findCheckedToggle('Present: Amara Okafor')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '1 to send' })).toBeOnTheScreen();
  });

  it('says so, and shows no mark, when the phone cannot store it', async () => {
    const { device } = await openAttendance();
    jest
      .spyOn(device.services.keyValueStorage, 'setMany')
      .mockRejectedValue(new Error('Disk full'));

    await pressControl('radio', 'Present: Amara Okafor');

    expect(await screen.findByText(/couldn't be saved on your phone/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Present: Amara Okafor' })).not.toBeChecked();
  });

  it('says that a mark is unsent while the server fails', async () => {
    const { api } = await openAttendance();
    api.setBehavior(ATTENDANCE_ENDPOINT, createErrorBehavior(503));

    await pressControl('radio', 'Present: Amara Okafor');

    expect(await screen.findByText('1 change is waiting to send')).toBeOnTheScreen();
  });

  it('marks the rest after a confirmation', async () => {
    await openAttendance();
    await pressControl('radio', 'Present: Amara Okafor');

    await pressButton('Mark the rest…');
    await pressButton('Mark the rest Absent');
    await screen.findByText('Mark 3 candidates Absent?');
    await pressButton('Mark Absent');

    expect(await screen.findByRole('tab', { name: 'Absent: 3' })).toBeOnTheScreen();
  });

  it("warns offline that another phone's marks may be missing", async () => {
    const app = await openAttendance();
    await app.setConnected(false);

    await pressButton('Mark the rest…');
    await pressButton('Mark the rest Absent');

    expect(await screen.findByText(/another phone may be missing/)).toBeOnTheScreen();
  });

  it('marks 120 candidates offline after the start when only the exam list was opened', async () => {
    const app = createTestApp('proctor');
    const exam = createExam('proctor', { startAt: getTimestampAfter(HOUR_MS) });
    Object.assign(app.api.data, { exams: [exam], candidates: createLargeRoster(exam.id, 120) });
    await app.launch();
    await waitFor(() =>
      expect(app.api.getRequests('GET /exams/{id}/incident-notes')).not.toEqual([]),
    );
    await app.setConnected(false);
    const getRealTime = Date.now;
    Date.now = () => getRealTime() + HOUR_MS + MINUTE_MS;
    await app.restart();

    await pressButton('Take attendance');
    await pressButton('Mark the rest…');
    await pressButton('Mark the rest Present');
    await pressButton('Mark Present');

    expect(await screen.findByRole('button', { name: '120 to send' })).toBeOnTheScreen();
  });
});

it('hides the footer while the keyboard is open', async () => {
  const selectOpenKeyboard = selector => selector({ isVisible: true });

  await jest.mocked(useKeyboardState).withImplementation(selectOpenKeyboard, async () => {
    await openAttendance();

    expect(screen.queryByRole('button', { name: 'Done' })).not.toBeOnTheScreen();
  });
});
