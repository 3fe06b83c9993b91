import { strFromU8, unzipSync } from 'fflate';
import {
  publicationCollection,
  siteCollection,
} from '../src/features/siteBuilder/schemas';
import { createFakeServices } from './fakes/fakeServices';
import { readRecords, seedRecords } from './records';
import { pressButton, renderTool } from './renderApp';
import { buildSite } from './siteBuilderRecords';

export async function renderSiteEditor(site = buildSite(), publications = []) {
  const services = createFakeServices();
  await seedRecords(services, siteCollection, [site]);
  await seedRecords(services, publicationCollection, publications);
  await renderTool('Site Builder', services);
  await pressButton(new RegExp(`^${site.name}`));
  return services;
}

export async function addBlock(typeLabel: string) {
  await pressButton('Add block');
  await pressButton(new RegExp(`^${typeLabel}`));
}

export async function chooseMenuOption(name: string | RegExp) {
  await pressButton('More options');
  await pressButton(name);
}

export async function readSite(services) {
  const [site] = await readRecords(services, siteCollection);
  return site;
}

/** Returns the text of each entry of the last shared zip, by path. */
export function readSharedZip(services) {
  const entries = unzipSync(services.sharing.sharedFiles.at(-1).bytes);
  return Object.fromEntries(
    Object.entries(entries).map(([path, bytes]) => [path, strFromU8(bytes)]),
  );
}

export async function addImageBlock(services) {
  await addBlock('Image');
  services.imagePicker.queueImage();
  await pressButton('Choose picture');
}
