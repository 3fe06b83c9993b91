import { z } from 'zod';
import type { ApiSchema } from '../../api/apiTypes';
import { defineCollection } from '../../storage/collection';
import { outboxItemSchema } from '../members';

export const MAX_MESSAGE_LENGTH = 2000;
export const requestFormSchema = z.object({
  message: z.string().trim().max(1000),
});

const queuedMessageSchema = outboxItemSchema.extend({
  requestId: z.uuid(),
  text: z.string(),
});
export type QueuedMessage = z.infer<typeof queuedMessageSchema>;

export type ConnectRequest = ApiSchema<'ConnectRequestResponse'>;
export type ConnectMessage = ApiSchema<'ConnectMessageResponse'>;

export const queuedMessageCollection = defineCollection({
  databaseName: 'connect',
  name: 'queuedMessage',
  schema: queuedMessageSchema,
  isDeviceOnly: true,
});
