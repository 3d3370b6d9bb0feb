import Share from 'react-native-share';
import type { TextFile } from '../types';
import { writeTemporaryFile } from './temporaryFiles';

/** The file remains until the next launch: on Android the receiver reads it after `open` resolves. */
export async function shareTextFile({ name, mimeType, content }: TextFile): Promise<void> {
  const path = await writeTemporaryFile(name, content);
  await Share.open({ url: encodeURI(`file://${path}`), type: mimeType, failOnCancel: false });
}
