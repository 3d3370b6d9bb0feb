import { screen, waitFor } from '@testing-library/react-native';
import { EXAM_IDS } from '../../../dev/fakeApi/coreData';
import { createExam, getTimestampAfter, ROOM } from '../../../dev/fakeApi/fixtures';
import { createTestApp } from '../../../test/testApp';
import { enterText, pressButton, pressTab } from '../../../test/userActions';
import { MINUTE_MS } from '../../utils/time';

const INVITE_ENDPOINT = 'POST /exams/{id}/candidates';
const LIST_LABEL = 'Names and email addresses';
const LIST_TEXT = 'Sofia Rossi, sofia@example.com';
const SOFIA = { name: 'Sofia Rossi', email: 'sofia@example.com' };
const LIST_FILE = {
  uri: 'file:///march.csv',
  name: 'march.csv',
  mimeType: 'text/csv',
  sizeBytes: 90,
};

async function openInviteScreen(examOverrides = {}) {
  const app = createTestApp('manager');
  app.api.data.exams = [createExam('manager', { id: EXAM_IDS.approved, ...examOverrides })];
  app.device.services.documentPicker.pickSpreadsheet.mockResolvedValue(LIST_FILE);
  await app.launch('InviteCandidates', { examId: EXAM_IDS.approved });
  await screen.findByLabelText(LIST_LABEL);
  return app;
}

async function invitePerson({ name, email }) {
  await pressTab('One person');
  await enterText('Full name', name);
  await enterText('Email', email);
  await pressButton('Send invitation');
}

describe('one person', () => {
  it('sends the invitation and closes', async () => {
    const { api } = await openInviteScreen();

    await invitePerson(SOFIA);

    await waitFor(() => expect(screen.queryByLabelText('Full name')).not.toBeOnTheScreen());
    expect(api.getRequests(INVITE_ENDPOINT)[0].body.candidates).toEqual([SOFIA]);
  });

  it('shows a mistyped address under its field', async () => {
    await openInviteScreen();

    await invitePerson({ ...SOFIA, email: 'sofia.example.com' });

    expect(await screen.findByText('Enter a valid email address.')).toBeOnTheScreen();
  });

  it('says that an address is already invited', async () => {
    const { api } = await openInviteScreen();
    api.handlers[INVITE_ENDPOINT] = () => ({ items: [], skippedCount: 1 });

    await invitePerson(SOFIA);

    expect(await screen.findByText(/address is already invited/)).toBeOnTheScreen();
  });

  it('keeps the input when offline', async () => {
    const app = await openInviteScreen();
    await app.setConnected(false);

    await invitePerson(SOFIA);

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(SOFIA.email);
  });

  it('returns to a pasted list that is not sent yet', async () => {
    await openInviteScreen();
    await enterText(LIST_LABEL, LIST_TEXT);

    await invitePerson(SOFIA);

    expect(await screen.findByLabelText(LIST_LABEL)).toHaveDisplayValue(LIST_TEXT);
  });

  it('offers to order the vouchers that were missing', async () => {
    const { api } = await openInviteScreen();
    api.handlers[INVITE_ENDPOINT] = (_, data) => ({
      items: [data.candidates[0]],
      skippedCount: 0,
      vouchers: { assignedCount: 0, shortfallCount: 1 },
    });

    await invitePerson(SOFIA);

    expect(await screen.findByRole('button', { name: /^Order 1/ })).toBeOnTheScreen();
  });
});

