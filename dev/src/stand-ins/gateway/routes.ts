import type { FastifyInstance } from 'fastify';
import * as z from 'zod';
import { renderPage } from '../page';
import type { FakeGateway } from './fake-gateway';
import { TEST_CARD_DESCRIPTIONS } from './test-cards';

export const CARD_FORM_PATH = '/dev/gateway/card-form';

const tokenRequestSchema = z.object({
  number: z
    .string()
    .transform((number) => number.replace(/[\s-]/g, ''))
    .pipe(z.string().regex(/^\d{13,19}$/)),
});

const TEST_CARD_OPTIONS = Object.entries(TEST_CARD_DESCRIPTIONS)
  .map(
    ([number, description]) =>
      `<option value="${number}">Ending ${number.slice(-4)}: ${description}</option>`,
  )
  .join('');

const CARD_FORM = `
<form>
  <label for="number">Card number</label>
  <input id="number" inputmode="numeric" autocomplete="off" placeholder="4242 4242 4242 4242">
  <select aria-label="Test cards"><option value="">Test processor: pick a test card</option>${TEST_CARD_OPTIONS}</select>
  <button style="width: 100%">Save card</button>
  <p role="alert"></p>
</form>
<script>
  const input = document.querySelector('input');
  document.querySelector('select').onchange = (event) => (input.value = event.target.value);
  document.querySelector('form').onsubmit = async (event) => {
    event.preventDefault();
    const response = await fetch('/dev/gateway/tokens', {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ number: input.value }),
    });
    const { token, message } = await response.json();
    document.querySelector('[role=alert]').textContent = message ?? '';
    if (!token) return;
    const tokenMessage = JSON.stringify({ type: 'card_token', token });
    if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(tokenMessage);
    else parent.postMessage(tokenMessage, '*');
  };
</script>`;

export function registerGatewayRoutes(http: FastifyInstance, gateway: FakeGateway): void {
  http.get(CARD_FORM_PATH, (_request, reply) =>
    reply.type('text/html').send(renderPage('Card form', CARD_FORM)),
  );
  http.post('/dev/gateway/tokens', async (request, reply) => {
    const body = tokenRequestSchema.safeParse(request.body).data;
    if (!body)
      return reply.status(400).send({ code: 'invalid_input', message: 'Enter the whole card number.' });
    return { token: await gateway.createFormToken(body.number) };
  });
}
