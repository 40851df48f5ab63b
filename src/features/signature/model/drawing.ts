import {createStore, type StoreApi} from 'zustand';

const MIN_POINTS = 10;
// A stroke is cut into pieces of this many points, so that adding a point
// rewrites one short path, however much has been drawn.
const POINTS_PER_PIECE = 32;
const MARGIN = 4;

interface Spot {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

interface DrawingState {
  /** SVG paths that will not change again. */
  pieces: string[];
  livePiece: string;
  pointCount: number;
  size: Size;
  /** Below 1 when the canvas has shrunk, as for the keyboard, so that no ink is ever cut off. */
  scale: number;
}

export interface Drawing {
  store: StoreApi<DrawingState>;
  penDown(touch: Spot): void;
  penMove(touch: Spot): void;
  resize(size: Size): void;
  clear(): void;
}

const BLANK = {pieces: [], livePiece: '', pointCount: 0, scale: 1};

export function isSigned({pointCount}: DrawingState): boolean {
  return pointCount >= MIN_POINTS;
}

function pair({x, y}: Spot): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

export function createDrawing(): Drawing {
  const store = createStore<DrawingState>(() => ({
    ...BLANK,
    size: {width: 1, height: 1},
  }));
  let pen: Spot = {x: 0, y: 0};
  let farthest: Spot = {x: 0, y: 0};

  function onPaper(touch: Spot): Spot {
    const {size, scale} = store.getState();
    const x = Math.max(0, Math.min(touch.x, size.width)) / scale;
    const y = Math.max(0, Math.min(touch.y, size.height)) / scale;
    farthest = {x: Math.max(farthest.x, x), y: Math.max(farthest.y, y)};
    return {x, y};
  }

  return {
    store,

    penDown(touch) {
      pen = onPaper(touch);
      store.setState(({pieces, livePiece, pointCount}) => ({
        pieces: livePiece ? [...pieces, livePiece] : pieces,
        // The tiny line makes a tap a dot.
        livePiece: `M${pair(pen)}h0.1`,
        pointCount: pointCount + 1,
      }));
    },

    // Curving from midpoint to midpoint rounds the corners between a finger's samples.
    penMove(touch) {
      const next = onPaper(touch);
      if (pair(next) === pair(pen)) {
        return;
      }
      const midpoint = pair({x: (pen.x + next.x) / 2, y: (pen.y + next.y) / 2});
      const {pieces, livePiece, pointCount} = store.getState();
      const grown = `${livePiece}Q${pair(pen)} ${midpoint}`;
      const isFull = pointCount % POINTS_PER_PIECE === 0;
      pen = next;
      store.setState({
        pieces: isFull ? [...pieces, grown] : pieces,
        livePiece: isFull ? `M${midpoint}` : grown,
        pointCount: pointCount + 1,
      });
    },

    resize({width, height}) {
      if (width > 0 && height > 0) {
        const scale = Math.min(
          1,
          width / (farthest.x + MARGIN),
          height / (farthest.y + MARGIN),
        );
        store.setState({size: {width, height}, scale});
      }
    },

    clear() {
      farthest = {x: 0, y: 0};
      store.setState(BLANK);
    },
  };
}
