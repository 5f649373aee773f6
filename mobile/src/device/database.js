// The phone's one SQLite file. Renaming it would strand every unsent record in the old one.
import { openDatabaseAsync } from 'expo-sqlite';

export const openDatabase = () => openDatabaseAsync('caderneta.db');
