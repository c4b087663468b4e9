import {RECEIVER_RESOLUTION_MS} from '../../domain/model';
import {
  DEFAULT_CODE_PAGE,
  previewImport,
  readImportSource,
} from '../../src/services/import';
import type {PickedFile} from '../../src/services/ports';
import type {RecordedSession} from './session';

/** What the app would import into an empty library. A roster is athletes without laps. */
export async function readCsvSession(
  file: PickedFile,
  codePage?: string,
): Promise<RecordedSession> {
  const source = await readImportSource(file);
  if (!source.isUnicode && !codePage) {
    console.warn(
      `${file.name} is not Unicode and is decoded as ${DEFAULT_CODE_PAGE}. Set another code page with --encoding.`,
    );
  }
  const preview = previewImport(source.parse(codePage), {
    loaded: 'all',
    pendingCount: 0,
    athlete: [],
    team: [],
    exercise: [],
    workout: [],
  });
  if (!preview?.edits) {
    throw new Error(
      preview?.problems
        .map(({line, message}) => `Line ${line}: ${message}`)
        .join('\n'),
    );
  }
  const {workout, detections, athletes, notes} = preview;
  const setup = workout?.record ?? {
    exercise: {
      segments: [],
      rankBy: 'best' as const,
      lapsPerRun: null,
      restAfterS: null,
    },
    roster: athletes.map(({record: {id, ...athlete}}) => ({
      athleteId: id,
      ...athlete,
    })),
    corrections: [],
    resolutionMs: RECEIVER_RESOLUTION_MS,
  };
  return {...setup, detections, notes};
}
