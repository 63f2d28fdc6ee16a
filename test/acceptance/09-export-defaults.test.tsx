import { screen } from '@testing-library/react-native';
import { strFromU8 } from 'fflate';
import { addPrivateRecords, addPublicRecords, NOTE_MARKERS, SEX_MARKERS } from '../export/markedRecords';
import { getControl, press, renderApp } from '../support/renderApp';

const openExport = async () => {
  const services = await renderApp({
    arrange: async (services) => {
      await addPublicRecords(services);
      await addPrivateRecords(services);
    },
  });
  await press('Care', /^Export for a visit/);
  return services;
};

const getSharedHtml = ({ fileStore }) => strFromU8(fileStore.sharedFiles.at(-1).bytes);

test('with the defaults, the PDF has questions first and no notes or sex', async () => {
  const services = await openExport();

  await press('Preview', 'Share PDF');

  const html = getSharedHtml(services);
  expect(html.split('<h2>')[1]).toMatch(/^My questions.*my-question/s);
  expect([...NOTE_MARKERS, ...SEX_MARKERS].filter((marker) => html.includes(marker))).toEqual([]);
});

test('the shared document is the previewed one', async () => {
  const services = await openExport();

  await press('Include notes', 'Preview', 'Share PDF');

  expect(getSharedHtml(services)).toContain('JOURNALNOTE');
  expect(getSharedHtml(services)).toBe(screen.getByLabelText('Preview of the PDF').props.html);
});

test('notes and sex are off again for the next export', async () => {
  await openExport();

  await press('Include notes', 'Include sex', 'Preview', 'Share PDF', 'Back');

  expect(getControl('Include notes')).not.toBeChecked();
  expect(getControl('Include sex')).not.toBeChecked();
});

test('a failure to print shows a message and shares nothing', async () => {
  const services = await openExport();
  services.pdfPrinter.setFailure(new Error('PdfNotRenderedException'));

  await press('Preview', 'Share PDF');

  expect(screen.getByText(/The PDF couldn’t be made or shared/)).toBeTruthy();
  expect(services.fileStore.sharedFiles).toEqual([]);
});

test('a long export shows its progress', async () => {
  const { database } = await openExport();
  await press('12 months');
  const { read } = database;
  jest
    .spyOn(database, 'read')
    .mockImplementationOnce(read)
    .mockImplementationOnce(() => new Promise(() => {}));

  await press('Preview');

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 33 });
});

test('a failure to build the summary offers another try', async () => {
  const { database } = await openExport();
  jest.spyOn(database, 'read').mockRejectedValueOnce(new Error('disk I/O error'));

  await press('Preview', 'Try again');

  expect(getControl('Share PDF')).toBeTruthy();
});
