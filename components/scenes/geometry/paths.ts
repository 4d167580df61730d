import { createRange, getRandom } from './sampling';
import type { Bounds, Point } from './viewport';

// Closed shapes wind clockwise, so that overlapping shapes joined in one path leave no holes.

/** A template tag for path data that rounds each value to one decimal, to keep paths short. */
export function formatPath(commands: TemplateStringsArray, ...values: number[]): string {
  return commands.reduce(
    (path, command, index) => path + Math.round((values[index - 1] ?? 0) * 10) / 10 + command,
  );
}

export function joinPaths<Item>(
  items: readonly Item[],
  createPath: (item: Item, index: number) => string,
): string {
  return items.map(createPath).join('');
}

export function createPolylinePath(points: Point[]): string {
  return `M${points.map(({ x, y }) => formatPath`${x} ${y}`).join('L')}`;
}

export function createRectanglePath({ x, y, width, height }: Bounds): string {
  return formatPath`M${x} ${y}h${width}v${height}h${-width}Z`;
}

export function createEllipsePath({ x, y }: Point, radiusX: number, radiusY = radiusX): string {
  const upperArc = formatPath`M${x - radiusX} ${y}a${radiusX} ${radiusY} 0 0 1 ${2 * radiusX} 0`;
  return upperArc + formatPath`a${radiusX} ${radiusY} 0 0 1 ${-2 * radiusX} 0Z`;
}

/** A crescent that opens to the upper right. */
export function createCrescentPath({ x, y }: Point, radius: number): string {
  const lowerTip = formatPath`${x + 0.97 * radius} ${y + 0.24 * radius}`;
  const upperTip = formatPath`${x - 0.24 * radius} ${y - 0.97 * radius}`;
  const outerArc = formatPath`A${radius} ${radius} 0 1 1 `;
  const innerArc = formatPath`A${0.87 * radius} ${0.87 * radius} 0 0 0 `;
  return `M${lowerTip}${outerArc}${upperTip}${innerArc}${lowerTip}Z`;
}

/** A four-pointed star. */
export function createSparklePath({ x, y }: Point, radius: number): string {
  const inset = radius * 0.14;
  return [
    formatPath`M${x} ${y - radius}Q${x + inset} ${y - inset} ${x + radius} ${y}`,
    formatPath`Q${x + inset} ${y + inset} ${x} ${y + radius}`,
    formatPath`Q${x - inset} ${y + inset} ${x - radius} ${y}`,
    formatPath`Q${x - inset} ${y - inset} ${x} ${y - radius}Z`,
  ].join('');
}

/** A pointed leaf shape from `start`; `angleDeg` 0 points right and -90 points up. */
export function createLeafPath(
  start: Point,
  length: number,
  angleDeg: number,
  widthRatio = 0.36,
): string {
  const deltaX = length * Math.cos((angleDeg * Math.PI) / 180);
  const deltaY = length * Math.sin((angleDeg * Math.PI) / 180);
  const [normalX, normalY] = [deltaY * widthRatio, -deltaX * widthRatio];
  return [
    formatPath`M${start.x} ${start.y}`,
    formatPath`q${deltaX / 2 + normalX} ${deltaY / 2 + normalY} ${deltaX} ${deltaY}`,
    formatPath`q${-deltaX / 2 - normalX} ${-deltaY / 2 - normalY} ${-deltaX} ${-deltaY}Z`,
  ].join('');
}

/** A conifer standing on `base`. Taller trees get more tiers of branches. */
export function createPinePath(base: Point, height: number): string {
  const tierCount = Math.round(Math.sqrt(height) * 0.85);
  const tierHeight = (height * 0.92) / tierCount;
  const top = base.y - height;
  const createSide = (direction: number): Point[] =>
    createRange(tierCount).flatMap((index) => {
      const jitter = getRandom(Math.round(base.x) + direction, index);
      const reach = direction * height * 0.22 * ((index + 1) / tierCount) * (0.8 + 0.4 * jitter);
      const y = top + tierHeight * (index + 0.85 + 0.3 * jitter);
      const innerReach = index === tierCount - 1 ? 0.08 : 0.42;
      return [
        { x: base.x + reach, y },
        { x: base.x + reach * innerReach, y: y - tierHeight * 0.14 },
      ];
    });
  const trunkEnd = { x: base.x, y: base.y + height * 0.12 };
  const outline = [{ x: base.x, y: top }, ...createSide(1), trunkEnd, ...createSide(-1).reverse()];
  return `${createPolylinePath(outline)}Z`;
}
