import TextRecognition from '@react-native-ml-kit/text-recognition';
import { File } from 'expo-file-system';
import type { RecognizedLine } from '../../domain/scan/RecognizedLine';
import type { Recognizer } from '../Recognizer';

export function createRecognizer(): Recognizer {
  return { recognizeLines };
}

async function recognizeLines(imageUri: string): Promise<RecognizedLine[]> {
  // The library downloads http(s) URLs, and crashes on iOS on a bare path or a missing file.
  if (!imageUri.startsWith('file://') || !new File(imageUri).exists) {
    throw new TypeError(`imageUri must be the file:// URI of an existing file, received ${imageUri}`);
  }

  try {
    const { blocks } = await TextRecognition.recognize(imageUri);
    const lines = blocks.flatMap((block) => block.lines);
    return lines.map(({ text, frame, cornerPoints }) => ({ text, frame, cornerPoints }));
  } catch (error) {
    throw new Error(`ML Kit text recognition failed for ${imageUri}`, { cause: error });
  }
}
