import { randomUUID } from 'node:crypto';
import type {
  Block,
  Page,
  Publication,
  SiteProject,
} from '../src/features/siteBuilder/schemas';

export const BAKERY_PAIRS = [
  {
    q: 'What are your opening hours?',
    a: 'Monday to Saturday, 7 am to 6 pm. Closed on Sunday.',
  },
  { q: 'Do you deliver?', a: 'Yes, anywhere in town.' },
  { q: 'How much is a birthday cake?', a: 'Cakes start at ₦12,000.' },
  { q: 'Where is the bakery?', a: '14 Market Road, opposite the post office.' },
  { q: 'How can I pay?', a: 'By cash or transfer.' },
];

export function buildBlock(
  type: Block['type'],
  content = '',
  overrides = {},
): Block {
  return {
    id: randomUUID(),
    type,
    content,
    imageUri: null,
    link: null,
    ...overrides,
  };
}

export function buildPage(
  title: string,
  blocks = [buildBlock('heading', `About ${title}`)],
): Page {
  return { id: randomUUID(), title, blocks };
}

export function buildSite(overrides: Partial<SiteProject> = {}): SiteProject {
  return {
    id: randomUUID(),
    name: 'Corner Bakery',
    pages: [buildPage('Home')],
    botPairs: [],
    theme: 'fresh',
    accentColor: '#0f766e',
    language: 'en',
    updatedAt: '2027-01-05T09:30:00.000Z',
    ...overrides,
  };
}

export function buildPublication(site: SiteProject): Publication {
  return {
    id: site.id,
    siteName: site.name,
    url: 'https://sites.mynah.test/sites/k7m2xq9/',
    managementToken: 'stored-token',
    projectUpdatedAt: site.updatedAt,
    publishedAt: '2027-01-05T09:45:00.000Z',
  };
}

/** A three-page site that lacks only its two pictures. */
export function buildBakerySite() {
  const whatsAppLink = { kind: 'whatsApp', target: '+44 7700 900123' };
  const menu = buildPage('Menu', [
    buildBlock('heading', 'Our menu'),
    buildBlock('text', 'Everything is baked here, every morning.'),
    buildBlock('heading', 'Bread'),
    buildBlock(
      'text',
      '- Family loaf: ₦1,500\n- Wheat loaf: ₦1,800\n- Coconut bread: ₦2,000\n- Rolls, six: ₦900',
    ),
    buildBlock('heading', 'Cakes'),
    buildBlock(
      'text',
      'Tell us the day and the number of guests, at least two days ahead.',
    ),
    buildBlock('button', 'Order a cake', { link: whatsAppLink }),
  ]);
  const contact = buildPage('Contact', [
    buildBlock('text', '14 Market Road, opposite the post office.'),
    buildBlock('button', 'Message us', { link: whatsAppLink }),
  ]);
  const home = buildPage('Home', [
    buildBlock('heading', 'Fresh bread by 7 am'),
    buildBlock(
      'text',
      'Baked daily on Market Road, with good flour and no shortcuts.',
    ),
    buildBlock('button', 'See the menu', {
      link: { kind: 'page', target: menu.id },
    }),
    buildBlock('button', 'Order now', { link: whatsAppLink }),
    buildBlock('image', 'Loaves on the counter'),
    buildBlock('heading', 'Why people come back'),
    buildBlock(
      'text',
      '- Out of the oven at sunrise\n- Delivered anywhere in town\n- Cakes made to order',
    ),
    buildBlock('image', 'The morning batch'),
    buildBlock('heading', 'Have a question?'),
    buildBlock('chatbot'),
  ]);
  return buildSite({ pages: [home, menu, contact], botPairs: BAKERY_PAIRS });
}
