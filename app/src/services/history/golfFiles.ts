import type { HistoryRequest } from '@parlark/contract/history';
import { HISTORY_LIMITS, TOO_MUCH_DATA } from '@parlark/rules/history/limits';
import { Refusal } from '@parlark/rules/refusal';
import { strFromU8, unzipSync, type UnzipFileInfo, type Unzipped } from 'fflate';

export type GolfFile = HistoryRequest['files'][number];

interface PickedFile {
  name: string;
  size?: number;
  read(): Promise<Uint8Array>;
}

/** All that is unpacked from an archive. Garmin's also holds health data, which never leaves the device. */
const GOLF_FILE =
  /(^|\/)(Golf-(SCORECARD|COURSE)\.json|(Rounds|Holes)\.csv|[^./]*(18Birdies|hole19|parlark|rounds)[^/]*\.json)$/i;

function unpack(archive: Uint8Array, count: (bytes: number) => void): Unzipped {
  function filter({ name, originalSize }: UnzipFileInfo): boolean {
    if (GOLF_FILE.test(name)) count(originalSize);
    return GOLF_FILE.test(name);
  }
  try {
    return unzipSync(archive, { filter });
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('invalid', 'That archive is damaged. Download it again.');
  }
}

/** The text of the chosen files, and of the golf files in any archive among them. */
export async function golfFilesIn(picked: PickedFile[]): Promise<GolfFile[]> {
  let total = 0;
  function count(bytes: number): void {
    total += bytes;
    if (total > HISTORY_LIMITS.dataBytes) throw new Refusal('invalid', TOO_MUCH_DATA);
  }

  const files: GolfFile[] = [];
  for (const { name, size = 0, read } of picked) {
    const isArchive = /\.zip$/i.test(name);
    if (/\.(xlsx?|ods|numbers)$/i.test(name))
      throw new Refusal('invalid', 'Save the spreadsheet as CSV, and choose that.');
    if (!isArchive) count(size);
    if (size > HISTORY_LIMITS.archiveBytes) {
      throw new Refusal(
        'invalid',
        'That archive is too large to open here. Unzip it, and choose Golf-SCORECARD.json and Golf-COURSE.json.',
      );
    }
    const contents = isArchive ? unpack(await read(), count) : { [name]: await read() };
    files.push(...Object.entries(contents).map(([path, bytes]) => ({ name: path, text: strFromU8(bytes) })));
  }
  if (files.length === 0)
    throw new Refusal(
      'invalid',
      'There is no golf in that archive that we know. Unzip it, and choose the file of rounds.',
    );
  return files;
}
