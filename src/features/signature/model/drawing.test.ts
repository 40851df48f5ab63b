import {createDrawing, isSigned} from './drawing';

function drawingOf(points, onChange = () => {}) {
  const drawing = createDrawing();
  drawing.resize({width: 300, height: 400});
  drawing.store.subscribe(onChange);
  drawing.penDown({x: 100, y: 396});
  for (let index = 1; index < points; index++) {
    drawing.penMove({x: 100 + (index % 100), y: 100 + (index % 7)});
  }
  return drawing;
}

test.each([
  [9, false],
  [10, true],
])('%i points count as signed: %s', (points, signed) => {
  expect(isSigned(drawingOf(points).store.getState())).toBe(signed);
});

test('a finger resting in one place does not sign', () => {
  const drawing = drawingOf(1);

  Array.from({length: 30}, () => drawing.penMove({x: 100, y: 396}));

  expect(isSigned(drawing.store.getState())).toBe(false);
});

test('a point rewrites no longer a path after 2,000 points than among the first few', () => {
  const lengths = [];

  drawingOf(2100, ({livePiece}) => lengths.push(livePiece.length));

  expect(Math.max(...lengths.slice(2000))).toBeLessThanOrEqual(
    Math.max(...lengths.slice(0, 40)),
  );
});

test('shrinks to stay whole when the keyboard takes half the canvas', () => {
  const drawing = drawingOf(20);

  drawing.resize({width: 300, height: 200});

  expect(drawing.store.getState().scale).toBe(0.5);
});
