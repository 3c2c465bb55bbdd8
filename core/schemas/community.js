import * as z from 'zod';
import { id, line, text, uploadUrl } from './fields.js';

export const MAILS_PER_DAY = 5;

export const REPORT_REASONS = ['spam', 'harassment', 'hate', 'sexual', 'danger', 'other'];

export const REPORT_TARGETS = ['message', 'post', 'comment', 'person', 'group'];

export const newMessage = z
  .object({
    groupId: id,
    body: text('a message', { max: 2000 }).default(''),
    imageUrl: uploadUrl.nullish(),
    clientId: text('a client id', { min: 1, max: 100 }).nullish(),
  })
  .refine(({ body, imageUrl }) => body || imageUrl, {
    path: ['body'],
    error: 'Write a message or add a picture.',
  });

const pinned = z.boolean('Say whether the post is pinned.');

export const newPost = z.object({
  body: text('some text', { min: 1, max: 5000 }),
  pinned: pinned.optional(),
});

export const postChanges = z.object({ pinned });

export const newComment = z.object({ body: text('a comment', { min: 1, max: 2000 }) });

export const newEmail = z.object({
  subject: line('a subject', { min: 1, max: 150 }),
  body: text('a message', { min: 1, max: 10_000 }),
});

export const newReport = z.object({
  targetType: z.enum(REPORT_TARGETS, 'Say what kind of thing you report.'),
  targetId: id,
  /** Where a reported person was met, so that its organizers see the report. */
  groupId: id.optional(),
  reason: z.enum(REPORT_REASONS, 'Choose a reason.'),
  note: text('a note', { max: 1000 }).default(''),
});
