import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parse as parseYaml } from 'yaml';
import { z } from 'zod';
import { dependencies } from '../../../package.json';

const PROJECT_DIRECTORY = path.join(__dirname, '../../..');

const contentCreditSchema = z.strictObject({
  name: z.string(),
  licence: z.string(),
  url: z.url(),
  notice: z.string(),
  /** A licence file that is appended to `notice`, relative to the project directory. */
  noticePath: z.string().optional(),
});
type Credit = Omit<z.infer<typeof contentCreditSchema>, 'noticePath'>;

export function buildContent(outputDirectory: string): void {
  const credits = {
    content: readContentCredits(),
    software: Object.keys(dependencies).map(readPackageCredit),
  };
  writeFileSync(
    path.join(outputDirectory, 'credits.json'),
    JSON.stringify(credits),
  );
}

function readContentCredits(): Credit[] {
  return z
    .array(contentCreditSchema)
    .parse(parseYaml(readProjectFile('content/credits.yaml')))
    .map(({ noticePath, notice, ...credit }) => ({
      ...credit,
      notice: noticePath ? `${notice}\n\n${readNotice(noticePath)}` : notice,
    }));
}

function readPackageCredit(name: string): Credit {
  const directory = `node_modules/${name}`;
  const { license } = JSON.parse(readProjectFile(`${directory}/package.json`));
  const fileName = readdirSync(path.join(PROJECT_DIRECTORY, directory)).find(
    entry => /^licen[cs]e/i.test(entry),
  );
  return {
    name,
    licence: license,
    url: `https://www.npmjs.com/package/${name}`,
    notice: fileName ? readNotice(`${directory}/${fileName}`) : license,
  };
}

/** Joins the hard-wrapped lines of each paragraph, so that the text fits a phone. */
function readNotice(relativePath: string): string {
  return readProjectFile(relativePath)
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(PROJECT_DIRECTORY, relativePath), 'utf8');
}
