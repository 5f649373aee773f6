// The background of each tone, as styles.
import { StyleSheet } from 'react-native';
import { tones } from '../theme.js';

export const grounds = StyleSheet.create(
  Object.fromEntries(Object.entries(tones).map(([tone, { ground }]) => [tone, { backgroundColor: ground }])),
);
