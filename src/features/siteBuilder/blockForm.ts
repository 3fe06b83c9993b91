import { z } from 'zod';
import { i18n } from '../../i18n/i18n';
import { getExternalUrl } from './rendering/buttonLinks';
import { blockContentSchema, LINK_KINDS, type Block } from './schemas';

/** Empty values are valid: a block may stay incomplete. */
export const blockFormSchema = z
  .object({
    content: blockContentSchema,
    linkKind: z.enum(LINK_KINDS),
    linkPageId: z.string(),
    linkAddress: z.string(),
  })
  .superRefine(({ linkKind, linkAddress }, context) => {
    const hasAddress = linkKind !== 'page' && linkAddress.trim() !== '';
    if (hasAddress && getExternalUrl(linkKind, linkAddress) === null) {
      context.addIssue({
        code: 'custom',
        path: ['linkAddress'],
        message: i18n.t(`siteBuilder:link.${linkKind}.invalid`),
      });
    }
  });
export type BlockFormValues = z.infer<typeof blockFormSchema>;

export function getBlockFormValues({ content, link }: Block): BlockFormValues {
  const { kind, target } = link ?? { kind: 'page', target: '' };
  return {
    content,
    linkKind: kind,
    linkPageId: kind === 'page' ? target : '',
    linkAddress: kind === 'page' ? '' : target,
  };
}

export function applyBlockFormValues(
  block: Block,
  { content, linkKind, linkPageId, linkAddress }: BlockFormValues,
): Block {
  const target = linkKind === 'page' ? linkPageId : linkAddress;
  const link = block.type === 'button' ? { kind: linkKind, target } : null;
  return { ...block, content, link };
}
