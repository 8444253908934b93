import { readFileSync } from 'node:fs';
import { z } from 'zod';

/** A setting that names a file, read once at start, so that a missing or broken one stops the server there. */
export function settingFile<Content>(read: (text: string) => Content): z.ZodType<Content, string> {
  return z.string('set it to the path of the file').transform((path, context) => {
    try {
      return read(new TextDecoder().decode(readFileSync(path)));
    } catch (error) {
      const { code, name } = error as NodeJS.ErrnoException;
      context.addIssue(`cannot read ${path} (${code ?? name})`);
      return z.NEVER;
    }
  });
}

export function jsonFile<Content>(schema: z.ZodType<Content>): z.ZodType<Content, string> {
  return settingFile<unknown>(JSON.parse).pipe(schema);
}
