// The way to a student's page, and to the pages under it.
import { openClass } from '../links.js';

export const openStudent = ({ classId, id }, page) =>
  openClass(classId, page ? `students/[studentId]/${page}` : 'students/[studentId]', { studentId: id });
