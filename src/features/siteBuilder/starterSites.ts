import { i18n } from '../../i18n/i18n';
import { LANGUAGES } from '../../i18n/languages';
import { BRAND_COLORS } from '../../theme/brandColors';
import { createId } from '../../utils/createId';
import type { SiteAppearance, SiteProject } from './schemas';
import { createBlock, createPage } from './siteEditor';

export const STARTER_NAMES = ['shop', 'school', 'portfolio', 'empty'] as const;
export type StarterName = (typeof STARTER_NAMES)[number];

export const STARTER_APPEARANCES: Record<StarterName, SiteAppearance> = {
  shop: { theme: 'fresh', accentColor: BRAND_COLORS.teal },
  school: { theme: 'classic', accentColor: BRAND_COLORS.red },
  portfolio: { theme: 'bold', accentColor: BRAND_COLORS.orange },
  empty: { theme: 'fresh', accentColor: BRAND_COLORS.blue },
};

const CONTACT_LINK_KINDS = {
  shop: 'whatsApp',
  school: 'phone',
  portfolio: 'email',
} as const;

type SiteContent = Pick<SiteProject, 'pages' | 'botPairs'>;

/** Returns a new project whose content is in the interface language. */
export function createSite(
  name: string,
  starterName: StarterName,
): SiteProject {
  const content: SiteContent =
    starterName === 'empty'
      ? {
          pages: [createPage(i18n.t('siteBuilder:starters.homeTitle'))],
          botPairs: [],
        }
      : createStarterContent(starterName);
  return {
    id: createId(),
    name,
    ...content,
    ...STARTER_APPEARANCES[starterName],
    language:
      LANGUAGES.find(language => language === i18n.resolvedLanguage) ?? 'en',
    updatedAt: new Date().toISOString(),
  };
}

function createStarterContent(
  name: Exclude<StarterName, 'empty'>,
): SiteContent {
  const t = i18n.getFixedT(null, 'siteBuilder', 'starters');
  const offerPage = createPage(t(`${name}.offerTitle`), [
    createBlock('heading', t(`${name}.offerTitle`)),
    createBlock('text', t(`${name}.offerIntro`)),
    createBlock('heading', t(`${name}.listHeading`)),
    createBlock('text', t(`${name}.list`)),
  ]);
  const contactPage = createPage(t('contactTitle'), [
    createBlock('heading', t('contactHeading')),
    createBlock('text', t(`${name}.contactIntro`)),
    createBlock('button', t(`${name}.contactButton`), {
      kind: CONTACT_LINK_KINDS[name],
      target: '',
    }),
    createBlock('heading', t('hoursHeading')),
    createBlock('text', t('hours')),
  ]);
  const homePage = createPage(t('homeTitle'), [
    createBlock('heading', t(`${name}.headline`)),
    createBlock('text', t(`${name}.intro`)),
    createBlock('button', t(`${name}.offerButton`), {
      kind: 'page',
      target: offerPage.id,
    }),
    createBlock('button', t('contactHeading'), {
      kind: 'page',
      target: contactPage.id,
    }),
    createBlock('image'),
    createBlock('heading', t(`${name}.highlightsHeading`)),
    createBlock('text', t(`${name}.highlights`)),
    createBlock('heading', t('questionsHeading')),
    createBlock('chatbot'),
  ]);
  return {
    pages: [homePage, offerPage, contactPage],
    botPairs: ([1, 2, 3] as const).map(pairNumber => ({
      q: t(`${name}.question${pairNumber}`),
      a: t(`${name}.answer${pairNumber}`),
    })),
  };
}
