import { screen } from '@testing-library/react-native';
import { EXAM_IDS, getCandidateId } from '../../../dev/fakeApi/coreData';
import { createTestApp } from '../../../test/testApp';
import { enterText, pressButton, pressTab } from '../../../test/userActions';

describe('on Exam detail', () => {
  async function openMenu(app = createTestApp()) {
    await app.launch('ExamDetail', { examId: EXAM_IDS.approved });
    await pressButton('More actions');
  }

  it('assigns the available vouchers and prefills an order for the rest', async () => {
    await openMenu();

    await pressButton('3 needed · 2 available');
    await screen.findByText('Assign vouchers to all candidates without one?');
    await pressButton('Assign vouchers');
    await pressButton('Order 1 voucher');

    expect(await screen.findByLabelText('Quantity')).toHaveDisplayValue('1');
    expect(screen.getByRole('button', { name: 'Exam: IT Service Essentials' })).toBeOnTheScreen();
  });

  it('offers an order at once when no voucher is available', async () => {
    const app = createTestApp();
    app.api.data.vouchers = [];
    await openMenu(app);

    await pressButton('3 needed · 0 available');

    expect(await screen.findByRole('button', { name: 'Order 3 vouchers' })).toBeOnTheScreen();
  });

  it('disables the action when no candidate needs a voucher', async () => {
    const app = createTestApp();
    app.api.data.candidates = [];

    await openMenu(app);

    expect(await screen.findByRole('button', { name: 'No candidate needs one' })).toBeDisabled();
  });

  it('neither shows nor requests vouchers for a proctor', async () => {
    const app = createTestApp('proctor');

    await openMenu(app);

    expect(screen.queryByText('Assign vouchers')).not.toBeOnTheScreen();
    expect(app.api.getRequests('GET /exams/{id}/voucher-availability')).toEqual([]);
  });
});

describe('on Candidate detail', () => {
  function openCandidate(seatNumber, app = createTestApp(), examId = EXAM_IDS.approved) {
    return app.launch('CandidateDetail', {
      examId,
      candidateId: getCandidateId(examId, seatNumber),
    });
  }

  it('assigns a voucher to the candidate', async () => {
    await openCandidate(2);

    await pressButton('Assign voucher');
    await screen.findByText('Assign a voucher to Daniel Kim?');
    await pressButton('Assign voucher');

    expect(await screen.findByText('ITSE-7K2M-9QXD')).toBeOnTheScreen();
  });

  it("unassigns the candidate's voucher", async () => {
    await openCandidate(4);

    await pressButton('Unassign ITSE-3TGE-6YKM');
    await pressButton('Unassign');

    expect(await screen.findByText('No voucher')).toBeOnTheScreen();
  });

  it('shows only the code of a voucher that can no longer be unassigned', async () => {
    await openCandidate(1, createTestApp(), EXAM_IDS.completed);

    expect(await screen.findByText('BEB2-5WQA-7HDN')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Unassign/ })).not.toBeOnTheScreen();
  });

  it('shows a proctor only the code', async () => {
    await openCandidate(4, createTestApp('proctor'));

    expect(await screen.findByText('ITSE-3TGE-6YKM')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Unassign/ })).not.toBeOnTheScreen();
  });

  it('shows nothing when the response omits the voucher', async () => {
    const app = createTestApp('trainer');
    app.api.data.candidates.forEach(candidate => delete candidate.voucherCode);

    await openCandidate(2, app);

    await screen.findByText('Daniel Kim');
    expect(screen.queryByText(/voucher/i)).not.toBeOnTheScreen();
  });
});

describe('on Invite candidates', () => {
  it('tells a manager how many vouchers are available', async () => {
    await createTestApp().launch('InviteCandidates', { examId: EXAM_IDS.approved });

    expect(
      await screen.findByRole('switch', { name: '2 available, earliest expiry first' }),
    ).toBeOnTheScreen();
  });

  it('opens the order for a shortfall after the screen has closed', async () => {
    const app = createTestApp();
    app.api.handlers['POST /exams/{id}/candidates'] = (_, data) => ({
      items: [data.candidates[0]],
      skippedCount: 0,
      vouchers: { assignedCount: 0, shortfallCount: 1 },
    });
    await app.launch('InviteCandidates', { examId: EXAM_IDS.approved });
    await pressTab('One person');
    await enterText('Full name', 'Sofia Rossi');
    await enterText('Email', 'sofia@example.com');
    await pressButton('Send invitation');

    await pressButton('Order 1 voucher');

    expect(await screen.findByLabelText('Quantity')).toHaveDisplayValue('1');
  });

  it('hides the switch from a trainer', async () => {
    await createTestApp('trainer').launch('InviteCandidates', { examId: EXAM_IDS.approved });

    await screen.findByRole('tab', { name: 'Paste a list' });
    expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
  });
});
