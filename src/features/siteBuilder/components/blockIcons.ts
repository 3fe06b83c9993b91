import type { IconName } from '../../../components/Icon';
import type { Block } from '../schemas';

export const BLOCK_ICONS: Record<Block['type'], IconName> = {
  heading: 'text-outline',
  text: 'reader-outline',
  image: 'image-outline',
  button: 'open-outline',
  chatbot: 'chatbubble-ellipses-outline',
};
