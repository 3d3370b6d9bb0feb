import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import QueryBoundary from '.';
import { renderComponent } from '../../../test/renderComponent';
import { createOfflineError, RequestError } from '../../services/api/RequestError';

const offlineError = createOfflineError();
const serverError = new RequestError(503, { code: 'unavailable', message: 'Unavailable.' });
const accessError = new RequestError(404, { code: 'not_found', message: 'No access.' });

function renderBoundary(queryState) {
  const query = { dataUpdatedAt: Date.now(), error: null, refetch: jest.fn(), ...queryState };
  renderComponent(
    <QueryBoundary query={query} skeleton={<Text>Skeleton</Text>}>
      {data => <Text>{data}</Text>}
    </QueryBoundary>,
  );
}

it.each([
  ['Skeleton', 'while loading', {}],
  ["You're offline", 'offline without cached data', { error: offlineError }],
  ['Unavailable.', 'after an error without cached data', { error: serverError }],
  [/^Offline – last updated/, 'offline with cached data', { data: 'Roster', error: offlineError }],
  [/^Couldn't refresh/, 'after an error with cached data', { data: 'Roster', error: serverError }],
])('shows %s %s', (expectedText, _description, queryState) => {
  renderBoundary(queryState);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('hides cached data that the user may no longer see', () => {
  renderBoundary({ data: 'Roster', error: accessError });

  expect(screen.queryByText('Roster')).not.toBeOnTheScreen();
});
