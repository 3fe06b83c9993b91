import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildSync } from 'esbuild';

const SOURCE_DIRECTORY = path.join(__dirname, '../../../templates/site');

/** Packs the markup and one bundled style sheet per theme into templates.json. */
export function buildContent(outputDirectory: string): void {
  const templates = {
    markup: loadFiles(SOURCE_DIRECTORY, '.mustache', filePath =>
      readFileSync(filePath, 'utf8'),
    ),
    styleSheets: loadFiles(
      path.join(SOURCE_DIRECTORY, 'themes'),
      '.css',
      bundleStyleSheet,
    ),
  };
  writeFileSync(
    path.join(outputDirectory, 'templates.json'),
    JSON.stringify(templates),
  );
}

/** Returns the content of each file that has `extension`, by its base name. */
function loadFiles(
  directory: string,
  extension: string,
  loadFile: (filePath: string) => string,
): Record<string, string> {
  return Object.fromEntries(
    readdirSync(directory)
      .filter(fileName => fileName.endsWith(extension))
      .map(fileName => [
        path.basename(fileName, extension),
        loadFile(path.join(directory, fileName)),
      ]),
  );
}

function bundleStyleSheet(filePath: string): string {
  return buildSync({
    entryPoints: [filePath],
    target: ['chrome84', 'safari14'],
    bundle: true,
    minify: true,
    write: false,
  })
    .outputFiles.map(file => file.text)
    .join('');
}
