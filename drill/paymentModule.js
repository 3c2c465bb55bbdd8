// The drill's PAYMENT_MODULE. It calls the processor in cardProcessor.js over HTTP.
const { DRILL_PROCESSOR_URL, DRILL_PROCESSOR_KEY } = process.env;

async function call(action, input) {
  const options = { method: 'POST', body: JSON.stringify(input) };
  return (await fetch(`${DRILL_PROCESSOR_URL}/${action}`, options)).json();
}

export default () => ({
  connectAccount: async ({ reference }) => ({ accountId: `account-${reference}` }),
  startPayment: (charge) => call('start', charge),
  cardForm: async () => '<p>The drill pays without a form.</p>',
  refund: (refund) => call('refund', refund),
  async readWebhook({ headers, body }) {
    if (headers['drill-key'] !== DRILL_PROCESSOR_KEY) throw new Error('Wrong key.');
    return [JSON.parse(body)];
  },
});
