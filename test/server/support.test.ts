import {backendForTests} from '../support/backend';

const backend = backendForTests();
const send = (body: unknown, headers = {}) =>
  backend.server.call('POST', '/support/messages', body, headers);

test('the contact form reaches support without an account, and its words stay words', async () => {
  const message = 'Chip <img src=x> is silent.\nBcc: someone@example.com';
  expect((await send({email: 'Mara@example.com', message})).status).toBe(204);
  expect(backend.catcher.mails).toMatchObject([
    {
      to: 'support@lapbeam.test',
      replyTo: 'mara@example.com',
      text: expect.stringContaining(message),
      html: expect.stringContaining('&lt;img src=x&gt;'),
    },
  ]);
});

test.each([
  [' ', 'Tell us how we can help'],
  ['x'.repeat(5_001), 'Use at most 5,000 characters'],
])(
  'an empty or overlong message is refused at its field (%#)',
  async (message, advice) => {
    expect((await send({email: 'mara@example.com', message})).body).toEqual({
      code: 'invalid',
      field: 'message',
      message: advice,
    });
  },
);

test('one network cannot flood support', async () => {
  const replies = await Promise.all(
    Array.from({length: 31}, () =>
      send(
        {email: 'mara@example.com', message: 'Hello'},
        {'x-forwarded-for': '203.0.113.5'},
      ),
    ),
  );
  expect(replies.filter(({status}) => status === 429)).toHaveLength(1);
});
