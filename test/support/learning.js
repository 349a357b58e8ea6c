import { ago, placeOf } from './practice.js';

/** Is given a lesson's recording, then syncs its completion, as a phone does. */
export const finishLesson = async (member, id, fields, sessions) => {
  await member.get(`/content/${id}/stream`);
  return member.post('/practice/sync', {
    progress: [placeOf(id, { percent: 100, completedAt: ago(0), ...fields })],
    sessions,
  });
};

export const enrollIn = (member, courseId, body) =>
  member.post(`/courses/${courseId}/enrollment`, body);

export const finishCourse = async (member, courseId) => {
  const { body } = await enrollIn(member, courseId);
  for (const id of body.course.lessonIds) {
    await finishLesson(member, id);
  }
};

export const certificatesOf = async member =>
  (await member.get('/certificates')).body.items;

/** Decides the member's request, as the dev panel does. */
export const decideRequest = async (member, status, reason) => {
  const { body } = await member.get('/teacher-request');
  return member.put(`/dev/teacher-requests/${body.id}`, { status, reason });
};

export const verifyTeacher = async member => {
  await member.put('/teacher-request', { school: 'Escuela del Río' });
  await decideRequest(member, 'verified');
  return member;
};
