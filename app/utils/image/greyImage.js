// Filters for grey images, `{ data, width, height }` row by row. They take any
// typed array and give Float32Arrays. Pixel (x, y) has its centre at (x + ½, y + ½).
// An optional `checkpoint` is called at each row, and may throw to stop the work.
"worklet";

// A Gaussian is spent by this many sigmas.
const GAUSSIAN_REACH = 2.5;

/**
 * Resamples the span of each row from `begin` to `end` into `count` pixels, and
 * transposes, so that two passes filter both ways. `weightAt` takes a distance.
 */
function filterRows(image, begin, end, count, reach, weightAt, checkpoint) {
  const { data, width, height } = image;
  const result = new Float32Array(count * height);
  for (let x = 0; x < count; x++) {
    checkpoint?.();
    const centre = begin + ((x + 0.5) * (end - begin)) / count - 0.5;
    const first = Math.max(0, Math.ceil(centre - reach));
    const taps = Math.min(width - 1, Math.floor(centre + reach)) - first + 1;
    const weights = [];
    let total = 0;
    for (let tap = 0; tap < taps; tap++) {
      weights.push(weightAt(Math.abs(first + tap - centre)));
      total += weights[tap];
    }
    for (let y = 0, from = first, to = x * height; y < height; y++) {
      let sum = 0;
      for (let tap = 0; tap < taps; tap++)
        sum += data[from + tap] * weights[tap];
      result[to++] = sum / total;
      from += width;
    }
  }
  return { data: result, width: height, height: count };
}

function resizeRows(image, begin, end, count, checkpoint) {
  const reach = Math.max(1, (end - begin) / count);
  return filterRows(
    image,
    begin,
    end,
    count,
    reach,
    (away) => reach - away,
    checkpoint,
  );
}

/** The image, or its `region` of `{ left, top, right, bottom }` in pixels, at a new size, by a tent filter. */
export function resize(image, width, height, region, checkpoint) {
  const { left, top, right, bottom } = region ?? {
    left: 0,
    top: 0,
    right: image.width,
    bottom: image.height,
  };
  const columns = resizeRows(image, left, right, width, checkpoint);
  return resizeRows(columns, top, bottom, height, checkpoint);
}

export function gaussianBlur(image, sigma) {
  const blurRows = (rows) =>
    filterRows(
      rows,
      0,
      rows.width,
      rows.width,
      GAUSSIAN_REACH * sigma,
      (away) => Math.exp(-0.5 * (away / sigma) ** 2),
    );
  return blurRows(blurRows(image));
}

/** Transposes, as `filterRows` does. A row's end pixels stand for those past it. */
function boxBlurRows({ data, width, height }, radius, checkpoint) {
  const result = new Float32Array(width * height);
  const size = 2 * radius + 1;
  for (let y = 0; y < height; y++) {
    checkpoint?.();
    const first = y * width;
    const last = first + width - 1;
    let sum = data[first] * (radius + 1);
    for (let x = 0; x < radius; x++) sum += data[Math.min(first + x, last)];
    for (let at = first, to = y; at <= last; at++, to += height) {
      const entering = at + radius;
      const leaving = entering - size;
      sum +=
        data[entering < last ? entering : last] -
        data[leaving > first ? leaving : first];
      result[to] = sum / size;
    }
  }
  return { data: result, width: height, height: width };
}

/** The mean of the square within a whole `radius` of each pixel, at the same cost for any radius. */
export function boxBlur(image, radius, checkpoint) {
  return boxBlurRows(
    boxBlurRows(image, radius, checkpoint),
    radius,
    checkpoint,
  );
}

/** Sobel's slopes and their length, in grey levels a pixel. The outermost pixels get 0. */
export function gradients({ data, width, height }, checkpoint) {
  const dx = new Float32Array(width * height);
  const dy = new Float32Array(width * height);
  const magnitude = new Float32Array(width * height);
  const { sqrt } = Math;
  for (let y = 1; y < height - 1; y++) {
    checkpoint?.();
    // Each column's sum and difference serve three pixels in turn.
    let leftSum = 0;
    let leftRise = 0;
    let middleSum = 0;
    let middleRise = 0;
    for (let x = 0, at = y * width; x < width; x++, at++) {
      const above = data[at - width];
      const below = data[at + width];
      const rightSum = above + 2 * data[at] + below;
      const rightRise = below - above;
      if (x > 1) {
        const across = (rightSum - leftSum) / 8;
        const down = (leftRise + 2 * middleRise + rightRise) / 8;
        dx[at - 1] = across;
        dy[at - 1] = down;
        magnitude[at - 1] = sqrt(across * across + down * down);
      }
      leftSum = middleSum;
      leftRise = middleRise;
      middleSum = rightSum;
      middleRise = rightRise;
    }
  }
  return { dx, dy, magnitude, width, height };
}
