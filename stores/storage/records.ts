import AsyncStorage from "@react-native-async-storage/async-storage";
import type { ZodType } from "zod/v3";

/** The time of one `multiGet` call is quadratic in its key count. */
const READ_BATCH_SIZE = 200;

/** Describes one record type. Its values are stored as the JSON of `{ version, data }`. */
export interface RecordFormat<Data> {
  /** The key of a single record, or the prefix of the keys `<name>:<id>` of a collection. */
  name: string;
  version: number;
  schema: ZodType<Data>;
}

interface ReadResult<Data> {
  records: Data[];
  /** Stored values that are not JSON, have another version or fail the schema. They stay on disk. */
  unreadableCount: number;
}

export function getRecordKey<Data>(format: RecordFormat<Data>, id: string): string {
  return `${format.name}:${id}`;
}

/** Returns the data of a stored value, or null when `json` is not a valid record of `format`. */
export function parseRecord<Data>(format: RecordFormat<Data>, json: string): Data | null {
  try {
    const { version, data } = JSON.parse(json);
    return version === format.version ? format.schema.parse(data) : null;
  } catch {
    return null;
  }
}

/** Returns the stored keys of a collection whose ids start with `idPrefix`. */
export async function listRecordKeys<Data>(format: RecordFormat<Data>, idPrefix = ""): Promise<string[]> {
  const keyPrefix = getRecordKey(format, idPrefix);
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
}

/** Reads and validates the records at `keys`, skipping absent keys. Rejects when the storage fails. */
export async function readRecords<Data>(format: RecordFormat<Data>, keys: string[]): Promise<ReadResult<Data>> {
  const parsedValues: (Data | null)[] = [];
  for (let startIndex = 0; startIndex < keys.length; startIndex += READ_BATCH_SIZE) {
    for (const [, json] of await AsyncStorage.multiGet(keys.slice(startIndex, startIndex + READ_BATCH_SIZE))) {
      if (typeof json === "string") parsedValues.push(parseRecord(format, json));
    }
  }
  const records = parsedValues.filter((data) => data !== null);
  return { records, unreadableCount: parsedValues.length - records.length };
}

export function writeRecord<Data>(format: RecordFormat<Data>, key: string, data: Data): Promise<void> {
  // Validating before the write guarantees that the next launch can read the record.
  return AsyncStorage.setItem(key, JSON.stringify({ version: format.version, data: format.schema.parse(data) }));
}
