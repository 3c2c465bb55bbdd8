import * as z from 'zod';
import { id } from '#core/schemas/fields.js';
import * as input from '#core/schemas/market.js';
import { cursorInstant, pageOf, pageQuery } from '#platform/http/paging.js';
import { ids } from '#platform/http/schemas.js';
import { itemRoutes } from '../market/itemRoutes.js';
import { quote } from './checkout.js';
import * as discounts from './discounts.js';
import { lapseJob } from './lapseJob.js';
import { connectPayoutAccount } from './payoutAccount.js';
import { processorRoutes } from './processorRoutes.js';
import * as records from './records.js';
import { refundJob } from '../ledger/refundJob.js';
import { cancelPurchase, declineRefund, refundAsOrganizer } from './refunds.js';
import { discountReply, paymentReply, payoutReply, quoteReply, summaryReply } from './replies.js';
import { startPayment } from './startPayment.js';

const params = ids('id');
const newestFirst = pageQuery(cursorInstant, id);

function buyerRoutes(app, ctx) {
  app.post('/payments/quote', {
    schema: { summary: 'Price an order', body: input.order, response: { 200: quoteReply } },
    handler: ({ body, userId }) => quote(ctx, { ...body, userId }),
  });

  app.post('/payments', {
    schema: {
      summary: 'Hold an item and start paying for it',
      body: input.order,
      response: { 201: paymentReply },
    },
    handler: (request, reply) => startPayment(ctx, request, reply),
  });

  app.get('/payments/:id', {
    schema: { summary: 'My payment', params, response: { 200: paymentReply } },
    handler: (request) => records.getMyPayment(ctx, { ...request.params, userId: request.userId }),
  });

  app.get('/me/payments', {
    schema: {
      summary: 'My receipts, newest first',
      querystring: newestFirst.extend({ itemId: id.optional() }),
      response: { 200: pageOf(paymentReply) },
    },
    handler: ({ userId, query }) => records.listMyPayments(ctx, userId, query),
  });
}

function refundRoutes(app, ctx) {
  const action = (name, schema, act) =>
    app.post(`/payments/:id/${name}`, {
      schema: { ...schema, params, response: { 200: paymentReply } },
      async handler(request) {
        await act(ctx, { ...request.params, userId: request.userId }, request.body);
        return records.getPayment(ctx, request.params.id);
      },
    });
  const body = input.refundNote;
  action('cancel', { summary: 'Cancel my purchase, or ask for a refund', body }, cancelPurchase);
  action('refund', { summary: 'Refund a payment, which approves its request' }, refundAsOrganizer);
  action('decline-refund', { summary: 'Decline a refund request', body }, declineRefund);
}

function organizerRoutes(app, ctx) {
  const inGroup = (request) => ({ groupId: request.params.id, userId: request.userId });

  app.post('/groups/:id/payout-account', {
    schema: { summary: 'Connect the payout account', params, response: { 201: payoutReply } },
    handler: async (request, reply) =>
      reply.code(201).send(await connectPayoutAccount(ctx, inGroup(request))),
  });

  app.get('/groups/:id/payments', {
    schema: {
      summary: 'The group’s payments, newest first',
      params,
      querystring: newestFirst.extend({
        refundRequest: z.enum(['open', 'approved', 'declined']).optional(),
        itemType: input.itemType.optional(),
        userId: id.optional(),
      }),
      response: { 200: pageOf(paymentReply) },
    },
    handler: (request) => records.listGroupPayments(ctx, inGroup(request), request.query),
  });

  app.get('/groups/:id/payments/summary', {
    schema: { summary: 'What the group has taken', params, response: { 200: summaryReply } },
    handler: (request) => records.summarizePayments(ctx, inGroup(request)),
  });
}

function discountRoutes(app, ctx) {
  const routes = itemRoutes(app, ctx, { reply: discountReply, read: discounts.getDiscount });
  routes.list(
    '/groups/:id/discounts',
    { summary: 'The group’s discount codes', querystring: pageQuery(input.discountCode) },
    discounts.listDiscounts,
  );
  routes.create(
    '/groups/:id/discounts',
    { summary: 'Add a discount code', body: input.newDiscount },
    discounts.createDiscount,
  );
  routes.edit(
    '/discounts/:id',
    { summary: 'Change a code’s terms', body: input.discountChanges },
    discounts.editDiscount,
  );
  routes.end('/discounts/:id', { summary: 'End a code' }, discounts.endDiscount);
}

export function payments(app, ctx) {
  ctx.dueWork.add(lapseJob);
  ctx.dueWork.add(refundJob);
  for (const add of [buyerRoutes, refundRoutes, organizerRoutes, discountRoutes]) add(app, ctx);
  app.register((scope) => processorRoutes(scope, ctx));
}
