import { z } from 'zod';
import { refusalSchema } from '../../api/apiErrors';
import type { ApiSchema } from '../../api/apiTypes';
import { defineCollection } from '../../storage/collection';

export const CREDENTIALS_SECRET_KEY = 'deviceCredentials';
export const MEMBERSHIP_KEY = 'current';
export const ROLES = ['none', 'student', 'instructor'] as const;

export const credentialsSchema = z.object({
  deviceId: z.uuid(),
  secret: z.string().regex(/^[0-9a-f]{64}$/),
});
export type Credentials = z.infer<typeof credentialsSchema>;

const memberSchema = z.object({
  id: z.uuid(),
  nickname: z.string(),
  role: z.enum(ROLES),
  subjects: z.array(z.string()),
  bio: z.string(),
  createdAt: z.string(),
}) satisfies z.ZodType<Member>;
export type Member = ApiSchema<'MemberResponse'>;
export type MemberSummary = ApiSchema<'MemberSummary'>;

const membershipSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('active'), member: memberSchema }),
  // `unrecognized` means that the server refuses the credentials of a former member.
  z.object({ status: z.enum(['banned', 'unrecognized', 'deleted']) }),
]);
export type Membership = z.infer<typeof membershipSchema>;

/** The fields that every record of an outbox has. */
export const outboxItemSchema = z.object({
  /** Sent to the server, which answers a repeated ID with the first result. */
  id: z.uuid(),
  /** The sending order, which does not depend on the phone's clock. */
  position: z.int(),
  refusal: refusalSchema.nullable(),
});
export type OutboxItem = z.infer<typeof outboxItemSchema>;

export const membershipCollection = defineCollection({
  databaseName: 'members',
  name: 'membership',
  schema: membershipSchema,
  isDeviceOnly: true,
});

/** One record that lists the stored queries, most recently saved first. */
export const offlineIndexCollection = defineCollection({
  databaseName: 'members',
  name: 'offlineIndex',
  schema: z.array(z.object({ queryHash: z.string(), pageCount: z.int() })),
  isDeviceOnly: true,
});

/** A response body, which is checked against its API schema when it is restored. */
export const offlinePageCollection = defineCollection({
  databaseName: 'members',
  name: 'offlinePage',
  schema: z.unknown(),
  isDeviceOnly: true,
});
