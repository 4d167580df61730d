import { findSwiftErrorLines } from './swiftSyntax';

test('valid Swift has no error lines', () => {
  expect(findSwiftErrorLines('func getCount() -> Int {\n  return 1\n}\n')).toEqual([]);
});

test('an unexpected token is reported with its line number', () => {
  expect(findSwiftErrorLines('let first = 1\nlet second = = 2\n')).toEqual([2]);
});

test('a missing closing brace is reported', () => {
  expect(findSwiftErrorLines('class Player {\n  func play() {\n}\n')).not.toEqual([]);
});

test('an error inside a conditional compilation block is reported', () => {
  expect(findSwiftErrorLines('#if os(iOS)\nlet count = = 2\n#endif\n')).toEqual([2]);
});
