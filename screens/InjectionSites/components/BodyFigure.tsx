import Svg, { Ellipse, G, Path } from 'react-native-svg';
import { useTheme } from '../../../theme/useTheme';
import type { BodyView } from '../../../types/site';

const FIGURE_WIDTH = 180;
export const FIGURE_HEIGHT = 400;

/** The right half, with x = 0 on the body's axis. It starts left of the axis so that the halves overlap. */
const HALF_OUTLINE = [
  'M-1 44H10C10 55 10 61 14 64C21 70 35 71 44 76',
  'C54 81 57 93 58 105C59 119 62 133 65 147C69 161 72 181 75 201',
  'C79 207 84 213 84 222C84 230 81 238 76 238C71 238 67 231 66 223C65 217 65 211 64 205',
  'C59 189 52 173 49 157C46 145 43 132 40 119',
  'C39 134 36 148 36 162C36 178 44 193 45 215C46 240 41 268 37 291',
  'C36 302 39 314 38 328C37 346 30 363 29 378C30 384 36 389 35 394C34 399 18 399 14 397',
  'C11 394 14 386 14 378C14 362 10 344 10 326C10 314 12 304 11 292C9 272 4 251 3 233',
  'C2.7 230 1 229 -1 229Z',
].join('');

const HALF_CONTOURS: Record<BodyView, string> = {
  front: 'M6 79C13 76 22 76 30 79M0 157V161M29 199C22 206 15 213 10 221M18 298C21 302 27 302 30 298',
  back: 'M0 80V172M12 92C11 104 14 116 25 123M0 203V222C4 234 22 238 35 230M18 300C22 298 26 298 30 300',
};

export const BodyFigure = ({ view }: { view: BodyView }) => {
  const { colors } = useTheme();
  const mirrorTransforms = ['scale(1 1)', 'scale(-1 1)'];
  return (
    <Svg
      width={FIGURE_WIDTH}
      height={FIGURE_HEIGHT}
      viewBox={`${-FIGURE_WIDTH / 2} 0 ${FIGURE_WIDTH} ${FIGURE_HEIGHT}`}
    >
      <G fill={colors.track}>
        <Ellipse cx={0} cy={28} rx={21} ry={26} />
        {mirrorTransforms.map((transform) => (
          <Path key={transform} d={HALF_OUTLINE} transform={transform} />
        ))}
      </G>
      <G fill="none" stroke={colors.background} strokeWidth={2} strokeLinecap="round" opacity={0.8}>
        {mirrorTransforms.map((transform) => (
          <Path key={transform} d={HALF_CONTOURS[view]} transform={transform} />
        ))}
      </G>
    </Svg>
  );
};
