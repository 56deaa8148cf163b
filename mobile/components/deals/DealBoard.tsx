export { Board as DealBoard } from './board/Board';

/** A phone has the board in its one bundle. */
export const BoardPreloader = () => null;
