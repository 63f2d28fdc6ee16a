import { base64 } from '@scure/base';
import { File } from 'expo-file-system';
import { recognizeText } from 'expo-mlkit-ocr';
import { StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';
import type { TextRecognizer } from '../../types/dependencies/premium';
import type { FileStore, StoredFile } from '../../types/files';
import type { RecognitionOptions, RecognizedPage, TextLine } from '../../types/scan';
import { ScanError } from '../../utils/ScanError';
import PdfReader, { type PdfReaderActions, type RenderedPdfPage } from './pdf/PdfReader';

/** Apple's Vision on iOS, and ML Kit's bundled model on Android. */
const recognizeImage = async (uri: string): Promise<TextLine[]> => {
  const { blocks } = await recognizeText(uri);
  return blocks
    .flatMap(({ lines }) => lines)
    .map(({ elements }) => elements.map(({ text, boundingBox }) => ({ text, box: boundingBox })));
};

export const createTextRecognizer = (fileStore: FileStore): TextRecognizer => {
  const jobStore = createStore<{ job: (PdfReaderActions & { uri: string }) | null }>(() => ({ job: null }));

  const recognizePdfPage = async ({ dataUrl, pageNumber, width, height, lines }: RenderedPdfPage) => {
    const imageBytes = base64.decode(dataUrl.slice(dataUrl.indexOf(',') + 1));
    const { uri } = await fileStore.writeTemporaryFile(`page-${pageNumber}.jpg`, imageBytes);
    return { width, height, imageUri: uri, lines: lines.length > 0 ? lines : await recognizeImage(uri) };
  };

  const recognizePdf = ({ uri }: StoredFile, { signal, onProgress }: RecognitionOptions) =>
    new Promise<RecognizedPage[]>((resolve, reject) => {
      const pages: RecognizedPage[] = [];
      signal.addEventListener('abort', () =>
        reject(new Error(`Scan aborted after pageCount=${pages.length}`)),
      );
      const actions: PdfReaderActions = {
        readBase64: () => new File(uri).base64(),
        onPage: async (page) => {
          if (signal.aborted) return;
          onProgress({ pageNumber: page.pageNumber, pageCount: page.pageCount });
          pages.push(await recognizePdfPage(page));
        },
        onEnd: async (reason) =>
          reason === null ? resolve(pages) : reject(new ScanError(reason, `pageCount=${pages.length}`)),
      };
      jobStore.setState({ job: { ...actions, uri } });
    }).finally(() => jobStore.setState({ job: null }));

  const Host = () => {
    const job = useStore(jobStore, (state) => state.job);
    if (!job) return null;
    const { uri, ...actions } = job;
    const reportCrash = () => void actions.onEnd('unreadable');
    return (
      <View style={styles.hidden} aria-hidden>
        <PdfReader
          key={uri}
          {...actions}
          dom={{ onContentProcessDidTerminate: reportCrash, onRenderProcessGone: reportCrash }}
        />
      </View>
    );
  };

  return {
    Host,
    recognize: async (document, options) => {
      if (document.format === 'pdf') return recognizePdf(document.file, options);
      const { file, width, height } = document;
      return [{ width, height, imageUri: file.uri, lines: await recognizeImage(file.uri) }];
    },
  };
};

const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
