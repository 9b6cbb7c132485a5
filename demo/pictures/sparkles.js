/** Glitter, foil and beads: many small pieces, each catching the light its own way. */
import {
  clouds,
  deepen,
  length,
  mix,
  OUTLINES,
  rainbow,
  ramp,
  rounded,
  scale,
  WHITE,
} from './maths.js';
import { layJar, layLid, layTable } from './props.js';
import { coverage } from './relief.js';

const BLACK = [0, 0, 0];

/** A flake is a tiny mirror: most show the room, and a few the window. */
function flakeColor(random, color, finish, x, y) {
  const tilt = random() + 0.22 * clouds(x * 4, y * 4);
  const prism = rainbow(0.45 * random() + 1.3 * (x + y));
  if (finish === 'iridescent') {
    return scale(
      mix(mix(color, WHITE, 0.25), mix(prism, WHITE, 0.45), 0.6 * random()),
      0.8 + 0.35 * tilt,
    );
  }
  if (finish === 'holographic' && random() < 0.36) return mix(color, prism, 0.45 + 0.5 * tilt);
  if (tilt > 0.86) return mix(scale(color, 1.3), WHITE, 0.85 * ramp(0.84, 1.05, tilt));
  return scale(deepen(color, 1.55 - 0.8 * tilt), 0.5 + 0.85 * tilt);
}

function layFlake(relief, place, { outline, size, color }) {
  if (size > 0.006) {
    const shadow = { ...place, x: place.x + 0.002, y: place.y + 0.003, reach: size * 1.3 };
    relief.lay(shadow, (x, y) => ({
      cover: 0.22 * ramp(-0.003, 0.002, size * outline(x / size, y / size)),
      color: BLACK,
    }));
  }
  relief.lay({ ...place, reach: size * 1.15 }, (x, y) => ({
    cover: coverage(size * outline(x / size, y / size)),
    color: scale(color, 1 + (0.14 * x) / size),
  }));
}

function layGlint(relief, place, size) {
  relief.lay({ ...place, angle: 0.3, reach: size }, (x, y) => {
    const fade = ramp(size, 0, length(x, y));
    const rays = ramp(0.0022, 0, Math.min(Math.abs(x), Math.abs(y)));
    return { cover: Math.min(1, 0.85 * rays * fade + fade ** 9), color: [1.2, 1.2, 1.2] };
  });
}

const inside = (random, { x, y, radius }) => {
  const [turn, out] = [2 * Math.PI * random(), radius * Math.sqrt(random())];
  return { x: x + out * Math.cos(turn), y: y + out * Math.sin(turn), angle: 7 * random() };
};

/** Thick at its middle and thinning out. */
const spilled = (random, { x, y }) =>
  inside(random, { x, y, radius: 0.03 - 0.075 * Math.log(1 - random()) });

/** An open jar with its lid and a spill beside it, or the jar's contents close up. */
async function layJarful(relief, random, { color, words, closeUp }, layPieces) {
  const jar = closeUp ? { x: 0.5, y: 0.5, radius: 0.72 } : { x: 0.55, y: 0.54, radius: 0.33 };
  layTable(relief, color);
  if (!closeUp) {
    await layLid(relief, { x: 0.2, y: 0.19, angle: -0.25 }, words);
    layPieces(() => spilled(random, { x: 0.17, y: 0.85 }), 0.035);
  }
  relief.lay({ ...jar, reach: jar.radius + 0.01 }, (x, y) => ({
    cover: coverage(jar.radius + 0.004 - length(x, y)),
    color: scale(deepen(color, 1.3), 0.8),
    height: 0.05 + 0.05 * ramp(jar.radius, 0, length(x, y)) + 0.012 * clouds(x * 7, y * 7),
  }));
  layPieces(() => inside(random, jar), Math.PI * jar.radius ** 2);
  if (!closeUp) layJar(relief, jar, color);
  return jar;
}

export async function glitter(relief, random, picture) {
  const { color, finish, sizes, shape, closeUp } = picture;
  const zoom = closeUp ? 1.9 : 1;
  const jar = await layJarful(relief, random, picture, (nextPlace, area) => {
    for (const [layer, unzoomed] of sizes.entries()) {
      const size = unzoomed * zoom;
      const outline = (layer === sizes.length - 1 && OUTLINES[shape]) || OUTLINES.hexagon;
      for (let left = (area / size ** 2) * [0.5, 0.2, 0.07][layer]; left > 0; left -= 1) {
        const place = nextPlace();
        const shade = flakeColor(random, color, finish, place.x, place.y);
        layFlake(relief, place, { outline, size, color: shade });
      }
    }
  });
  for (let left = 26; left > 0; left -= 1) {
    layGlint(relief, inside(random, jar), 0.012 + 0.035 * random() ** 3);
  }
}

export function foil(relief, random, picture) {
  return layJarful(relief, random, picture, (nextPlace, area) => {
    for (let left = area * 4200; left > 0; left -= 1) {
      const [size, seed] = [0.008 + 0.035 * random() ** 2, 200 * random()];
      const lift = area > 0.1 ? 0.055 + 0.014 * random() : 0.006;
      relief.lay({ ...nextPlace(), reach: size * 1.5 }, (x, y) => {
        const crease = clouds(x * 60 + seed, y * 60);
        const depth = size * (0.75 + 0.9 * crease) - length(x, y * 1.3);
        if (depth < -0.002) return null;
        const color = scale(deepen(picture.color, 1 - crease), 1.05 + 0.4 * crease);
        return {
          cover: coverage(depth),
          color,
          height: lift + 0.012 * Math.abs(crease),
          gloss: 1.2,
        };
      });
    }
  });
}

export function beads(relief, random, picture) {
  return layJarful(relief, random, picture, (nextPlace, area) => {
    const size = 0.03;
    const laid = [];
    for (let left = area * 5000; left > 0; left -= 1) {
      const place = nextPlace();
      if (laid.some(({ x, y }) => length(x - place.x, y - place.y) < 1.45 * size)) continue;
      laid.push(place);
      const color = deepen(picture.color, 0.45 + 0.9 * random());
      const hole = size * 0.9 * random();
      relief.lay({ ...place, reach: size + 0.002 }, (x, y) => ({
        cover: coverage(size - length(x, y)),
        color: scale(color, 1 - 0.6 * ramp(0.007, 0.004, length(x - hole, y))),
        height: (area > 0.1 ? 0.06 : 0.012) + 0.8 * size * rounded(size - length(x, y), size),
        gloss: 1.6,
      }));
    }
  });
}
