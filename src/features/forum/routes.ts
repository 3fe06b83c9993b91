export type ForumRoutes = {
  Forum: undefined;
  ForumImage: { attachmentKey: string; aspectRatio: number };
  ForumNewTopic: undefined;
  ForumTopic: { topicId: string };
};
