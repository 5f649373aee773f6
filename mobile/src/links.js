// Moving between screens. Ids travel as params, so that one with a slash or a space stays whole.
import { router, useRoute } from 'expo-router';

/** `page` is a route under app/(teacher)/classes/[classId]/, or '' for the class's home. */
export const classLink = (classId, page = '', params = {}) => ({
  pathname: `/classes/[classId]${page && '/'}${page}`,
  params: { classId, ...params },
});

// Unlike push, navigate opens one screen for a double tap.
export const openClass = (classId, page, params) => router.navigate(classLink(classId, page, params));

export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

// useLocalSearchParams decodes them a second time, which turns an id such as "7%20A" into another.
export const useParams = () => useRoute().params ?? {};
