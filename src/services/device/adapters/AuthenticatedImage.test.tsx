import { render, screen } from '@testing-library/react-native';
import AuthenticatedImage from './AuthenticatedImage';

it('passes the headers in an array source, which Android requires', () => {
  const file = {
    url: 'https://api.example.test/1.jpg',
    headers: { Authorization: 'Bearer token' },
  };

  render(<AuthenticatedImage file={file} accessibilityLabel="Page 1" resizeMode="cover" />);

  expect(screen.getByLabelText('Page 1')).toHaveProp('source', [
    { uri: file.url, headers: file.headers },
  ]);
});
