import { render, screen } from '@testing-library/react-native';
import { Sheet } from '../../src/components/common/Sheet';
import { WordsContext } from '../../src/hooks/useWords';
import { createI18n } from '../../src/i18n/createI18n';
import { createWords } from '../../src/i18n/createWords';

const words = createWords(createI18n('en').t, 'en');

const TestSheet = props => (
  <WordsContext value={words}>
    <Sheet open onClose={() => {}} {...props} />
  </WordsContext>
);

const SiblingSheets = ({ isFirstMounted = true, isFirstOpen = true }) => (
  <>
    {isFirstMounted && <TestSheet title="First" open={isFirstOpen} />}
    <TestSheet title="Second" />
  </>
);

test('a sheet stays hidden while its sibling is open', async () => {
  render(<SiblingSheets />);
  await screen.findByText('First');

  expect(screen.queryByText('Second')).toBeNull();
});

test('a queued sheet opens when its sibling closes', async () => {
  render(<SiblingSheets />);
  await screen.findByText('First');

  screen.rerender(<SiblingSheets isFirstOpen={false} />);

  expect(await screen.findByText('Second')).toBeOnTheScreen();
  expect(screen.queryByText('First')).toBeNull();
});

test('a queued sheet opens when its sibling unmounts', async () => {
  render(<SiblingSheets />);
  await screen.findByText('First');

  screen.rerender(<SiblingSheets isFirstMounted={false} />);

  expect(await screen.findByText('Second')).toBeOnTheScreen();
});

test('a nested sheet opens over its parent', async () => {
  render(
    <TestSheet title="Parent">
      <TestSheet title="Child" />
    </TestSheet>,
  );

  expect(await screen.findByText('Child')).toBeOnTheScreen();
});
