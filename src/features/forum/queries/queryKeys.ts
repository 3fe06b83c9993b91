import { COMMUNITY_KEY } from '../../members';

export const FORUM_KEY = [COMMUNITY_KEY, 'forum'];
export const TOPICS_KEY = [...FORUM_KEY, 'topics'];
export const REPLIES_KEY = [...FORUM_KEY, 'replies'];
