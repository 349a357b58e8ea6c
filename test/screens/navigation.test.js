import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';

test('a member has four tabs, in their language', async () => {
  await renderApp('/home', { language: 'es' });
  expect(await screen.findByLabelText('Biblioteca')).toBeVisible();
  expect(screen.queryByLabelText('Docentes')).toBeNull();
});

test('a verified teacher also has the Teacher Hub', async () => {
  await renderApp('/home', { isTeacher: true, teacherStatus: 'verified' });
  expect(await screen.findByLabelText('Teacher Hub')).toBeVisible();
});
