import {Router} from 'express';
import {z} from 'zod';
import {FEEDBACK_PATH} from './addresses';

const payloadSchema = z.strictObject({
  conversationId: z.string(),
  comment: z.string(),
  publishConsent: z.boolean(),
  messages: z
    .array(z.strictObject({role: z.enum(['user', 'assistant']), content: z.string()}))
    .min(1),
});

export function createFeedbackRouter(): Router {
  return Router().post(FEEDBACK_PATH, (request, response) => {
    response.sendStatus(payloadSchema.safeParse(request.body).success ? 204 : 422);
  });
}
