import Svg, { Rect } from 'react-native-svg';
import { EMPTY_SIZE, emptyLayers } from './emptyShapes';

/** Still, since Lottie's player for browsers would load from another host. */
export const EmptyPicture = () => (
  <Svg {...EMPTY_SIZE}>
    {emptyLayers
      .flatMap(({ shapes }) => shapes)
      .map((shape, index) => (
        <Rect key={index} {...shape} />
      ))}
  </Svg>
);
