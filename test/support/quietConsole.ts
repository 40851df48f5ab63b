import {format} from 'node:util';

// A warning fails the test that caused it.
const complaints = [];
console.warn = console.error = (...args) => complaints.push(format(...args));

afterEach(() => {
  expect(complaints.splice(0)).toEqual([]);
});
