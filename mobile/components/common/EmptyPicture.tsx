import LottieView from 'lottie-react-native';
import { EMPTY_SIZE, emptyLayers, type Shape } from './emptyShapes';

const FRAMES = 30;

// The short keys are those of Lottie's file format, which lists what is in front first.
const still = (k: number | number[]) => ({ a: 0, k });
const eased = (from: number[], to: number[]) => ({
  a: 1,
  k: [
    { t: 0, s: from, o: { x: 0.2, y: 0.6 }, i: { x: 0.3, y: 1 } },
    { t: FRAMES - 1, s: to },
  ],
});
const unmoved = { a: still([0, 0]), p: still([0, 0]), s: still([100, 100]), r: still(0), o: still(100) };

const paint = (hex: string) => ({
  c: still([...[1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16) / 255), 1]),
  o: still(100),
});

const groupOf = ({ x, y, width, height, rx, fill, stroke }: Shape) => ({
  ty: 'gr',
  it: [
    { ty: 'rc', d: 1, p: still([x + width / 2, y + height / 2]), s: still([width, height]), r: still(rx) },
    ...(stroke ? [{ ty: 'st', ...paint(stroke), w: still(1), lc: 2, lj: 2 }] : []),
    { ty: 'fl', ...paint(fill), r: 1 },
    { ty: 'tr', ...unmoved },
  ],
});

const animation = {
  v: '5.7.4',
  fr: 60,
  ip: 0,
  op: FRAMES,
  w: EMPTY_SIZE.width,
  h: EMPTY_SIZE.height,
  assets: [],
  layers: emptyLayers
    .map(({ shapes, slide }, index) => ({
      ty: 4,
      ind: index + 1,
      ip: 0,
      // Past the last frame, on which the picture rests.
      op: FRAMES + 1,
      st: 0,
      ks: { ...unmoved, p: eased([slide, 0], [0, 0]) },
      shapes: shapes.map(groupOf).reverse(),
    }))
    .reverse(),
};

export const EmptyPicture = () => <LottieView source={animation} autoPlay loop={false} style={EMPTY_SIZE} />;
