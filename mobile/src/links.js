// Moving between screens. Ids travel as params, so that one with a slash or a space stays whole.
import { router } from 'expo-router';

/** `page` is a route under app/(teacher)/classes/[classId]/, or '' for the class's home. */
export const classLink = (classId, page = '', params = {}) => ({
  pathname: `/classes/[classId]${page && '/'}${page}`,
  params: { classId, ...params },
});

// Unlike push, navigate opens one screen for a double tap.
export const openClass = (classId, page, params) => router.navigate(classLink(classId, page, params));

export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));
