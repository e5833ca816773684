import { authFormSchemas } from '../data/authForm';

function findErrorMessage(email: string, password = 'long enough'): string | undefined {
  return authFormSchemas.signUp.safeParse({ email, password }).error?.issues[0]?.message;
}

test.each([' Ayse@Example.com ', "o'neil+tr@mail.example.co.uk", 'ayse@örnek.com.tr'])(
  'the address "%s" is accepted',
  (email) => {
    expect(findErrorMessage(email)).toBeUndefined();
  }
);

test.each(['ayse', 'ayse@gmail', 'ayse@gmail..com', 'ayse@gmail.com.', 'ay se@gmail.com'])(
  'the address "%s" is refused, as it is by the server',
  (email) => {
    expect(findErrorMessage(email)).toBe('This doesn’t look like an e-mail address.');
  }
);

test('a Turkish letter before the @ is refused with the reason', () => {
  expect(findErrorMessage('ayşe@example.com')).toMatch(/^Use only English letters/);
});

test('password length is counted in code points, as it is by the server', () => {
  expect(findErrorMessage('ayse@example.com', '🙂'.repeat(7))).toBe('Use at least 8 characters.');
  expect(findErrorMessage('ayse@example.com', '🙂'.repeat(256))).toBeUndefined();
});
