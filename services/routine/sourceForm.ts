import { buildSourceInput, buildSourceUpdate } from '../../domain/presets/buildSource';
import type { FormSetup } from '../../domain/presets/formSetup';
import { previewOccurrences } from '../../domain/schedule/previewOccurrences';
import type { Occurrence } from '../../types/dose';
import type { SourceFormValues } from '../../types/sourceForm';
import type { Services } from '../createServices';
import { addSource } from '../sources/addSource';
import { previewSourceUpdate, updateSource } from '../sources/updateSource';

const PREVIEW_COUNT = 4;

export const previewSourceForm = async (
  services: Services,
  values: SourceFormValues,
  setup: FormSetup,
): Promise<Occurrence[]> => {
  const { edit, context } = setup;
  if (edit === null) {
    const input = buildSourceInput(values, setup);
    return input ? previewOccurrences(input, context, PREVIEW_COUNT) : [];
  }
  const update = buildSourceUpdate(values, setup, edit);
  return update ? previewSourceUpdate(services, edit.summary.source.id, update, PREVIEW_COUNT) : [];
};

const requireComplete = <Result>(result: Result | null): Result => {
  if (result === null) throw new Error('Cannot save a source form whose phases have no complete schedule');
  return result;
};

/** Returns the id of the added or edited source. */
export const saveSourceForm = async (
  services: Services,
  values: SourceFormValues,
  setup: FormSetup,
): Promise<string> => {
  const { edit } = setup;
  if (edit === null) return addSource(services, requireComplete(buildSourceInput(values, setup)));
  const { id } = edit.summary.source;
  await updateSource(services, id, requireComplete(buildSourceUpdate(values, setup, edit)));
  return id;
};
