import { Directory, Paths } from 'expo-file-system';

/** Holds the copies that other apps read. It is emptied at the next share, and when she signs out. */
export const outgoingFolder = (): Directory => new Directory(Paths.cache, 'outgoing');
