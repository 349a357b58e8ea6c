import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';

jest.mock('react-native-view-shot', () => ({
  captureRef: async () => 'iVBORw0KGgo=',
}));

const CERTIFICATE = {
  id: 'certificate-1',
  courseId: 'stillness',
  serial: '7KQD-M2XH-9RVT-4CEP',
  name: 'Marisol Vega',
  courseTitle: { en: 'Stillness', es: null },
  teacherName: null,
  ceuHours: 0,
  completedOn: '2027-01-07',
  verifyUrl: 'https://remanso.test/verify/7KQD-M2XH-9RVT-4CEP',
};

const serveList = (path, items) => app =>
  app.get(path, (_request, response) => response.json({ items }));

const renderCertificate = device =>
  renderApp(`/certificates/${CERTIFICATE.id}`, {
    routes: serveList('/certificates', [CERTIFICATE]),
    device,
  });

test('a certificate omits the teacher and CEU hours when it has none', async () => {
  await renderCertificate();

  expect(await screen.findByText('January 7, 2027')).toBeOnTheScreen();
  expect(screen.queryByText(/taught by|CEU hours/i)).not.toBeOnTheScreen();
});

test('a failed certificate save shows an error and can be retried', async () => {
  const saveImage = () => Promise.reject(new Error('No space left on device'));
  await renderCertificate({ sharing: { saveImage } });

  fireEvent.press(await screen.findByLabelText('Save image'));

  expect(
    await screen.findByText(/Check your phone’s storage/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Save image')).toBeEnabled();
});

test('an empty Updates feed shows its empty state', async () => {
  await renderApp('/updates', { routes: serveList('/updates', []) });

  expect(await screen.findByText('No updates yet')).toBeOnTheScreen();
});