describe('a list', () => {
  it('shows lines to fix before the others', async () => {
    await openInviteScreen();

    await enterText(LIST_LABEL, LIST_TEXT);

    const titles = await screen.findAllByText(/^(Line 5: Elif Kaya|Sofia Rossi)$/);
    expect(titles.map(title => title.props.children)).toEqual(['Line 5: Elif Kaya', 'Sofia Rossi']);
  });

  it('moves the cursor to a line to fix', async () => {
    await openInviteScreen();
    await enterText(LIST_LABEL, '1\n2\n3\n4\n5\n6');

    await pressButton(/Line 5/);

    expect(screen.getByLabelText(LIST_LABEL)).toHaveProp('selection', { start: 9, end: 9 });
  });

  it('sends nothing when the user chooses to fix a line first', async () => {
    const { api } = await openInviteScreen();
    await enterText(LIST_LABEL, LIST_TEXT);

    await pressButton('Send 2 invitations');
    await pressButton('Keep editing');

    expect(api.getRequests(INVITE_ENDPOINT)).toEqual([]);
  });

  it('sends only the lines that are ready', async () => {
    const { api } = await openInviteScreen();
    await enterText(LIST_LABEL, LIST_TEXT);

    await pressButton('Send 2 invitations');
    await pressButton('Send the rest');

    await screen.findByText('Sending 2 invitations');
    expect(api.getRequests(INVITE_ENDPOINT)[0].body.candidates).toEqual([
      SOFIA,
      { name: 'Omar Haddad', email: 'omar@example.com' },
    ]);
  });

  it('cannot be sent until the preview matches the edited text', async () => {
    const { api } = await openInviteScreen();
    await enterText(LIST_LABEL, LIST_TEXT);
    await screen.findByText('2 ready');
    api.handlers['POST /exams/{id}/candidates/preview'] = () => new Promise(() => undefined);

    await enterText(LIST_LABEL, `${LIST_TEXT}.au`);

    expect(screen.getByRole('button', { name: 'Checking the list' })).toBeDisabled();
  });

  it('says how many candidates exceed the free seats', async () => {
    await openInviteScreen({ room: { ...ROOM, capacity: 5 } });

    await enterText(LIST_LABEL, LIST_TEXT);

    expect(await screen.findByText(/has 1 seat free. Remove 1 candidate/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send 2 invitations' })).toBeDisabled();
  });

  it('renders only the first rows of 2,000', async () => {
    const { api } = await openInviteScreen();
    api.data.listPreviewItems = Array(2000).fill({ ...SOFIA, line: 1, status: 'valid' });

    await enterText(LIST_LABEL, LIST_TEXT);

    expect((await screen.findAllByText('Sofia Rossi')).length).toBeLessThan(50);
  });

  it('is checked after reconnecting when it was pasted offline', async () => {
    const app = await openInviteScreen();
    await app.setConnected(false);
    await enterText(LIST_LABEL, LIST_TEXT);
    await screen.findByText("You're offline");

    await app.setConnected(true);

    expect(await screen.findByText('2 ready')).toBeOnTheScreen();
  });

  it('asks before it is discarded', async () => {
    await openInviteScreen();
    await enterText(LIST_LABEL, LIST_TEXT);

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('asks for input when it is empty', async () => {
    await openInviteScreen();

    await pressButton('Send invitations');

    expect(await screen.findByText('Paste a list or choose a file.')).toBeOnTheScreen();
  });

  it('cannot be sent after the deadline', async () => {
    await openInviteScreen({ registrationDeadline: getTimestampAfter(-MINUTE_MS) });

    expect(screen.getByRole('alert')).toHaveTextContent('Registration closed');
    expect(screen.getByRole('button', { name: 'Send invitations' })).toBeDisabled();
  });
});

describe('a file', () => {
  it('is previewed under its name', async () => {
    await openInviteScreen();

    await pressButton('Choose a CSV or Excel file');

    expect(await screen.findByText('2 ready')).toBeOnTheScreen();
    expect(screen.getByText('march.csv')).toBeOnTheScreen();
  });

  it("shows why it can't be read", async () => {
    const { api } = await openInviteScreen();
    api.setBehavior('POST /exams/{id}/candidates/preview-file', {
      errorResponse: { status: 422, code: 'unreadable_file', message: 'Save it as "CSV UTF-8".' },
    });

    await pressButton('Choose a CSV or Excel file');

    expect(await screen.findByText('Save it as "CSV UTF-8".')).toBeOnTheScreen();
  });

  it('restores the pasted text when it is removed', async () => {
    await openInviteScreen();
    await enterText(LIST_LABEL, LIST_TEXT);
    await pressButton('Choose a CSV or Excel file');

    await pressButton('Remove file');

    expect(screen.getByLabelText(LIST_LABEL)).toHaveDisplayValue(LIST_TEXT);
  });
});
