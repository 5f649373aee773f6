// The signed-in teacher's screens. The anchor puts Classes under a deep link, so there is a way back.
import { Stack } from 'expo-router';

export const unstable_settings = { anchor: 'classes/index' };

export default function TeacherLayout() {
  return <Stack screenOptions={{ headerShown: false }} />;
}
