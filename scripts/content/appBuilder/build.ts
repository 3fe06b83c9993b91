import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const TEMPLATE_DIRECTORY = path.join(__dirname, '../../../templates/android');
const ANDROID_DIRECTORY = path.join(__dirname, '../../../android');
/** The wrapper runs whichever Gradle its properties file names, so generated projects reuse Mynah's own. */
const WRAPPER_PATHS = [
  'gradlew',
  'gradlew.bat',
  'gradle/wrapper/gradle-wrapper.jar',
];

/** Packs the Android project's files into templates.json, by their path in the project. */
export function buildContent(outputDirectory: string): void {
  const templatePaths = readdirSync(TEMPLATE_DIRECTORY, {
    recursive: true,
    encoding: 'utf8',
  })
    .filter(relativePath =>
      statSync(path.join(TEMPLATE_DIRECTORY, relativePath)).isFile(),
    )
    .map(relativePath => relativePath.replaceAll(path.sep, '/'));
  const content = {
    templates: readFiles(TEMPLATE_DIRECTORY, templatePaths, 'utf8'),
    base64Files: readFiles(ANDROID_DIRECTORY, WRAPPER_PATHS, 'base64'),
  };
  writeFileSync(
    path.join(outputDirectory, 'templates.json'),
    JSON.stringify(content),
  );
}

function readFiles(
  directory: string,
  relativePaths: string[],
  encoding: BufferEncoding,
): Record<string, string> {
  return Object.fromEntries(
    relativePaths.map(relativePath => [
      relativePath,
      readFileSync(path.join(directory, relativePath), encoding),
    ]),
  );
}
